import {
  idSchema,
  instantSchema,
  maybe,
  metresSchema,
  orderSchema,
  repsSchema,
  rpeSchema,
  secondsSchema,
  weightSchema
} from '@ironcue/domain/fields';
import { z } from 'zod';

export const SET_KINDS = ['normal', 'warmup', 'drop', 'failure'] as const;

export const setSchema = z.object({
  sessionId: idSchema,
  exerciseId: idSchema,
  blockId: maybe(idSchema),
  /** Position within its block; gaps are fine. */
  order: orderSchema,
  weight: weightSchema,
  reps: repsSchema,
  completed: z.boolean(),
  kind: z.enum(SET_KINDS).default('normal'),
  rpe: maybe(rpeSchema),
  seconds: maybe(secondsSchema),
  metres: maybe(metresSchema),
  completedAt: maybe(instantSchema),
  editedAt: maybe(instantSchema)
});

export type SetKind = (typeof SET_KINDS)[number];
export type SetData = z.output<typeof setSchema>;
export type SetEntry = SetData & { id: string };
