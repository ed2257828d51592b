import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { STALE_MS } from '@ironcue/domain/live/heart-rate';
import { currentPlace } from '@ironcue/domain/live/place';
import type { Training } from '@ironcue/domain/live/protocol';
import { requireTrainer } from '@server/features/access/access.service';
import {
  startFollower,
  type Follower
} from '@server/features/live/follower.utils';
import type { Contents, Hub } from '@server/features/live/live.types';
import {
  findWatchable,
  readRoom
} from '@server/features/live/rooms.repository';
import { visitBy, workoutOf } from '@server/features/live/visits.utils';
import type { DeviceSocket } from '@server/features/realtime/realtime.types';
import { isDeepStrictEqual } from 'node:util';

// Each reading taken costs a query, and a list needs far fewer than a trace.
const PACE = { everyMs: 30_000, withBeats: true, beatGapMs: 4200 };

export interface TrainingList extends Pick<Follower, 'stop'> {
  items(): Training[];
}

function placeOfClient(room: Contents): Training['place'] {
  const place = currentPlace(workoutOf(room));

  if (!place) {
    return null;
  }

  const { block, set, ...count } = place;
  const exercise = indexExercises(room.exercises).get(block.exerciseId);

  return { ...count, exercise: exercise?.name ?? null, done: set.completed };
}

/** Keeps a trainer's socket told of who is training. A tick reads that one workout again. */
export async function followTraining(
  hub: Hub,
  socket: DeviceSocket
): Promise<TrainingList> {
  const caller = socket.data;
  let known = new Map<string, { revision: number; item: Training }>();

  function items(): Training[] {
    return [...known.values()].map(({ item }) => item);
  }

  /** Resolves to the users whose writes can change the list. */
  async function read(): Promise<string[]> {
    const clients = await findWatchable(hub.db, caller);
    const found: typeof known = new Map();

    for (const { userId, sessionId, revision } of clients) {
      const held = known.get(userId);

      if (sessionId && held?.revision === revision) {
        found.set(userId, held);
      } else if (sessionId) {
        const key = { userId, sessionId };
        const room = await readRoom(hub.db, visitBy(caller, key));

        if (room?.active) {
          found.set(userId, {
            revision,
            item: { ...key, place: placeOfClient(room) }
          });
        }
      }
    }

    known = found;

    return [caller.userId, ...clients.map(({ userId }) => userId)];
  }

  await requireTrainer(hub, caller.userId);

  const userIds = await read();
  const follower = startFollower(hub, PACE, async beats => {
    const before = items();

    follower.listenTo(await read());

    if (!isDeepStrictEqual(before, items())) {
      socket.emit('training', { items: items() });
    }

    for (const { userId, sessionId, payload, at } of beats) {
      const fresh = hub.clock.now().getTime() - Date.parse(at) < STALE_MS;

      if (fresh && known.get(userId)?.item.sessionId === sessionId) {
        socket.emit('pulse', { userId, sessionId, ...payload });
      }
    }
  });

  follower.listenTo(userIds);

  return { items, stop: follower.stop };
}
