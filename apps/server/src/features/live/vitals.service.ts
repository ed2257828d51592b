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
  event: EventOf<'hr'>
): Promise<Beat> {
  const { userId } = visit;
  const now = hub.clock.now();
  const beat = { ...event, userId, at: event.at ?? now.toISOString() };

  await requireLifter(hub, visit);
  hub.signal({ userId, beat });

  return beat;
}

export async function reportRest(
  hub: Hub,
  visit: Visit,
  msLeft: number
): Promise<void> {
  const restEndsAt = new Date(hub.clock.now().getTime() + msLeft);

  await requireLifter(hub, visit);
  await markRoom(hub.db, visit, { restEndsAt });
  hub.signal({ userId: visit.userId });
}
