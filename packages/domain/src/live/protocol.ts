import type { ApiErrorBody } from '@ironcue/domain/api';
import type { Cue, CueStatus } from '@ironcue/domain/live/cues';
import type {
  Answer,
  EventOf,
  LiveEvent,
  RestReport,
  RoomKey
} from '@ironcue/domain/live/events';
import type { Place } from '@ironcue/domain/live/place';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Session } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';

export type Stamped<Fields> = Fields & { updatedAt: string };
export type SetRecord = Stamped<SetEntry | { id: string; deleted: true }>;
export type Beat = Required<EventOf<'hr'>>;

interface SetEvent extends RoomKey {
  id: string;
  type: 'set';
  payload: SetRecord;
  at: string;
}

export interface Presence {
  watched: boolean;
  restMsLeft: number;
  serverTime: string;
}

export interface Outline {
  session: Stamped<Session>;
  /** The owner's custom exercises that the session uses. */
  exercises: Exercise[];
}

/** The session so far. */
export interface Snapshot extends Outline, Presence {
  clientName: string;
  sets: Stamped<SetEntry>[];
  events: (Cue & { status: CueStatus })[];
}

/** A client who is in a workout that their trainer may watch. */
export interface Training extends RoomKey {
  place:
    | (Pick<Place, 'warmup' | 'number' | 'of'> & {
        exercise: string | null;
        done: boolean;
      })
    | null;
}

/** What the server sends. */
export interface DeviceEvents {
  /** Time to pull. */
  changed(): void;
  live(event: SetEvent | Beat | Cue): void;
  answer(answer: RoomKey & Answer): void;
  session(outline: RoomKey & Outline): void;
  presence(presence: RoomKey & Presence): void;
  /** Nothing more will come: the workout has `ended`, or may no longer be watched. */
  closed(room: RoomKey & { ended: boolean }): void;
  training(list: { items: Training[] }): void;
  /** The heart rate of a client in that list. */
  pulse(reading: RoomKey & { bpm: number }): void;
}

/** What a device sends, and the reply to it. */
export interface Requests {
  join: [RoomKey, Snapshot];
  leave: [RoomKey, object];
  live: [LiveEvent, { event: Beat | Cue }];
  answer: [Answer, { accepted: boolean }];
  rest: [RestReport, object];
  training: [object, { items: Training[] }];
}

export type Acknowledgement<Reply> =
  ({ ok: true } & Reply) | { ok?: undefined; error: ApiErrorBody };
