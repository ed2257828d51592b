import {
  dateSchema,
  idSchema,
  instantSchema,
  maybe,
  nameSchema,
  noteSchema,
  wholeBetween
} from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { slotSchema, targetsSchema } from '@ironcue/domain/records/plan';
import { z } from 'zod';

const blockSchema = slotSchema.extend({
  id: idSchema,
  /** A copy of the targets, so that editing a template never changes history. */
  plan: maybe(targetsSchema),
  /** The exercise that the plan had here. Only a swap sets it. */
  plannedExerciseId: idSchema.optional()
});

const bpmSchema = wholeBetween(LIMITS.bpm, 'bpm_range');

export const sessionSchema = z
  .object({
    templateId: maybe(idSchema),
    assignmentId: maybe(idSchema),
    startedAt: instantSchema,
    endedAt: maybe(instantSchema),
    state: z.enum(['active', 'finished', 'discarded']),
    liveEnabled: z.boolean().default(false),
    hrAvg: maybe(bpmSchema),
    hrMax: maybe(bpmSchema),
    shared: z.boolean().default(false),
    name: nameSchema.default(''),
    note: noteSchema.default(''),
    /** If a request leaves it out, the server takes it from the user's zone. */
    localDate: dateSchema,
    origin: z.enum(['logged', 'imported', 'external']).default('logged'),
    autoClosed: z.boolean().default(false),
    /** When `liveEnabled` or `shared` was last chosen; null means `updatedAt`. */
    privacyAt: maybe(instantSchema),
    blocks: z
      .array(blockSchema)
      .max(LIMITS.sessionExercises, because('session_exercises'))
      .refine(
        blocks => new Set(blocks.map(({ id }) => id)).size === blocks.length,
        because('duplicate_id')
      )
      .default([])
  })
  .refine(({ startedAt, endedAt }) => (endedAt ?? startedAt) >= startedAt, {
    path: ['endedAt'],
    ...because('end_before_start')
  });

export type Block = z.output<typeof blockSchema>;
export type SessionData = z.output<typeof sessionSchema>;
export type Session = SessionData & { id: string };
