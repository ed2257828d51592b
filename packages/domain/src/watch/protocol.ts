import { idSchema } from '@ironcue/domain/fields';
import { restSchema } from '@ironcue/domain/lifecycle/rest';
import { setSchema } from '@ironcue/domain/records/set-entry';
import { z } from 'zod';

// Phone and watch are updated apart, so a field may be added but never changed.
// apps/watch/apple/Messages.swift declares the same shapes.

/** What a tick logs. The watch hands it back as it came. */
const entrySchema = setSchema.pick({
  exerciseId: true,
  kind: true,
  weight: true,
  reps: true,
  seconds: true,
  metres: true
});

const watchSetSchema = z.object({
  id: idSchema,
  exercise: z.string(),
  /** "Set 2 of 3" */
  place: z.string(),
  /** "100 kg × 5" */
  effort: z.string(),
  /** What the user must do on the phone before this set can be ticked. */
  obstacle: z.string().nullable(),
  restSeconds: z.int(),
  entry: entrySchema
});

const pulseSchema = z.object({ bpm: z.int(), staleAtMs: z.int() });

const watchWorkoutSchema = z.object({
  id: idSchema,
  setsDone: z.int(),
  /** Those still to do, in order, so that the watch can carry on out of range. */
  sets: z.array(watchSetSchema),
  /** Whether more are to do than fit in `sets`. */
  more: z.boolean(),
  rest: restSchema.nullable(),
  pulse: pulseSchema.nullable()
});

const snapshotSchema = z.object({
  revision: z.int(),
  sentAtMs: z.int(),
  /** Null when nobody is signed in. */
  ownerId: idSchema.nullable(),
  /** The latest commands that the phone has dealt with. */
  handled: z.array(idSchema),
  workout: watchWorkoutSchema.nullable()
});

const setDoneSchema = z.object({
  commandId: idSchema,
  ownerId: idSchema,
  sessionId: idSchema,
  setId: idSchema,
  atMs: z.int(),
  entry: entrySchema
});

export type WatchSet = z.output<typeof watchSetSchema>;
export type Pulse = z.output<typeof pulseSchema>;
export type WatchWorkout = z.output<typeof watchWorkoutSchema>;
export type Snapshot = z.output<typeof snapshotSchema>;
export type SetDone = z.output<typeof setDoneSchema>;

function read<Message>(
  schema: z.ZodType<Message>,
  text: string
): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function readSnapshot(text: string): Snapshot | null {
  return read(snapshotSchema, text);
}

/** One unreadable command does not hold up the others. */
export function readCommands(text: string): SetDone[] {
  const commands = read(z.array(setDoneSchema.nullable().catch(null)), text);

  return commands?.filter(command => command !== null) ?? [];
}
