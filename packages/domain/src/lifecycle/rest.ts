import { idSchema } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import type { Workout } from '@ironcue/domain/training/workout';
import { z } from 'zod';

/** Times, not a countdown, so that it runs on while the app is closed. */
export const restSchema = z.object({
  /** The set whose tick began it. */
  setId: idSchema,
  startMs: z.number(),
  endMs: z.number()
});

export type Rest = z.output<typeof restSchema>;

export function restFrom(
  setId: string,
  seconds: number,
  now: Date
): Rest | null {
  const startMs = now.getTime();

  return seconds > 0
    ? { setId, startMs, endMs: startMs + seconds * 1000 }
    : null;
}

/** Finishing, discarding or unticking its set ends a rest, on whichever device. */
export function restIn(active: Workout | null, rest: Rest | null): Rest | null {
  return active?.sets.some(
    ({ id, completed }) => completed && id === rest?.setId
  )
    ? rest
    : null;
}

export function secondsLeft({ endMs }: Rest, now: Date): number {
  return Math.max(0, Math.ceil((endMs - now.getTime()) / 1000));
}

/** From 1 at the start to 0 at the end. */
export function shareLeft({ startMs, endMs }: Rest, seconds: number): number {
  return Math.min(1, (seconds * 1000) / (endMs - startMs));
}

/** Longer or shorter; null if that leaves nothing of it. */
export function shiftRest(rest: Rest, seconds: number, now: Date): Rest | null {
  const endMs = Math.min(
    rest.endMs + seconds * 1000,
    now.getTime() + LIMITS.restSeconds * 1000
  );

  return endMs > now.getTime() ? { ...rest, endMs } : null;
}
