import { exerciseList, LISTS, monthList } from '@/db/history/lists';
import { locate } from '@/db/replica';
import { leaveForLater } from '@/db/values';
import { bestsOf } from '@ironcue/domain/training/bests';
import {
  anExercise,
  editSet,
  openTestStore,
  USER,
  workoutNamed
} from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { changesOf } from '@test/support/records';
import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  record
} from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';

const NOTE = 'notes/stale-history';
const IDS = [...'abcdefg'];

function pull({ replica }, workouts, moreFollows = false) {
  return replica.merge(
    workouts.flatMap(workout => changesOf(workout)).map(each => locate(each)),
    ({ entry }) => entry,
    moreFollows
  );
}

/** Spread evenly over 2025. */
function aYearOf(count: number) {
  return Array.from({ length: count }, (_, at) =>
    workoutNamed(`w${at}`, [{ weight: 20 + ((at * 37) % 101) }], {
      startedAt: new Date(
        Date.UTC(2025, 0, 1, (at * 365 * 24) / count)
      ).toISOString()
    })
  );
}

const idsOf = workouts => workouts.map(({ session }) => session.id);

const aDip = record({
  id: constantFrom(...IDS),
  weight: constantFrom(20, 30, 40),
  reps: constantFrom(3, 5, 15),
  day: constantFrom(
    '2024-12-31',
    '2025-01-05',
    '2025-01-06',
    '2025-01-25',
    '2025-02-05',
    '2025-10-05'
  )
}).map(({ id, day, ...set }) =>
  workoutNamed(id, [{ exerciseId: 'dip', ...set }], {
    startedAt: `${day}T10:00:00.000Z`
  })
);

const aStep = record({
  action: constantFrom('pull', 'pull', 'pull', 'remove', 'retrack'),
  workouts: array(aDip, { minLength: 1, maxLength: 4 }),
  flag: boolean(),
  fault: constantFrom('none', 'kill', 'one failed write', 'full disk'),
  nth: integer({ min: 1, max: 20 }),
  relaunch: boolean()
});

async function play(store, { action, workouts, flag }) {
  if (action === 'pull') {
    await pull(store, workouts, flag);
  } else if (action === 'retrack') {
    const tracking = flag ? 'assisted' : 'weightReps';

    await store.exercises.put('dip', anExercise({ tracking }));
  } else {
    for (const id of idsOf(workouts)) {
      await store.workouts.remove(id);
    }
  }
}

it('equals a recount while shelves split and empty, whichever writes are lost', async () => {
  for (const [kind, listOf] of [
    ['exercise', exerciseList],
    ['month', monthList]
  ]) {
    const cramped = vi.spyOn(LISTS, kind).mockImplementation((...given) => ({
      ...listOf(...given),
      roomAt: () => 1
    }));

    onTestFinished(() => cramped.mockRestore());
  }

  const keys = new Set();

  await assert(
    asyncProperty(array(aStep, { maxLength: 14, size: 'max' }), async steps => {
      let { store, storage } = await openTestStore();

      for (const step of steps) {
        if (step.fault === 'kill') {
          storage.dieAt(step.nth);
        } else if (step.fault !== 'none') {
          storage.failAt(step.nth, step.fault === 'full disk' ? Infinity : 1);
        }

        await play(store, step).catch(leaveForLater);
        storage.mend();

        if (step.fault === 'kill' || step.relaunch) {
          ({ store } = await openTestStore(storage));
        }

        await expectTrueIndexes(store, IDS);
      }

      const performances = await store.history.performances('dip');

      for (const [at, performance] of performances.entries()) {
        expect(await store.history.bestsBefore(performance)).toEqual(
          bestsOf(
            performances.slice(0, at),
            store.customExercises()[0]?.tracking
          )
        );
      }

      storage.diskOf(USER).forEach((_, key) => keys.add(key));
    }),
    { seed: 2027, numRuns: 150 }
  );

  expect(keys).toContain('index/exercise/dip/2025/Q1/01/05');
  expect(keys).toContain('index/month/2025-01/2025-01-0/5');
});

it('rewrites little for an edit, however dense the year', async () => {
  const { store, storage } = await openTestStore();
  const disk = storage.diskOf(USER);
  const workouts = aYearOf(1500);

  await pull(store, workouts);

  const before = new Map(disk);

  await editSet(store, 'w700.0', { weight: 300 });

  const written = [...disk].filter(([key, text]) => before.get(key) !== text);

  expect(written.join().length).toBeLessThan(60_000);
  await expectTrueIndexes(store, idsOf(workouts));
});

it('saves the indexes of several pages together, and shows each page at once', async () => {
  const { store, storage } = await openTestStore();
  const disk = storage.diskOf(USER);
  const workouts = aYearOf(400);
  const waiting = [];

  for (let end = 100; end <= 400; end += 100) {
    await pull(store, workouts.slice(end - 100, end), true);
    expect((await store.history.standing('squat')).sessions).toBe(end);
    waiting.push(disk.has(NOTE));
  }

  await pull(store, []);

  expect(waiting).toEqual([true, true, false, true]);
  expect(disk.has(NOTE)).toBe(false);
  await expectTrueIndexes(
    (await openTestStore(storage)).store,
    idsOf(workouts)
  );
});

// The format's fixture is too small to have a split shelf.
it('stores a split shelf as format 1 has it', async () => {
  const { store, storage } = await openTestStore();
  const valueOf = key => JSON.parse(storage.diskOf(USER).get(key)).value;
  const workouts = aYearOf(41);
  const { id: sessionId, startedAt } = workouts[40].session;

  await pull(store, workouts);

  expect(valueOf('index/exercise/squat/2025').rows).toHaveLength(41);
  expect(valueOf('index/exercise/squat')).toEqual({
    parts: [
      [
        '2025',
        {
          count: 41,
          notable: [
            expect.objectContaining({ sessionId: 'w0' }),
            expect.objectContaining({ sessionId: 'w30' }),
            { sessionId, startedAt, rest: expect.any(Array) }
          ]
        }
      ]
    ]
  });
});
