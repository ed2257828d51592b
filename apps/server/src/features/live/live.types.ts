import type { Cue } from '@ironcue/domain/live/cues';
import type { RoomKey } from '@ironcue/domain/live/events';
import type { Beat, Outline, SetRecord } from '@ironcue/domain/live/protocol';
import type { Context } from '@server/context';
import type { EventEmitter } from 'node:events';

/** Someone at a room's door. */
export interface Visit extends RoomKey {
  viewerId: string;
  signInId: string;
}

/** Enough of a room to tell whether anything in it has changed. */
export interface Glance {
  active: boolean;
  /** The owner's sync counter. */
  revision: number;
  /** Grows with each cue and each answer. */
  cueMark: number;
  restEndMs: number;
  watchedUntilMs: number;
}

/** A room's contents, or those that changed after an earlier glance. */
export interface Contents extends Glance, Outline {
  clientName: string;
  sets: SetRecord[];
  cues: Cue[];
}

/** Says whose rooms to read again. It grants nothing: the database decides who hears. */
export type Signal = { userId: string } | Beat;

/** What a signal can bring: word that the user's records changed, or a reading. */
export type News = 'written' | Beat;

export interface Hub extends Context {
  /** Signals from every server, by user id. */
  signals: EventEmitter<Record<string, [News?]>>;
  signal(signal: Signal): void;
  /** Null for anyone who is not admitted. */
  glance(visit: Visit): Promise<Glance | null>;
}
