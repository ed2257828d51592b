import type { BuildRequest } from '@ironcue/domain/ai-build/request';
import { shortlistFor } from '@ironcue/domain/ai-build/shortlist';
import { groupBy } from '@ironcue/domain/collections';
import { text } from '@ironcue/domain/fields';
import type { Exercise, Tracking } from '@ironcue/domain/records/exercise';
import { z } from 'zod';

export const MOST_SETS = 30;

// The pattern only steers: left free, a weak model writes bytes that are not UTF-8.
const name = text(40, 'template_name')
  .min(1)
  .meta({ pattern: '^[A-Za-z0-9][A-Za-z0-9 &+,:/-]{0,39}$' });
// Model servers bound only whole numbers, and run on where nothing is bounded.
const sets = z.int().min(1).max(8);
const reps = z.int().min(1).max(30);

const DOSES = {
  loaded: { sets, reps, percent: z.int().min(30).max(95) },
  counted: { sets, reps },
  timed: { sets, seconds: z.int().min(10).max(3600) }
};

export type DoseKind = keyof typeof DOSES;

const DOSE_KINDS: Record<Tracking, DoseKind> = {
  weightReps: 'loaded',
  bodyweight: 'counted',
  assisted: 'counted',
  timed: 'timed',
  distance: 'timed'
};

export interface PlannedExercise {
  id: string;
  sets: number;
  reps?: number;
  /** Of the estimated 1RM, in the first week. */
  percent?: number;
  seconds?: number;
}

/** What a model is asked for: one week, and how the next ones grow from it. */
export interface WeekPlan {
  name: string;
  workouts: { name: string; exercises: PlannedExercise[] }[];
  weeklyStep: number;
  /** 0 is never. */
  deloadEvery: number;
}

export function doseKindOf({ tracking }: Exercise): DoseKind {
  return DOSE_KINDS[tracking];
}

function isSane(exercises: PlannedExercise[]): boolean {
  return (
    exercises.reduce((total, planned) => total + planned.sets, 0) <=
      MOST_SETS &&
    // Twice is a top set and its back-off sets; more is a model stuck in a loop.
    [...groupBy(exercises, ({ id }) => id).values()].every(
      uses => uses.length <= 2
    )
  );
}

/** Admits only a plan that fits the request. As a JSON schema it also steers the model. */
export function weekPlanSchema({
  days,
  equipment
}: BuildRequest): z.ZodType<WeekPlan> {
  const exercise = z.union(
    [...groupBy(shortlistFor(equipment), doseKindOf)].map(([kind, choices]) =>
      z.object({ id: z.enum(choices.map(({ id }) => id)), ...DOSES[kind] })
    )
  );
  const exercises = z
    .array(exercise)
    .min(2)
    .max(7)
    .refine(isSane, 'Too many sets, or one exercise again and again');

  return z.object({
    name,
    workouts: z.array(z.object({ name, exercises })).length(days),
    weeklyStep: z.int().min(0).max(3),
    deloadEvery: z.literal([0, 3, 4, 5, 6])
  });
}
