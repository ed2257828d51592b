import type { RoomKey } from '@ironcue/domain/live/events';
import type { Snapshot } from '@ironcue/domain/live/protocol';
import { Refusal } from '@ironcue/domain/problems';
import type { Contents, Glance, Visit } from '@server/features/live/live.types';
import type { Caller } from '@server/lib/route';
import { z } from 'zod';

// In capitals it would name the same row, and yet hear none of its signals.
const userIdSchema = z.uuid().lowercase();

export function visitBy(caller: Caller, { userId, sessionId }: RoomKey): Visit {
  if (!userIdSchema.safeParse(userId).success) {
    throw new Refusal('not_found');
  }

  return {
    userId,
    sessionId,
    viewerId: caller.userId,
    signInId: caller.signInId
  };
}

export function isOwner({ userId, viewerId }: Visit): boolean {
  return userId === viewerId;
}

export function admitted<Found>(found: Found | null | undefined): Found {
  if (!found) {
    throw new Refusal('not_found');
  }

  return found;
}

export function requireActive({ active }: Glance): void {
  if (!active) {
    throw new Refusal('workout_ended');
  }
}

export function workoutOf({
  session,
  sets
}: Contents): Pick<Snapshot, 'session' | 'sets'> {
  return { session, sets: sets.flatMap(set => ('deleted' in set ? [] : set)) };
}
