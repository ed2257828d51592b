import { findEarlierLifts } from '@server/features/bests/lifts.repository';
import { aWorkout, changesOf } from '@test/support/records';
import { at, it } from '@test/support/sync';
import { expect } from 'vitest';

it('finds the lightest and heaviest earlier lift that the reader may see', async ({
  server,
  lifter
}) => {
  const workouts = [
    aWorkout([{ weight: 10 }, { weight: 150 }], { startedAt: at(0) }),
    aWorkout(
      [
        { weight: 90 },
        { weight: 100 },
        { weight: 110 },
        { weight: 60, reps: 8 },
        { weight: 20, kind: 'warmup' },
        { weight: 200, completed: false },
        { weight: 200, exerciseId: 'deadlift' }
      ],
      { startedAt: at(10) }
    ),
    aWorkout([{ weight: 200 }], { startedAt: at(11), state: 'discarded' }),
    aWorkout([{ weight: 200 }], { startedAt: at(12), origin: 'external' }),
    aWorkout([{ weight: 200 }, { reps: 20 }], { startedAt: at(20) })
  ];

  async function liftsFor(link?: object) {
    const scope = { userId: lifter.user.id, link };
    const lifts = await findEarlierLifts(
      server.context.db,
      scope,
      ['squat'],
      at(20)
    );

    return new Set(
      lifts.map(({ kind, weight, reps }) => `${kind} ${weight}×${reps}`)
    );
  }

  await lifter.push(...workouts.flatMap(workout => changesOf(workout)));

  const link = { linkedAt: new Date(at(10)), allowLive: false };
  const others = ['normal 60×8', 'warmup 20×5'];
  const all = new Set(['normal 10×5', 'normal 150×5', ...others]);

  expect(await liftsFor()).toEqual(all);
  expect(await liftsFor({ ...link, shareHistory: true })).toEqual(all);
  expect(await liftsFor({ ...link, shareHistory: false })).toEqual(
    new Set(['normal 90×5', 'normal 110×5', ...others])
  );
});
