import { reportedBestSchema } from '@ironcue/domain/coaching/reported-bests';
import { dateSchema, idSchema, instantSchema } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { z } from 'zod';

// Facts and no sentences, so that readers get their own units and language.
const eventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('workoutFinished'),
    sessionId: idSchema,
    name: z.string(),
    localDate: dateSchema,
    durationSeconds: z.number(),
    sets: z.int(),
    volumeKg: z.number(),
    bests: z.array(reportedBestSchema)
  }),
  /** Names the latest of the `count` workouts that one check found missed. */
  z.object({
    kind: z.literal('workoutMissed'),
    assignmentId: idSchema,
    name: z.string(),
    dueDate: dateSchema,
    count: z.int()
  }),
  /** `name` is the source's; the id and date are its first workout's. */
  z.object({
    kind: z.literal('assigned'),
    source: z.enum(['template', 'programme']),
    assignmentId: idSchema,
    name: z.string(),
    dueDate: dateSchema,
    count: z.int()
  }),
  /** The dates are the first workout's, and `movedTo` is null if it was cancelled. Several go by their programme's name. */
  z.object({
    kind: z.literal('rescheduled'),
    name: z.string(),
    dueDate: dateSchema,
    movedTo: dateSchema.nullable(),
    count: z.int()
  }),
  /** `ownerId`, `name` and `localDate` are the session's. */
  z.object({
    kind: z.literal('comment'),
    sessionId: idSchema,
    ownerId: idSchema,
    name: z.string(),
    localDate: dateSchema,
    text: z.string()
  }),
  z.object({ kind: z.literal('clientJoined') }),
  /** This and the next outlive the link, so they name no sender and no cause. */
  z.object({ kind: z.literal('clientLeft') }),
  /** `count` is how many workouts the unlinking cancelled. */
  z.object({ kind: z.literal('trainerLeft'), count: z.int() }),
  z.object({ kind: z.literal('friendRequest') }),
  z.object({ kind: z.literal('friendAccepted') }),
  /** The session is the reader's own. */
  z.object({
    kind: z.literal('liked'),
    sessionId: idSchema,
    name: z.string(),
    localDate: dateSchema
  })
]);

export const SOCIAL_KINDS: NotificationEvent['kind'][] = [
  'friendRequest',
  'friendAccepted',
  'liked'
];

export const NOTIFICATION_KINDS = eventSchema.options.map(
  ({ shape }) => shape.kind.value
);

export const notificationSchema = z.object({
  /** Who did it. */
  fromId: idSchema,
  fromName: z.string(),
  event: eventSchema,
  createdAt: instantSchema,
  readAt: instantSchema.nullable()
});

/** `upTo` is the `createdAt` of the newest one seen, so a later one stays unread. */
export const markReadSchema = z.union([
  z.object({ ids: z.array(idSchema).max(LIMITS.pageSize) }),
  z.object({ upTo: instantSchema })
]);

export type NotificationEvent = z.output<typeof eventSchema>;
export type NotificationData = z.output<typeof notificationSchema>;
export type Notification = NotificationData & { id: string };
export type MarkRead = z.output<typeof markReadSchema>;
