import { bodyStatRecords } from '@dev/server/demo/body-stats';
import { trainingDays } from '@dev/server/demo/calendar';
import { templateRecord } from '@dev/server/demo/routine';
import { UPPER_LOWER } from '@dev/server/demo/upper-lower';
import { workoutRecords } from '@dev/server/demo/workouts';
import { packSamples } from '@ironcue/domain/heart-rate/chunk';
import { IDS, NAMES } from '@test/e2e/tour/names';
import { inDays } from '@test/support/coaching';
import { aSession, aWorkout, changeOf, changesOf } from '@test/support/records';

const WEEKS = 6;
const MINUTE = 60_000;

const OWN_EXERCISE = changeOf('exercises', {
  id: IDS.exercise,
  name: NAMES.exercise,
  primaryMuscle: 'shoulders',
  equipment: 'barbell'
});

/** Six weeks of the demo routine, and what that lacks. */
export function historyRecords() {
  const firstDate = inDays(-7 * WEEKS);
  const [first, ...others] = UPPER_LOWER[0].movements;

  return [
    templateRecord({
      id: IDS.template,
      name: NAMES.workout,
      movements: [first, { ...first, exerciseId: IDS.exercise }, ...others]
    }),
    ...trainingDays(firstDate, WEEKS, { deload: 2, holiday: WEEKS }).flatMap(
      (day, index) =>
        workoutRecords(UPPER_LOWER[index % UPPER_LOWER.length], day)
    ),
    ...bodyStatRecords(firstDate, WEEKS),
    changeOf(
      'sessions',
      aSession({
        id: IDS.externalSession,
        name: NAMES.externalWorkout,
        origin: 'external',
        startedAt: `${inDays(-1)}T06:00:00.000Z`,
        hrAvg: 148,
        hrMax: 171
      })
    )
  ];
}

/** A shared workout that has just ended, with a new best and heart rate. */
export function latestWorkoutRecords() {
  const start = Date.now() - 61 * MINUTE;
  const after = (minutes: number) =>
    new Date(start + minutes * MINUTE).toISOString();
  const sets = [
    { exerciseId: 'bench-press', kind: 'warmup', weight: 40 },
    { exerciseId: 'bench-press', weight: 100, rpe: 9 },
    { exerciseId: IDS.exercise, weight: 22.5, reps: 12 },
    { exerciseId: IDS.exercise, weight: 15, reps: 9, kind: 'drop' }
  ].map((set, index) => ({ ...set, completedAt: after(10 + 12 * index) }));
  const samples = Array.from({ length: 720 }, (_, index) => ({
    t: start + index * 5000,
    bpm: 125 + 35 * Math.sin(index / 23)
  }));

  return [
    OWN_EXERCISE,
    ...changesOf(
      aWorkout(sets, {
        id: IDS.session,
        name: NAMES.workout,
        note: 'The bar moved fast, so I went for a hundred.',
        startedAt: after(0),
        shared: true,
        hrAvg: 125,
        hrMax: 160
      })
    ),
    ...packSamples(IDS.session, samples).map((chunk, index) =>
      changeOf('heart-rate-chunks', { id: `tour-pulse-${index}`, ...chunk })
    )
  ];
}
