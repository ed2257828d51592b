import type { Replica } from '@/db/replica';
import type { SyncEngine, SyncState } from '@/sync/sync.types';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';

export interface SyncStatus extends Pick<SyncEngine, 'state' | 'subscribe'> {
  /** Also recounts the outbox. Listeners hear only of a real change. */
  update(change?: Partial<SyncState>): void;
  /** Reads what the store holds, the outbox of earlier runs included. */
  reload(): Promise<void>;
}

export function createSyncStatus(replica: Replica): SyncStatus {
  const { outbox, positionAtOpen } = replica;
  const { getState, setState, subscribe } = createStore<SyncState>(() => ({
    phase: 'syncing',
    unsent: outbox.unsent(),
    setAside: [],
    lastSyncedAt: positionAtOpen.lastSyncedAt ?? null,
    unreadable: 0
  }));

  function update(change?: Partial<SyncState>): void {
    const unsent = outbox.unsent();
    const setAside = outbox
      .setAside()
      .flatMap(({ entry: { resource, id, data, unsent: mark } }) =>
        mark?.error ? [{ resource, id, data, error: mark.error }] : []
      );

    setState(
      state =>
        replaceEqualDeep(state, { ...state, ...change, unsent, setAside }),
      true
    );
  }

  return {
    state: getState,
    subscribe,
    update,
    async reload() {
      await outbox.load();
      update({
        lastSyncedAt: (await replica.position()).lastSyncedAt ?? null,
        unreadable: await replica.countUnreadable()
      });
    }
  };
}
