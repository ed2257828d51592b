import { syncCounters } from '@server/db/schema/sync';
import { withCountersLocked } from '@server/features/sync/counter.repository';
import { writeResource } from '@server/features/sync/write.service';
import {
  aSession,
  aSet,
  aWorkout,
  changeOf,
  changesOf
} from '@test/support/records';
import { at, bulkySessions, deletionOf, it } from '@test/support/sync';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

const idsOf = (changes: { id: string }[]) => changes.map(({ id }) => id).sort();

async function pullPages(lifter, limit = 1000) {
  const pages = [await lifter.pull('', limit)];

  while (pages.at(-1).hasMore) {
    pages.push(await lifter.pull(pages.at(-1).cursor, limit));
  }

  return pages;
}

describe('a pull', () => {
  it('gives a new account a cursor and an epoch that last', async ({
    lifter
  }) => {
    const { cursor, epoch, ...empty } = await lifter.pull();
    const change = changeOf('sets', aSet());

    await lifter.push(change);

    expect(empty).toMatchObject({ changes: [], hasMore: false });
    expect(await lifter.pull(cursor)).toMatchObject({
      changes: [change],
      epoch
    });
  });

  it('pages through every resource and tombstone, each once', async ({
    lifter
  }) => {
    const changes = [
      ...changesOf(aWorkout([{}, {}, {}])),
      deletionOf('templates', 'old', at(1)),
      changeOf('body-stats', { id: 'monday', date: '2026-03-02', weightKg: 80 })
    ];

    await lifter.push(...changes);

    const pages = await pullPages(lifter, 2);

    expect(pages.map(page => page.changes.length)).toEqual([2, 2, 2]);
    expect(idsOf(pages.flatMap(page => page.changes))).toEqual(idsOf(changes));
  });

  it('brings only what changed since its cursor', async ({ lifter }) => {
    const workout = aWorkout([{}, {}]);
    const edit = changeOf('sets', { ...workout.sets[0], reps: 6 });

    await lifter.push(...changesOf(workout));

    const { cursor } = await lifter.pull();

    await lifter.push(edit);
    expect((await lifter.pull(cursor)).changes).toEqual([edit]);
  });

  it('cuts a page of large records at about a megabyte', async ({ lifter }) => {
    const changes = bulkySessions(12);

    await Promise.all(changes.map(change => lifter.push(change)));

    const pages = await pullPages(lifter);

    expect(pages.map(page => page.changes.length)).toEqual([5, 5, 2]);
    expect(idsOf(pages.flatMap(page => page.changes))).toEqual(idsOf(changes));
  });

  it('holds uncompleted sets and those of a deleted session', async ({
    lifter
  }) => {
    const workout = aWorkout([{}, { completed: false }]);

    await lifter.push(...changesOf(workout));
    await lifter.push(deletionOf('sessions', workout.session.id, at(90)));

    expect(
      idsOf((await lifter.pull()).changes.filter(({ data }) => data))
    ).toEqual(idsOf(workout.sets));
  });

  it('starts a new epoch for a cursor beyond the counter', async ({
    server,
    lifter
  }) => {
    await lifter.push(changeOf('sets', aSet()));

    const { cursor, epoch } = await lifter.pull();

    await server.context.db
      .update(syncCounters)
      .set({ revision: 0 })
      .where(eq(syncCounters.userId, lifter.user.id));

    const renewed = (await lifter.pull(cursor)).epoch;

    expect(renewed).not.toBe(epoch);
    expect((await lifter.pull(cursor)).epoch).toBe(renewed);
  });

  it('starts from the top in a new epoch', async ({ server, lifter }) => {
    const change = changeOf('sets', aSet());
    const epoch = randomUUID();

    await lifter.push(change);

    const { cursor } = await lifter.pull();

    await server.context.db
      .update(syncCounters)
      .set({ epoch })
      .where(eq(syncCounters.userId, lifter.user.id));
    expect(await lifter.pull(cursor)).toMatchObject({
      changes: [change],
      epoch: expect.stringContaining(epoch)
    });
  });

  it.for(['nonsense', '%00', btoa('["epoch",-1]'), btoa('["epoch",1e99]')])(
    'refuses the cursor %s',
    async (cursor, { lifter }) => {
      expect(await lifter.get(`/sync/pull?cursor=${cursor}`)).toMatchObject({
        status: 400,
        body: { error: { code: 'bad_cursor' } }
      });
    }
  );
});

describe('concurrent writers', () => {
  it('wait for one that commits late, so no cursor passes it', async ({
    server,
    lifter
  }) => {
    const { db } = server.context;
    const [slow, quick] = ['slow', 'quick'].map(id =>
      changeOf('sets', aSet({ id }))
    );
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    await lifter.pull();

    const { meanwhile, pushed } = await withCountersLocked(
      db,
      [lifter.user.id],
      async tx => {
        await writeResource(tx, lifter.user.id, 'sets', [slow]);

        const pushed = lifter.push(quick);

        await expect
          .poll(async () => (await db.$client.query(waiting)).rowCount, {
            timeout: 20_000
          })
          .toBe(1);

        return { pushed, meanwhile: await lifter.pull() };
      }
    );

    expect(await pushed).toMatchObject([{ status: 'applied' }]);
    expect(meanwhile.changes).toEqual([]);
    expect((await lifter.pull(meanwhile.cursor)).changes).toEqual([
      slow,
      quick
    ]);
  });

  it('never make a running pull skip a row', async ({ lifter }) => {
    const batches = Array.from({ length: 120 }, (_, index) => [
      changeOf('sets', aSet()),
      ...(index % 3 === 0 ? [changeOf('sessions', aSession())] : [])
    ]);
    const seen = [];
    let writing = true;
    let page = { cursor: '', hasMore: true, changes: [] };
    const writers = Promise.all(
      batches.map(batch => lifter.push(...batch))
    ).finally(() => (writing = false));

    for (let last = false; !last || page.hasMore;) {
      last = !writing;
      page = await lifter.pull(page.cursor, 7);
      seen.push(...page.changes);
    }

    await writers;
    expect(idsOf(seen)).toEqual(idsOf(batches.flat()));
  });

  it('leave the newest of many racing edits', async ({ lifter }) => {
    const edits = Array.from({ length: 40 }, (_, index) => {
      const reps = (index * 17) % 40;

      return changeOf('sets', aSet({ id: 'set', reps }), at(reps));
    });

    await lifter.pull();
    await Promise.all(edits.map(edit => lifter.push(edit)));

    expect((await lifter.pull()).changes).toMatchObject([
      { data: { reps: 39 } }
    ]);
  });
});
