import type { RoomKey } from '@ironcue/domain/live/events';
import type { Presence } from '@ironcue/domain/live/protocol';
import type { Contents, Glance } from '@server/features/live/live.types';
import type { DeviceSocket } from '@server/features/realtime/realtime.types';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

export function presenceAt(glance: Glance, now: Date): Presence {
  return {
    watched: glance.watchedUntilMs > now.getTime(),
    restMsLeft: Math.max(0, glance.restEndMs - now.getTime()),
    serverTime: now.toISOString()
  };
}

interface Teller {
  records(changes: Contents, now: Date): void;
  cues(changes: Contents): void;
  presence(glance: Glance, now: Date): void;
}

/** Sends a socket only what it has not heard, starting from the snapshot that it was given. */
export function createTeller(
  socket: DeviceSocket,
  { userId, sessionId }: RoomKey,
  snapshot: Contents,
  takenAt: Date
): Teller {
  const key = { userId, sessionId };
  const answers = new Map(snapshot.cues.map(cue => [cue.id, cue.accepted]));
  let outline = { session: snapshot.session, exercises: snapshot.exercises };
  let { restEndMs } = snapshot;
  let { watched } = presenceAt(snapshot, takenAt);

  return {
    records({ session, exercises, sets }, now) {
      if (!isDeepStrictEqual(outline, { session, exercises })) {
        outline = { session, exercises };
        socket.emit('session', { ...key, ...outline });
      }

      for (const payload of sets) {
        socket.emit('live', {
          ...key,
          id: randomUUID(),
          type: 'set',
          payload,
          at: now.toISOString()
        });
      }
    },
    cues({ cues }) {
      for (const cue of cues) {
        const { id: eventId, accepted } = cue;

        if (!answers.has(eventId)) {
          socket.emit('live', cue);
        }

        if (accepted !== null && accepted !== answers.get(eventId)) {
          socket.emit('answer', { ...key, eventId, accepted });
        }

        answers.set(eventId, accepted);
      }
    },
    presence(glance, now) {
      const presence = presenceAt(glance, now);

      if (presence.watched !== watched || glance.restEndMs !== restEndMs) {
        watched = presence.watched;
        restEndMs = glance.restEndMs;
        socket.emit('presence', { ...key, ...presence });
      }
    }
  };
}
