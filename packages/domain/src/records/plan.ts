import {
  between,
  idSchema,
  maybe,
  metresSchema,
  noteSchema,
  orderSchema,
  repsSchema,
  rpeSchema,
  secondsSchema,
  weightSchema,
  wholeBetween
} from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

/** An exercise's place in a template or a workout. */
export const slotSchema = z.object({
  exerciseId: idSchema,
  /** Null takes the user's default; 0 is no rest timer. */
  restSeconds: maybe(wholeBetween({ max: LIMITS.restSeconds }, 'rest_range')),
  /** Neighbours with the same number are a superset. */
  supersetGroup: maybe(orderSchema),
  note: noteSchema.default('')
});

export const targetsSchema = z
  .object({
    targetSets: wholeBetween({ min: 1, max: LIMITS.targetSets }, 'sets_range'),
    targetReps: repsSchema,
    targetRepsMax: maybe(repsSchema),
    targetWeight: maybe(weightSchema),
    /** Of the lifter's estimated 1RM. */
    targetPercent: maybe(
      between({ min: 1, max: LIMITS.targetPercent }, 'percent_range')
    ),
    targetRpe: maybe(rpeSchema),
    targetSeconds: maybe(secondsSchema),
    targetMetres: maybe(metresSchema)
  })
  .refine(
    ({ targetReps, targetRepsMax }) =>
      (targetRepsMax ?? targetReps) >= targetReps,
    { path: ['targetRepsMax'], ...because('rep_span') }
  );

export type Slot = z.output<typeof slotSchema>;
export type Targets = z.output<typeof targetsSchema>;
