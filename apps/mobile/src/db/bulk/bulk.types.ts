import type { KeyValueStore } from '@/services/storage/storage';
import type { Resource } from '@ironcue/domain/sync/resources';

export interface Arrival {
  resource: Resource;
  id: string;
  /** A time in the past, and the same whenever and wherever this record is offered. */
  updatedAt: string;
  data: object;
}

export type Counts = Partial<Record<Resource, number>>;

export interface Survey {
  fresh: Counts;
  /** Workouts that the user deleted by hand, which stay deleted. */
  deletedWorkouts: number;
}

export interface Undone {
  removed: Counts;
  /** Edited since, or in use. */
  kept: Counts;
}

export interface Progress {
  /** 0 to 1. */
  onProgress?(share: number): void;
}

export interface UndoOptions extends Progress {
  /** Asked once whatever could use the resource's records has been removed. */
  inUse(resource: Resource): Promise<ReadonlySet<string>>;
}

/** Many records from outside, in batches that let the screen and a tick through. */
export interface Bulk {
  /** What `add` would do. Stores nothing. */
  survey(arrivals: Arrival[]): Promise<Survey>;
  /**
   * Adds what the store lacks or an undo removed, and leaves all else alone.
   * If it is cut short, whole workouts remain and a second call adds the rest.
   * With a `receipt`, which several calls may share, it can be undone.
   */
  add(
    arrivals: Arrival[],
    options?: Progress & { receipt?: string }
  ): Promise<Counts>;
  /**
   * Merges in another account's store, which it only reads. Stamps and deletes
   * come too, so the copies on several devices settle as they would by sync.
   */
  adopt(storage: KeyValueStore, ownerId: string): Promise<void>;
  undo(receipt: string, options: UndoOptions): Promise<Undone>;
  /** Whether another device's undo of the same workouts has removed them. */
  isUndone(receipt: string): Promise<boolean>;
}
