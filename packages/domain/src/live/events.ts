import {
  between,
  idSchema,
  instantSchema,
  noteSchema,
  repsSchema,
  weightSchema,
  wholeBetween
} from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { slotSchema, targetsSchema } from '@ironcue/domain/records/plan';
import { z } from 'zod';

/** Session ids are private to an account, so a room names the owner too. */
export const roomKeySchema = z.object({
  userId: idSchema,
  sessionId: idSchema
});

function eventOf<Type extends string, Payload extends z.ZodType>(
  type: Type,
  payload: Payload
) {
  return roomKeySchema.partial({ userId: true }).extend({
    id: idSchema,
    type: z.literal(type),
    payload,
    at: instantSchema.optional()
  });
}

/** What a device may send as `live`. */
export const liveEventSchema = z.discriminatedUnion('type', [
  eventOf('hr', z.object({ bpm: wholeBetween(LIMITS.bpm, 'bpm_range') })),
  eventOf(
    'message',
    z.object({ text: noteSchema.min(1, because('required')) })
  ),
  eventOf(
    'adjust',
    z
      .object({
        setId: idSchema,
        weight: weightSchema.optional(),
        reps: repsSchema.optional()
      })
      .refine(
        ({ weight, reps }) => (weight ?? reps) !== undefined,
        because('nothing_to_adjust')
      )
  ),
  eventOf(
    'addExercise',
    targetsSchema.safeExtend(slotSchema.omit({ supersetGroup: true }).shape)
  )
]);

export const answerSchema = z.object({
  eventId: idSchema,
  accepted: z.boolean(),
  sessionId: idSchema.optional(),
  /** For an answer that a device has already acted on, which stands however late it comes. */
  at: instantSchema.optional()
});

/** A length and not an end, so that no two clocks have to agree. */
export const restReportSchema = z.object({
  sessionId: idSchema,
  msLeft: between({ max: LIMITS.restSeconds * 1000 }, 'rest_range')
});

export type RoomKey = z.output<typeof roomKeySchema>;
export type LiveEvent = z.output<typeof liveEventSchema>;
export type Answer = z.output<typeof answerSchema>;
export type RestReport = z.output<typeof restReportSchema>;

export type EventOf<Type extends LiveEvent['type']> = Extract<
  LiveEvent,
  { type: Type }
>;

export function isSameRoom(a: RoomKey, b: RoomKey): boolean {
  return a.userId === b.userId && a.sessionId === b.sessionId;
}
