import type { ExerciseData } from '@ironcue/domain/records/exercise';
import type { Version } from '@ironcue/domain/sync/resources';
import type {
  ServerRecord,
  ServerResource
} from '@ironcue/domain/sync/server-resources';
import type { Transaction } from '@server/db/client';
import type { Executor } from '@server/db/prepared';

export interface StoredVersion<Data> extends Version<Data> {
  /** What a deleted record belonged to. */
  parentId?: string | null;
}

export interface Write<Data> extends Version<Data> {
  id: string;
}

export type Versions<Data> = Map<string, StoredVersion<Data>>;

/** One user's writes to one resource, with what is stored under their ids. */
export interface Batch<Data> {
  db: Executor;
  userId: string;
  stored: Versions<Data>;
}

/** The workouts that a batch may have changed for an assignment, a trainer or the feed. */
export interface Touched {
  sessionIds?: string[];
  /** Every workout with one of these. */
  exerciseIds?: string[];
  /** The earliest start that the sessions had before. */
  since?: string;
  /** Whether any names an assignment, which matters even with no trainer. */
  assigned?: boolean;
  /** Whether any belongs in the feed, where it may be the user's first item. */
  posted?: boolean;
}

/** Throws a refusal to reject one write, which would turn `before` into `after`. */
type Guard<Data> = (
  write: Write<Data>,
  before: StoredVersion<Data> | undefined,
  after: Version<Data>
) => void;

/**
 * What is particular to a resource, in the order run. Hooks only read: a batch
 * that another writer overtakes is worked out again.
 */
export interface WriteHooks<Data> {
  /** Fills in what a request may leave out, before the schema sees it. */
  complete?(
    batch: Batch<Data>,
    writes: Write<object>[]
  ): Promise<Write<object>[]>;
  guard?(batch: Batch<Data>, writes: Write<Data>[]): Promise<Guard<Data>>;
  /** Amends the records about to be saved, or adds others to them. */
  settle?(batch: Batch<Data>, changed: Versions<Data>): Promise<void>;
  touched?(batch: Batch<Data>, changed: Versions<Data>): Touched;
  parentOf?(data: Data): string;
}

type ServerWritten = { [Name in ServerResource]: ServerRecord<Name> } & {
  exercises: ExerciseData & { id: string };
};

/** The server's own writes. They are saved together at the end, so reads don't see them. */
export interface ServerWrite {
  tx: Transaction;
  now: Date;
  put<Name extends keyof ServerWritten>(
    resource: Name,
    userId: string,
    record: ServerWritten[Name]
  ): void;
  remove(resource: ServerResource, userId: string, id: string): void;
  /** Has a user's devices told after the commit, as `put` and `remove` do. */
  tell(userId: string): void;
}
