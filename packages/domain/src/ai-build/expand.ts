import type { BuiltProgramme } from '@ironcue/domain/ai-build/request';
import type {
  PlannedExercise,
  WeekPlan
} from '@ironcue/domain/ai-build/week-plan';
import { programmeOf } from '@ironcue/domain/programmes/draft';
import { planDay, repeatsOf } from '@ironcue/domain/programmes/progression';
import type { Week } from '@ironcue/domain/programmes/weeks';
import {
  templateItemSchema,
  type TemplateItem
} from '@ironcue/domain/records/template';
import { oneRepMaxFactor } from '@ironcue/domain/training/scores';

/** Which days to train, for one to seven workouts a week. */
const TRAINING_DAYS = [
  [1],
  [1, 4],
  [1, 3, 5],
  [1, 2, 4, 5],
  [1, 2, 3, 5, 6],
  [1, 2, 3, 4, 5, 6],
  [1, 2, 3, 4, 5, 6, 7]
];

function itemOf(
  { id, sets, reps = 0, percent, seconds }: PlannedExercise,
  order: number,
  peakLoad: number
): TemplateItem {
  // Even the heaviest week must leave a weight that can be lifted that often.
  const liftable = Math.floor(100 / oneRepMaxFactor(reps) / (peakLoad / 100));

  return templateItemSchema.parse({
    exerciseId: id,
    order,
    targetSets: sets,
    targetReps: reps,
    targetPercent: percent && Math.min(percent, liftable),
    targetSeconds: seconds
  });
}

/** Grows the planned week to the whole programme, as the editor's Repeat does. */
export function expandPlan(
  { name, workouts, weeklyStep, deloadEvery }: WeekPlan,
  weekCount: number,
  newId: () => string
): BuiltProgramme {
  const ids = workouts.map(() => newId());
  const first = TRAINING_DAYS[workouts.length - 1]!.reduce<Week>(
    (week, day, index) => planDay(week, day, ids[index]!),
    { deload: false, days: [] }
  );
  const weeks = [
    first,
    ...repeatsOf(first, { times: weekCount - 1, step: weeklyStep, deloadEvery })
  ];
  const programme = programmeOf({ name, source: 'ai', weeks, templates: [] });
  const peakLoad = Math.max(...programme.days.map(day => day.loadPercent));

  return {
    ...programme,
    templates: workouts.map((workout, index) => ({
      id: ids[index]!,
      name: workout.name,
      items: workout.exercises.map((planned, order) =>
        itemOf(planned, order, peakLoad)
      )
    }))
  };
}
