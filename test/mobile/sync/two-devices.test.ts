import { compareText } from '@ironcue/domain/collections';
import { anEdit, applyEdit, WORKOUT_IDS } from '@test/mobile/db/edits';
import {
  deleteSet,
  editSession,
  editSet,
  findSet,
  heaviest,
  started,
  tick,
  workoutNamed
} from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { pushesOf, syncInTurn, withServer } from '@test/mobile/sync/support';
import { pushAll } from '@test/support/api-client';
import { sql } from 'drizzle-orm';
import { array, assert, asyncProperty, boolean, nat, record } from 'fast-check';
import { expect, it } from 'vitest';

const DAY_MS = 86_400_000;
const signUp = withServer();

/** Both devices hold the workout and are offline. */
async function sharing(workout) {
  const lifter = await signUp();

  await lifter.phone.store.workouts.create(workout);
  await syncInTurn(lifter.phone, lifter.tablet);

  return lifter;
}

/** Syncs the devices, first one first, and returns the workout that all then hold. */
async function agreed(id: string, ...devices) {
  await syncInTurn(...devices, ...devices);

  const [first, ...others] = await Promise.all(
    devices.map(({ store }) => inOrder(store, id))
  );

  others.forEach(other => expect(other).toEqual(first));
  devices.forEach(({ sync }) =>
    expect(sync.state()).toMatchObject({ unsent: 0, setAside: [] })
  );

  return first;
}

async function inOrder(store, id: string) {
  const workout = await store.workouts.get(id);

  return (
    workout && {
      ...workout,
      sets: [...workout.sets].sort((a, b) => compareText(a.id, b.id))
    }
  );
}

it('keeps both devices’ edits of different sets', async () => {
  const { phone, tablet } = await sharing(started('w'));

  await editSet(phone.store, 'w.0', { reps: 6 });
  await editSet(tablet.store, 'w.1', { reps: 7 });

  expect((await agreed('w', phone, tablet)).sets).toMatchObject([
    { reps: 6 },
    { reps: 7 }
  ]);
});

it('keeps the later edit of one set, even if it arrives first', async () => {
  const { phone, tablet } = await sharing(workoutNamed('w'));

  await editSet(phone.store, 'w.0', { reps: 6 });
  tablet.clock.advance(10);
  await editSet(tablet.store, 'w.0', { reps: 7 });

  expect((await agreed('w', tablet, phone)).sets).toMatchObject([{ reps: 7 }]);
});

it.each([{ name: 'Legs' }, { state: 'discarded' }])(
  'keeps Finish against a stale %o, and counts a late tick',
  async stale => {
    const { phone, tablet } = await sharing(started('w'));

    await tick(phone.store, 'w.0');
    await editSession(phone.store, 'w', { state: 'finished' });
    tablet.clock.advance(10);
    await editSet(tablet.store, 'w.1', { completed: true, weight: 120 });
    await editSession(tablet.store, 'w', stale);

    expect((await agreed('w', phone, tablet)).session.state).toBe('finished');
    expect(await tablet.store.workouts.active()).toBeNull();
    expect(await heaviest(phone.store)).toBe(120);
  }
);

it('keeps the later of two offline starts active, and every set of the other', async () => {
  const { phone, tablet } = await signUp();

  await phone.store.workouts.create(started('early'));
  await tablet.store.workouts.create(
    started('late', { startedAt: '2026-03-02T17:30:00.000Z' })
  );
  await syncInTurn(phone, tablet);
  await tick(phone.store, 'early.0');

  expect((await agreed('early', phone, tablet)).session).toMatchObject({
    state: 'finished',
    autoClosed: true
  });
  expect((await phone.store.workouts.active()).session.id).toBe('late');
  expect(await tablet.store.history.month('2026-03')).toMatchObject([
    { sessionId: 'early', sets: 1 }
  ]);
});

it('does not let a stale rename share a workout again', async () => {
  const { phone, tablet } = await sharing(
    workoutNamed('w', [{}], { shared: true })
  );

  await editSession(phone.store, 'w', { shared: false });
  tablet.clock.advance(10);
  await editSession(tablet.store, 'w', { name: 'Legs' });

  expect((await agreed('w', phone, tablet)).session).toMatchObject({
    name: 'Legs',
    shared: false
  });
});

it('restamps the changes of a clock days ahead, so that later edits still win', async () => {
  const { phone, tablet } = await sharing(workoutNamed('w'));

  phone.clock.advance(3 * DAY_MS);
  await editSet(phone.store, 'w.0', { reps: 6 });
  await editSession(phone.store, 'w', { shared: true });
  expect(await agreed('w', phone, tablet)).toMatchObject({
    session: { shared: true },
    sets: [{ reps: 6 }]
  });

  await editSet(tablet.store, 'w.0', { reps: 7 });
  await editSession(tablet.store, 'w', { shared: false });
  expect(await agreed('w', tablet, phone)).toMatchObject({
    session: { shared: false },
    sets: [{ reps: 7 }]
  });
});

it('lets a clock days behind win with a later edit, also after a restart', async () => {
  const { phone, tablet, newDevice } = await sharing(workoutNamed('w'));
  const { storage, clock } = tablet;

  clock.advance(-3 * DAY_MS);
  await tablet.syncOnce();
  await tablet.close();
  await editSet(phone.store, 'w.0', { reps: 6 });
  clock.advance(20_000);

  const again = await newDevice({ storage, clock });

  await editSet(again.store, 'w.0', { reps: 7 });

  expect((await agreed('w', phone, again)).sets).toMatchObject([{ reps: 7 }]);
});

it('sets a change aside when no restamp can satisfy the server', async ({
  onTestFinished
}) => {
  const { server, phone } = await sharing(workoutNamed('w'));

  server.clock.advance(-DAY_MS);
  onTestFinished(() => server.clock.advance(DAY_MS));
  await editSet(phone.store, 'w.0', { reps: 6 });
  await phone.syncOnce();

  expect(phone.sync.state().setAside).toMatchObject([
    { error: { code: 'clock_ahead' } }
  ]);
});

it('brings a deleted workout back whole, also on a device that only saw it deleted', async () => {
  const { phone, tablet, newDevice } = await sharing(
    workoutNamed('w', [{}, { weight: 120 }])
  );
  const laptop = await newDevice();
  const deleted = await phone.store.workouts.get('w');

  await phone.store.workouts.remove('w');
  expect(await agreed('w', phone, tablet, laptop)).toBeNull();
  expect(await tablet.store.history.months()).toEqual([]);

  await phone.store.workouts.create(deleted);
  expect((await agreed('w', phone, tablet, laptop)).sets).toEqual(deleted.sets);
  expect(await heaviest(laptop.store)).toBe(120);
});

it('gives a restored server all that it lost, deletions too', async () => {
  const { server, account, phone, newDevice } = await sharing(
    workoutNamed('w', [{}, {}])
  );
  const { db } = server.context;
  const [backup] = pushesOf(phone);
  const mine = sql`user_id = ${account.user.id}`;

  await deleteSet(phone.store, 'w.0');
  await editSet(phone.store, 'w.1', { reps: 8 });
  await phone.store.workouts.create(workoutNamed('since'));
  await phone.syncOnce();

  for (const table of ['sets', 'sessions', 'tombstones', 'sync_counters']) {
    await db.execute(sql`delete from ${sql.identifier(table)} where ${mine}`);
  }

  await pushAll(account, backup);

  const laptop = await newDevice();

  expect((await agreed('w', laptop, phone)).sets).toMatchObject([
    { id: 'w.1', reps: 8 }
  ]);
  expect(await findSet(laptop.store, 'since.0')).toBeDefined();
});

it('ends any run of edits with the same workouts everywhere and the server’s bests', async () => {
  const turn = record({ edit: anEdit, device: nat(1), syncs: boolean() });

  await assert(
    asyncProperty(array(turn, { maxLength: 25, size: 'max' }), async turns => {
      const { account, phone, tablet, newDevice } = await signUp();
      const devices = [phone, tablet, await newDevice()];

      for (const { edit, device, syncs } of turns) {
        await applyEdit(devices[device].store, edit);

        if (syncs) {
          await devices[device].syncOnce();
        }
      }

      await syncInTurn(tablet, ...devices);

      const { items } = (await account.get('/personal-bests')).body;

      for (const { store, sync } of devices) {
        const bests = [...(await store.history.standings()).values()].flatMap(
          ({ bests }) => Object.values(bests)
        );

        expect(sync.state()).toMatchObject({ unsent: 0, setAside: [] });
        expect(new Set(bests)).toEqual(
          new Set(items.map(({ userId: _, ...best }) => best))
        );
        await expectTrueIndexes(store, WORKOUT_IDS);

        for (const id of WORKOUT_IDS) {
          expect(await inOrder(store, id)).toEqual(
            await inOrder(phone.store, id)
          );
        }
      }
    }),
    // Shrinking would run into the limit on sign-ups.
    { seed: 2027, numRuns: 25, endOnFailure: true }
  );
});
