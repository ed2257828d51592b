import type { EventOf } from '@ironcue/domain/live/events';
import type { Beat } from '@ironcue/domain/live/protocol';
import { Refusal } from '@ironcue/domain/problems';
import type { Hub, Visit } from '@server/features/live/live.types';
import { markRoom } from '@server/features/live/rooms.repository';
import {
  admitted,
  isOwner,
  requireActive
} from '@server/features/live/visits.utils';

async function requireLifter(hub: Hub, visit: Visit): Promise<void> {
  const glance = admitted(await hub.glance(visit));

  if (!isOwner(visit)) {
    throw new Refusal('forbidden');
  }

  requireActive(glance);
}

/** A reading is passed on to the trainer, and is not stored. */
export async function relayBeat(
  hub: Hub,
  visit: Visit,
  { id, type, payload, at = hub.clock.now().toISOString() }: EventOf<'hr'>
): Promise<Beat> {
  const { userId, sessionId } = visit;
  const beat = { userId, sessionId, id, type, payload, at };

  await requireLifter(hub, visit);
  hub.signal(beat);

  return beat;
}

export async function reportRest(
  hub: Hub,
  visit: Visit,
  msLeft: number
): Promise<void> {
  const restEndsAt = new Date(hub.clock.now().getTime() + msLeft);

  await requireLifter(hub, visit);
  await markRoom(hub.db, visit, 'restEndsAt', restEndsAt);
  hub.signal({ userId: visit.userId });
}
