import { checkBackupSize } from '@ironcue/domain/export/backup-notices';
import { isBackup, openBackup } from '@ironcue/domain/export/open-backup';
import { unpackSamples } from '@ironcue/domain/heart-rate/chunk';
import { backupOf, bytesOf, restored } from '@test/support/backups';
import { aSet, aWorkout } from '@test/support/records';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

// As release 1 of the format wrote it. Never edit it: add a file for each version.
const VERSION_1 = readFileSync(
  new URL('version-1.json', import.meta.url),
  'utf8'
);

const open = (text: string) => openBackup(bytesOf(text));
const changed = (parts: object) =>
  JSON.stringify({ ...JSON.parse(VERSION_1), ...parts });

it('leaves out what no screen shows', async () => {
  const gone = aWorkout([{}], { id: 'gone', state: 'discarded' });
  const done = aWorkout([{ id: 'done' }, { completed: false }], { id: 'a' });
  const now = aWorkout([{ id: 'next', completed: false }], {
    id: 'b',
    state: 'active'
  });
  const { sessions, sets, heartRateChunks } = JSON.parse(
    await backupOf({
      workouts: [gone, done, now],
      sets: [
        ...gone.sets,
        ...done.sets,
        ...now.sets,
        aSet({ sessionId: 'deleted' })
      ],
      heartRateChunks: ['gone', 'deleted', 'a'].map(sessionId => ({
        sessionId
      }))
    })
  );

  expect(sessions.map(({ id }) => id)).toEqual(['a', 'b']);
  expect(sets.map(({ id }) => id)).toEqual(['done', 'next']);
  expect(heartRateChunks).toEqual([{ sessionId: 'a' }]);
});

describe('opening', () => {
  it('reads format version 1 whole', async () => {
    const { ownerId, skipped, ...lists } = await open(VERSION_1);
    const written = JSON.parse(VERSION_1);

    expect(skipped).toEqual([]);
    expect(ownerId).toBe(written.user.id);

    for (const [list, records] of Object.entries(lists)) {
      expect(records).not.toEqual([]);
      expect(records).toMatchObject(written[list]);
    }

    expect(unpackSamples(lists.heartRateChunks)).toEqual([
      { t: Date.parse('2026-03-02T17:00:00Z'), bpm: 98 },
      { t: Date.parse('2026-03-02T17:00:02Z'), bpm: 171 }
    ]);
  });

  it('reads it after an editor has saved it', async () => {
    const saved = `\ufeff\r\n${VERSION_1.replaceAll('\n', '\r\n')}`;

    expect(isBackup(bytesOf(saved))).toBe(true);
    expect(isBackup(bytesOf('Date,Workout'))).toBe(false);
    expect(await open(saved)).toEqual(await open(VERSION_1));
  });

  it.each([
    [/newer Ironcue \(format 2\)/, changed({ version: 2, sets: {} })],
    [/cut off/, VERSION_1.slice(0, -200)],
    [/isn’t an export from Ironcue/, '{"workouts":[]}'],
    [/isn’t an export from Ironcue/, '{\\rtf1'],
    [/“sets” is missing/, changed({ sets: undefined })],
    [/“user” is missing/, changed({ user: null })]
  ])('refuses with %s', (cause, text) =>
    expect(open(text)).rejects.toThrow(cause)
  );

  it('refuses another encoding, and a file past the limit', async () => {
    await expect(openBackup(Buffer.from(VERSION_1, 'latin1'))).rejects.toThrow(
      /UTF-8/
    );
    expect(() => checkBackupSize(200 * 1024 * 1024 + 1)).toThrow(/200 MB/);
  });

  it('names each bad record, and keeps the rest', async () => {
    const good = aWorkout();
    const [kept] = good.sets;
    const bad = aWorkout([{}], { name: 'Legs' });
    const { sets, skipped } = await open(
      changed({
        sessions: [good.session, { ...bad.session, startedAt: 'Monday' }],
        sets: [
          kept,
          { ...kept, id: 'light', weight: -1 },
          kept,
          ...bad.sets,
          null
        ],
        heartRateChunks: []
      })
    );

    expect(sets).toEqual([kept]);
    expect(skipped.map(Object.values)).toEqual([
      ['sessions', 2, 'Legs', 'startedAt', 'bad_instant'],
      ['sets', 2, 'squat', 'weight', 'weight_range'],
      ['sets', 3, 'squat', 'id', 'repeated_id'],
      ['sets', 4, 'squat', 'sessionId', 'no_session'],
      ['sets', 5, '', 'id', 'bad_id']
    ]);
  });
});

describe('restoring', () => {
  const ticked = { id: 'ticked', completedAt: '2026-03-02T17:10:00.000Z' };
  const active = aWorkout([ticked, { completed: false }], {
    state: 'active',
    liveEnabled: true
  });

  it('makes workouts private history, and keeps external ones external', async () => {
    const { workouts } = await restored(
      await backupOf({
        workouts: [
          aWorkout([{}], {
            shared: true,
            liveEnabled: true,
            assignmentId: 'a'
          }),
          aWorkout([], { origin: 'external', shared: true })
        ]
      })
    );

    expect(workouts.map(({ session }) => session)).toMatchObject([
      {
        origin: 'imported',
        shared: false,
        liveEnabled: false,
        assignmentId: null
      },
      { origin: 'external', shared: false }
    ]);
  });

  it.each([{ userId: 'other' }, { userId: 'owner', training: true }])(
    'closes a workout in progress at its last set for %j',
    async into => {
      const empty = aWorkout([{ completed: false }], { state: 'active' });
      const { workouts } = await restored(
        await backupOf({ workouts: [active, empty] }),
        into
      );

      expect(workouts).toMatchObject([
        {
          session: { state: 'finished', endedAt: ticked.completedAt },
          sets: [ticked]
        }
      ]);
    }
  );

  it('lets an idle owner carry on with the latest, unwatched', async () => {
    const older = aWorkout([{}], {
      state: 'active',
      startedAt: '2026-03-01T17:00:00.000Z'
    });
    const { workouts } = await restored(
      await backupOf({ workouts: [active, older] }),
      { userId: 'owner' }
    );

    expect(workouts).toMatchObject([
      { session: { state: 'finished' } },
      { session: { state: 'active', liveEnabled: false }, sets: active.sets }
    ]);
  });

  it('keeps two accounts’ first-run weights apart, there and back', async () => {
    const stat = { id: 'first-run', date: '2026-01-01', weightKg: 80 };
    const [there] = (await restored(await backupOf({ bodyStats: [stat] })))
      .bodyStats;
    const back = await restored(
      await backupOf({
        owner: 'other',
        bodyStats: [{ ...stat, id: there.id }]
      }),
      { userId: 'owner' }
    );

    expect(there.id).not.toBe(stat.id);
    expect(back.bodyStats[0].id).toBe(stat.id);
  });
});
