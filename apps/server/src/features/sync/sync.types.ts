import type { Version } from '@ironcue/domain/sync/resources';
import type { Executor } from '@server/db/prepared';

interface StoredVersion<Data> extends Version<Data> {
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
  parentOf?(data: Data): string;
}
