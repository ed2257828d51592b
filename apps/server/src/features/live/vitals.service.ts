import type { EventOf } from '@ironcue/domain/live/events';
import type { Beat } from '@ironcue/domain/live/protocol';
import { Refusal } from '@ironcue/domain/problems';
import type { Glance, Hub, Visit } from '@server/features/live/live.types';
import { markRoom } from '@server/features/live/rooms.repository';
import {
  admitted,
  isOwner,
  requireActive
} from '@server/features/live/visits.utils';

async function glanceAsLifter(hub: Hub, visit: Visit): Promise<Glance> {
  const glance = admitted(await hub.glance(visit));

  if (!isOwner(visit)) {
    throw new Refusal('forbidden');
  }

  requireActive(glance);

  return glance;
}

/** A reading is passed on while someone watches, and is not stored. */
export async function relayBeat(
  hub: Hub,
  visit: Visit,
  event: EventOf<'hr'>
): Promise<Beat> {
  const { userId } = visit;
  const now = hub.clock.now();
  const { watchedUntilMs } = await glanceAsLifter(hub, visit);
  const beat = { ...event, userId, at: event.at ?? now.toISOString() };

  if (watchedUntilMs > now.getTime()) {
    hub.signal({ userId, beat });
  }

  return beat;
}

export async function reportRest(
  hub: Hub,
  visit: Visit,
  msLeft: number
): Promise<void> {
  const restEndsAt = new Date(hub.clock.now().getTime() + msLeft);

  await glanceAsLifter(hub, visit);
  await markRoom(hub.db, visit, { restEndsAt });
  hub.signal({ userId: visit.userId });
}
