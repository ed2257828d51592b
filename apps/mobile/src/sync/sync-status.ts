import type { Replica } from '@/db/replica';
import type { SyncEngine, SyncState } from '@/sync/sync.types';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';

export interface SyncStatus extends Pick<SyncEngine, 'state' | 'subscribe'> {
  /** Also recounts the outbox. Listeners hear only of a real change. */
  update(change?: Partial<SyncState>): void;
}

export function createSyncStatus({
  outbox,
  positionAtOpen
}: Replica): SyncStatus {
  const { getState, setState, subscribe } = createStore<SyncState>(() => ({
    phase: 'syncing',
    unsent: outbox.unsent(),
    setAside: [],
    lastSyncedAt: positionAtOpen.lastSyncedAt ?? null,
    unreadable: 0
  }));

  return {
    state: getState,
    subscribe,
    update(change) {
      const setAside = outbox
        .setAside()
        .flatMap(({ entry: { resource, id, data, unsent } }) =>
          unsent?.error ? [{ resource, id, data, error: unsent.error }] : []
        );

      setState(
        state =>
          replaceEqualDeep(state, {
            ...state,
            ...change,
            unsent: outbox.unsent(),
            setAside
          }),
        true
      );
    }
  };
}
