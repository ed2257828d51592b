import { Unreachable } from '@/services/api/api';
import type { RealtimeConnection } from '@/services/realtime/realtime';
import { startStandingRequest } from '@/services/realtime/standing-request';
import type { Clock } from '@ironcue/domain/clock';
import { withAnswer } from '@ironcue/domain/live/cues';
import { isSameRoom, type RoomKey } from '@ironcue/domain/live/events';
import {
  roomFrom,
  withEvent,
  withOutline,
  withPresence,
  type Room
} from '@ironcue/domain/live/room';
import { Refusal } from '@ironcue/domain/problems';

export interface RoomState {
  /** `shut` is a room that is missing or not shared, and may yet open. */
  phase: 'joining' | 'live' | 'offline' | 'failed' | 'shut' | 'ended';
  room?: Room;
}

export interface RoomVisit {
  state(): RoomState;
  /** Tries a room that is not open again now. Another device can bring even a discarded workout back. */
  knock(): void;
  leave(): void;
}

/** Stays in a room across reconnections. */
export function visitRoom(
  connection: RealtimeConnection,
  clock: Clock,
  key: RoomKey,
  onChange: (state: RoomState) => void
): RoomVisit {
  let state: RoomState = { phase: 'joining' };
  // An event can be heard before the promise of its snapshot has settled.
  let early: (() => void)[] | undefined;

  function show(next: RoomState): void {
    state = next;
    onChange(next);
  }

  function showUnlessEnded(next: RoomState): void {
    if (state.phase !== 'ended') {
      show(next);
    }
  }

  function here<Event extends RoomKey>(
    apply: (event: Event, room: Room) => RoomState
  ) {
    return function hear(event: Event): void {
      if (!isSameRoom(event, key)) {
        return;
      }

      if (early) {
        early.push(() => hear(event));
      } else if (state.phase === 'live' && state.room) {
        show(apply(event, state.room));
      }
    };
  }

  function change<Event extends RoomKey>(
    apply: (room: Room, event: Event, now: Date) => Room
  ) {
    return here<Event>((event, room) => ({
      phase: 'live',
      room: apply(room, event, clock.now())
    }));
  }

  const join = startStandingRequest(connection, {
    send() {
      early = [];

      return connection.request('join', key);
    },
    onReply(snapshot) {
      const heard = early;

      early = undefined;
      show({
        phase: 'live',
        room: roomFrom(snapshot, clock.now(), state.room)
      });
      heard?.forEach(replay => replay());
    },
    onFailure(error) {
      early = undefined;
      showUnlessEnded(
        error instanceof Refusal && error.problem === 'not_found'
          ? { phase: 'shut' }
          : {
              ...state,
              phase: error instanceof Unreachable ? 'offline' : 'failed'
            }
      );
    }
  });

  const listeners = [
    connection.on('live', change(withEvent)),
    connection.on(
      'session',
      change((room, outline) => withOutline(room, outline))
    ),
    connection.on(
      'presence',
      change((room, presence, now) => withPresence(room, presence, now))
    ),
    connection.on(
      'answer',
      change((room, answer) => ({
        ...room,
        cues: withAnswer(room.cues, answer)
      }))
    ),
    connection.on(
      'closed',
      here(({ ended }, room) => {
        if (ended) {
          return { phase: 'ended', room };
        }

        join.sendLater();

        return { phase: 'shut' };
      })
    ),
    connection.on('disconnect', () =>
      showUnlessEnded({ ...state, phase: 'offline' })
    )
  ];

  return {
    state: () => state,
    knock() {
      if (!early && ['shut', 'failed', 'ended'].includes(state.phase)) {
        join.sendNow();
      }
    },
    leave() {
      join.stop();
      listeners.forEach(remove => remove());
      // A socket that cannot say so has lost its seat anyway.
      connection.request('leave', key).catch(() => undefined);
    }
  };
}
