import { userSchema } from '@ironcue/domain/accounts/user';
import { assignmentSchema } from '@ironcue/domain/coaching/assignment';
import { attentionSchema } from '@ironcue/domain/coaching/attention';
import { sharingSchema } from '@ironcue/domain/coaching/invite';
import { dateSchema, idSchema, instantSchema } from '@ironcue/domain/fields';
import { exerciseSchema } from '@ironcue/domain/records/exercise';
import { z } from 'zod';

/** The other side of a link. For a client, that is all they see of their trainer. */
export const linkedPersonSchema = z.object({
  id: idSchema,
  /** Empty until their first run is done. */
  displayName: z.string(),
  username: z.string().nullable(),
  linkedAt: instantSchema
});

const scheduledSchema = assignmentSchema
  .pick({ dueDate: true, programme: true })
  .extend({ id: idSchema, name: z.string() });

export const clientSchema = linkedPersonSchema.extend({
  ...sharingSchema.shape,
  ...userSchema.pick({ units: true, timeZone: true }).shape,
  /** The date where the client is. */
  today: dateSchema,
  lastSessionAt: instantSchema.nullable(),
  lastSessionDate: dateSchema.nullable(),
  /** Up to five minutes behind. */
  lastSyncAt: instantSchema.nullable(),
  liveSessionId: idSchema.nullable(),
  adherencePct: z.number().nullable(),
  done: z.int(),
  missed: z.int(),
  /** The earliest workout that is still pending. */
  next: scheduledSchema.nullable(),
  attention: z.array(attentionSchema)
});

export const clientDetailSchema = clientSchema.extend({
  /** Enough to look up each custom exercise in their visible workouts and assignments. */
  exercises: z.array(
    exerciseSchema.extend({ id: idSchema, ownerId: idSchema.nullable() })
  )
});

export type LinkedPerson = z.output<typeof linkedPersonSchema>;
export type Scheduled = z.output<typeof scheduledSchema>;
export type Client = z.output<typeof clientSchema>;
export type ClientDetail = z.output<typeof clientDetailSchema>;
