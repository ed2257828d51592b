import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { recordsSetBy } from '@ironcue/domain/lifecycle/records-set';
import { isPosted } from '@ironcue/domain/social/feed';
import { bestsOf } from '@ironcue/domain/training/bests';
import {
  byStart,
  countedPerformances
} from '@ironcue/domain/training/performance';
import { it, onDay } from '@test/server/social/support';
import { feedOf } from '@test/support/friends';
import { aWorkout, changesOf } from '@test/support/records';
import { createLifter } from '@test/support/sync';
import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  integer,
  record
} from 'fast-check';
import { expect } from 'vitest';

const { trackingOf } = indexExercises([]);

const lift = record({
  exerciseId: constantFrom('squat', 'pull-up', 'assisted-pull-up'),
  weight: integer({ min: 0, max: 12 }).map(plates => plates * 2.5),
  reps: constantFrom(0, 5, 5, 8, 15),
  kind: constantFrom('normal', 'normal', 'warmup'),
  completed: constantFrom(true, true, true, false)
});
const workout = record({
  lifts: array(lift, { minLength: 1, maxLength: 10 }),
  day: integer({ min: 1, max: 9 }),
  origin: constantFrom('logged', 'logged', 'logged', 'imported', 'external'),
  shared: constantFrom(true, true, false)
});

/** As the Summary screen counts them. */
function countsOf(workouts) {
  const history = workouts.flatMap(one => countedPerformances(one, trackingOf));
  const beaten = history
    .flatMap(one =>
      recordsSetBy(
        one,
        bestsOf(
          history.filter(
            other =>
              other.exerciseId === one.exerciseId && byStart(other, one) < 0
          ),
          trackingOf(one.exerciseId)
        ),
        trackingOf(one.exerciseId)
      )
    )
    .filter(({ change }) => change !== null);

  return new Map(
    workouts
      .filter(({ session }) => isPosted(session))
      .map(({ session: { id } }) => [
        id,
        beaten.filter(({ sessionId }) => sessionId === id).length
      ])
  );
}

it('counts the same bests as the app, in whatever order workouts arrive', ({
  server
}) =>
  assert(
    asyncProperty(array(workout, { minLength: 6 }), async plans => {
      const author = await createLifter(server);
      const workouts = plans.map(({ lifts, day, ...session }) =>
        aWorkout(lifts, { ...session, ...onDay(day) })
      );

      for (const one of workouts) {
        await author.push(...changesOf(one));
      }

      const items = await feedOf(author);

      expect(
        new Map(items.map(item => [item.sessionId, item.summary.pbCount]))
      ).toEqual(countsOf(workouts));
    }),
    { numRuns: 5, endOnFailure: true }
  ));
