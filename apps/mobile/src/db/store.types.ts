import type { Bulk } from '@/db/bulk/bulk.types';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import type { Comment } from '@ironcue/domain/coaching/comment';
import type { Notification } from '@ironcue/domain/coaching/notification';
import type { HeartRateChunk, Sample } from '@ironcue/domain/heart-rate/chunk';
import type { HealthNote } from '@ironcue/domain/health/writing';
import type { BodyStatData } from '@ironcue/domain/records/body-stat';
import type { Exercise, ExerciseData } from '@ironcue/domain/records/exercise';
import type { ProgrammeData } from '@ironcue/domain/records/programme';
import type { TemplateData } from '@ironcue/domain/records/template';
import type { Bests } from '@ironcue/domain/training/bests';
import type { Performance } from '@ironcue/domain/training/performance';
import type { Standing } from '@ironcue/domain/training/standing';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';
import type { z } from 'zod';

// A write resolves once it is on disk, marked as not yet sent. It rejects with
// a ZodError or a Refusal for bad data, and with StorageFailure if the device
// could not keep it; either way nothing has changed. Results are read-only.

export interface Collection<Data> {
  list(): Promise<(Data & { id: string })[]>;
  get(id: string): Promise<(Data & { id: string }) | null>;
  put(id: string, data: Data): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Workouts {
  get(id: string): Promise<Workout | null>;
  /** Of every workout held, deleted ones too, in no order. */
  ids(): Promise<string[]>;
  /** Of several active sessions, the one that started last. */
  active(): Promise<Workout | null>;
  /** Stores a new workout, or brings a removed one back. */
  create(workout: Workout): Promise<void>;
  /**
   * Runs `edit` on the latest state, one edit at a time, and stamps only the
   * records that it changed. A set that it leaves out is deleted.
   *
   * `proposedAt` is for a change that another device may have made already and
   * built on. It gets the earliest stamps it can, so that it undoes no tick.
   */
  update(
    id: string,
    edit: (workout: Workout) => Workout,
    proposedAt?: string
  ): Promise<Workout>;
  remove(id: string): Promise<void>;
}

/** Reads include the chunk that this device is still recording. */
export interface HeartRate {
  /** In order, at most one a second. */
  samples(sessionId: string): Promise<Sample[]>;
  chunks(sessionId: string): Promise<HeartRateChunk[]>;
  /** Of any number of sessions. A chunk that is stored already changes nothing. */
  put(chunks: HeartRateChunk[]): Promise<void>;
}

/** The workouts that the health store has yet to hear of. */
export interface HealthQueue {
  pending(): Promise<HealthNote[]>;
  /** Keeps the note if its workout changed again meanwhile. */
  settle(note: HealthNote): Promise<void>;
}

export type { Standing };

/** Indexes over finished workouts. No read here opens the whole history. */
export interface History {
  /** Each YYYY-MM that has a workout, oldest first. */
  months(): Promise<string[]>;
  /** Oldest first. */
  month(month: string): Promise<WorkoutSummary[]>;
  /** Oldest first. */
  performances(exerciseId: string): Promise<Performance[]>;
  /** The records of its exercise that stood before it. */
  bestsBefore(performance: Performance): Promise<Bests>;
  standing(exerciseId: string): Promise<Standing | undefined>;
  /** Of every exercise that was done, in order of id. */
  standings(): Promise<ReadonlyMap<string, Standing>>;
}

/** Statuses already follow the sessions finished or deleted on this device. */
export interface Assignments {
  /** By due date, both ends included. With no `to`, all that lie ahead. */
  between(from: string, to?: string): Promise<Assignment[]>;
  get(id: string): Promise<Assignment | null>;
  /** Whether there is one, however old. */
  any(): Promise<boolean>;
}

export interface Notifications {
  /** Newest first. */
  latest(limit: number): Promise<Notification[]>;
  latestUnread(limit: number): Promise<Notification[]>;
  unread(): Promise<number>;
}

/** A value of this account that stays on this device, such as a rest timer. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
}

export interface LocalValues {
  get<Value>(slot: LocalValue<Value>): Promise<Value>;
  set<Value>(slot: LocalValue<Value>, value: Value): Promise<void>;
}

/** What a write touched. `active` covers any change to the active workout. */
export type Topic =
  | 'exercises'
  | 'templates'
  | 'programmes'
  | 'body-stats'
  | 'assignments'
  | 'comments'
  | 'notifications'
  | 'active'
  | 'history'
  | 'outbox'
  | 'recovered'
  | `workout:${string}`
  | `heart-rate:${string}`
  | `local:${string}`;

export interface LocalStore {
  exercises: Collection<ExerciseData>;
  templates: Collection<TemplateData>;
  programmes: Collection<ProgrammeData>;
  bodyStats: Collection<BodyStatData>;
  workouts: Workouts;
  bulk: Bulk;
  healthQueue: HealthQueue;
  heartRate: HeartRate;
  history: History;
  assignments: Assignments;
  /** On the user's own sessions, oldest first. */
  comments: { of(sessionId: string): Promise<Comment[]> };
  notifications: Notifications;
  local: LocalValues;
  /** The user's own exercises, archived too; the same array until one changes. */
  customExercises(): Exercise[];
  /** Hears of the user's writes and of pulled ones. */
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): () => void;
}

/** A read that a repository declares and `useStoreQuery` keeps current. */
export interface StoreQuery<Result> {
  key: unknown[];
  topics: Topic[];
  read(store: LocalStore): Promise<Result>;
}
