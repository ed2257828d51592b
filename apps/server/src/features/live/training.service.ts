import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { STALE_MS } from '@ironcue/domain/live/heart-rate';
import { currentPlace } from '@ironcue/domain/live/place';
import type { Beat, Training } from '@ironcue/domain/live/protocol';
import { requireTrainer } from '@server/features/access/access.service';
import {
  startFollower,
  type Follower
} from '@server/features/live/follower.utils';
import type { Contents, Hub, News } from '@server/features/live/live.types';
import {
  findWatchable,
  readRoom
} from '@server/features/live/rooms.repository';
import { visitBy, workoutOf } from '@server/features/live/visits.utils';
import type { DeviceSocket } from '@server/features/realtime/realtime.types';
import { isDeepStrictEqual } from 'node:util';

const RECHECK_MS = 30_000;
/** A list needs far fewer readings than a trace. */
const PULSE_GAP_MS = 4200;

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
  const lastPulseMs = new Map<string, number>();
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

  async function refresh(): Promise<void> {
    const before = items();

    follower.listenTo(await read());

    if (!isDeepStrictEqual(before, items())) {
      socket.emit('training', { items: items() });
    }
  }

  /** Checks that one room, in the statement that all sockets share. */
  async function passOn(beat: Beat): Promise<void> {
    const { userId, sessionId, payload, at } = beat;
    const listed = (): boolean =>
      known.get(userId)?.item.sessionId === sessionId;
    const open = Boolean((await hub.glance(visitBy(caller, beat)))?.active);

    if (open !== listed()) {
      await follower.wake();
    }

    const fresh = hub.clock.now().getTime() - Date.parse(at) < STALE_MS;

    if (open && listed() && fresh) {
      socket.emit('pulse', { userId, sessionId, ...payload });
    }
  }

  function hear(news: News): boolean {
    if (news === 'written') {
      return true;
    }

    const nowMs = performance.now();

    if (nowMs - (lastPulseMs.get(news.userId) ?? -Infinity) >= PULSE_GAP_MS) {
      lastPulseMs.set(news.userId, nowMs);
      passOn(news).catch((err: unknown) =>
        hub.logger.warn({ err }, 'reading not passed on')
      );
    }

    return false;
  }

  await requireTrainer(hub, caller.userId);

  const userIds = await read();
  const follower = startFollower(hub, { everyMs: RECHECK_MS, hear, refresh });

  follower.listenTo(userIds);

  return { items, stop: follower.stop };
}
