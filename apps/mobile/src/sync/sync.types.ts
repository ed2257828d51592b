import type { ApiErrorBody } from '@ironcue/domain/api';
import type { Resource } from '@ironcue/domain/sync/resources';

/** A change that the server refused. It stays on the device. */
export interface SetAside {
  resource: Resource;
  id: string;
  data: unknown;
  error: ApiErrorBody;
}

export interface SyncState {
  phase: 'idle' | 'syncing' | 'offline' | 'retrying';
  /** Changes that the server does not have yet, apart from those set aside. */
  unsent: number;
  setAside: SetAside[];
  /** Null until this device has pulled everything once. */
  lastSyncedAt: string | null;
  /** Stored values found damaged. Any change in them that was unsent is missing. */
  unreadable: number;
}

export interface SyncEngine {
  /** The same object until something in it changes. */
  state(): SyncState;
  subscribe(listener: () => void): () => void;
  /** Skips any backoff. Resolves when the attempt is over, whatever came of it. */
  syncNow(): Promise<void>;
  retrySetAside(): Promise<void>;
  /** Once this resolves the engine writes nothing more to the store. */
  stop(): Promise<void>;
}
