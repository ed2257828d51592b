import { reportedBestSchema } from '@ironcue/domain/coaching/reported-bests';
import { dateSchema, idSchema, instantSchema } from '@ironcue/domain/fields';
import { templateSchema } from '@ironcue/domain/records/template';
import { personalBestSchema } from '@ironcue/domain/training/bests';
import type { Performance } from '@ironcue/domain/training/performance';
import { BEST_KINDS } from '@ironcue/domain/training/scores';
import type { Standing } from '@ironcue/domain/training/standing';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';
import { z } from 'zod';

// A client's training in the shapes that a device holds its own user's in.

export const reviewedWorkoutSchema = workoutSchema.extend({
  /** The workout of its assignment, if the reader gave that. */
  assigned: templateSchema.nullable(),
  bests: z.array(reportedBestSchema)
});

export const performanceSchema = z.object({
  exerciseId: idSchema,
  sessionId: idSchema,
  startedAt: instantSchema,
  localDate: dateSchema,
  workingSets: z.int(),
  reps: z.int(),
  volumeKg: z.number(),
  longestSeconds: z.number(),
  longestMetres: z.number(),
  top: z.partialRecord(
    z.enum(BEST_KINDS),
    personalBestSchema.pick({ value: true, weight: true, reps: true })
  )
}) satisfies z.ZodType<Performance>;

export const standingSchema = z.object({
  exerciseId: idSchema,
  sessions: z.int(),
  lastSessionId: idSchema,
  lastStartedAt: instantSchema,
  bests: z.partialRecord(z.enum(BEST_KINDS), personalBestSchema)
}) satisfies z.ZodType<Standing>;

export type ReviewedWorkout = z.output<typeof reviewedWorkoutSchema>;
export type ExerciseStanding = z.output<typeof standingSchema>;
