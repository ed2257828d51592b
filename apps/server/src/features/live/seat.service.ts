import { statusOf } from '@ironcue/domain/live/cues';
import type { Snapshot } from '@ironcue/domain/live/protocol';
import { Refusal } from '@ironcue/domain/problems';
import { startFollower } from '@server/features/live/follower.utils';
import type {
  Contents,
  Glance,
  Hub,
  News,
  Visit
} from '@server/features/live/live.types';
import { markRoom, readRoom } from '@server/features/live/rooms.repository';
import { createTeller, presenceAt } from '@server/features/live/telling.utils';
import {
  admitted,
  isOwner,
  workoutOf
} from '@server/features/live/visits.utils';
import type { DeviceSocket } from '@server/features/realtime/realtime.types';

/** Even with every signal lost, a set shows within three seconds. */
const RECHECK_MS = 2500;
const WATCH_LEASE_MS = 30_000;

/** One socket's place in one room. */
export interface Seat {
  visit: Visit;
  leave(): Promise<void>;
}

function snapshotOf(room: Contents, now: Date): Snapshot {
  const { clientName, exercises, cues } = room;
  const workout = workoutOf(room);

  return {
    ...workout,
    ...presenceAt(room, now),
    clientName,
    exercises,
    events: cues.map(cue => ({ ...cue, status: statusOf(cue, workout, cues) }))
  };
}

async function endWatch(hub: Hub, visit: Visit): Promise<void> {
  await markRoom(hub.db, visit, 'watchedUntil', null);
  hub.signal({ userId: visit.userId });
}

async function renewWatch(
  hub: Hub,
  visit: Visit,
  { watchedUntilMs }: Glance
): Promise<void> {
  const nowMs = hub.clock.now().getTime();

  if (watchedUntilMs - nowMs < WATCH_LEASE_MS / 3) {
    const until = new Date(nowMs + WATCH_LEASE_MS);

    await markRoom(hub.db, visit, 'watchedUntil', until);

    // A watch that only goes on is no news to anyone.
    if (watchedUntilMs <= nowMs) {
      hub.signal({ userId: visit.userId });
    }
  }
}

/**
 * Adds a seat to `seats` until it is left or closed. Nothing is broadcast to a
 * room: each seat reads on from its own revision, so a lost signal can neither
 * leave a gap nor keep anyone in.
 */
export async function takeSeat(
  hub: Hub,
  socket: DeviceSocket,
  visit: Visit,
  seats: Set<Seat>
): Promise<Snapshot> {
  const { db, clock, logger } = hub;
  const { userId, sessionId } = visit;
  const watching = !isOwner(visit);
  const room = admitted(await readRoom(db, visit));

  if (watching) {
    if (!room.active) {
      throw new Refusal('not_found');
    }

    await renewWatch(hub, visit, room);
  }

  const takenAt = clock.now();
  const tell = createTeller(socket, visit, room, takenAt);
  const follower = startFollower(hub, { everyMs: RECHECK_MS, hear, refresh });
  const unread: News[] = [];
  const seat = { visit, leave };
  let seen: Glance = room;

  async function leave(): Promise<void> {
    seats.delete(seat);
    await follower.stop();

    if (watching) {
      // If the trainer watches on another device too, that seat renews it.
      await endWatch(hub, visit).catch((err: unknown) =>
        logger.warn({ err }, 'watch left to run out')
      );
    }
  }

  function hear(news: News): boolean {
    if (watching) {
      unread.push(news);
    }

    return watching || news === 'written';
  }

  async function look(): Promise<Glance | Contents | null> {
    const glance = await hub.glance(visit);
    // The owner's devices get their records by pulling.
    const moved =
      glance &&
      (glance.cueMark !== seen.cueMark ||
        (watching && glance.revision !== seen.revision));

    return moved ? readRoom(db, visit, seen) : glance;
  }

  async function refresh(): Promise<void> {
    const news = unread.splice(0);
    // After a write, a glance would only queue behind readings to say that there was one.
    const found = await (news.includes('written')
      ? readRoom(db, visit, seen)
      : look());

    if (follower.stopped()) {
      return;
    }

    if (found && 'sets' in found) {
      seen = found;

      if (watching) {
        tell.records(found, clock.now());
      }

      tell.cues(found);
    }

    if (!found?.active) {
      socket.emit('closed', { userId, sessionId, ended: found !== null });
      void leave();

      return;
    }

    tell.presence(found, clock.now());

    if (watching) {
      news
        .filter(item => item !== 'written')
        .filter(beat => beat.sessionId === sessionId)
        .forEach(beat => socket.emit('live', beat));
      await renewWatch(hub, visit, found);
    }
  }

  seats.add(seat);
  follower.listenTo([userId]);

  return snapshotOf(room, takenAt);
}
