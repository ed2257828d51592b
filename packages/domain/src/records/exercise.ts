import { nameSchema, noteSchema } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

export const MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
  'traps',
  'upperBack',
  'lats',
  'lowerBack',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves'
] as const;

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'smithMachine',
  'ezBar',
  'trapBar',
  'band',
  'bodyweight',
  'cardio',
  'other'
] as const;

/** A set's weight is added load for `bodyweight` and help for `assisted`. */
export const TRACKINGS = [
  'weightReps',
  'bodyweight',
  'assisted',
  'timed',
  'distance'
] as const;

export type Muscle = (typeof MUSCLES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type Tracking = (typeof TRACKINGS)[number];

export const exerciseSchema = z.object({
  name: nameSchema.min(1, because('required')),
  primaryMuscle: z.enum(MUSCLES),
  secondaryMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length).default([]),
  equipment: z.enum(EQUIPMENT),
  /** One step a line. */
  instructions: noteSchema.default(''),
  tracking: z.enum(TRACKINGS).default('weightReps'),
  aliases: z.array(nameSchema).max(LIMITS.aliases).default([]),
  archived: z.boolean().default(false)
});

export type ExerciseData = z.output<typeof exerciseSchema>;

/** `ownerId` is null for a built-in exercise. */
export type Exercise = ExerciseData & { id: string; ownerId: string | null };
