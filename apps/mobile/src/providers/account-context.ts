import type { LocalStore } from '@/db/store.types';
import type { Api } from '@/services/api/api';
import type { RealtimeConnection } from '@/services/realtime/realtime';
import type { SyncEngine, SyncState } from '@/sync/sync.types';
import type { User } from '@ironcue/domain/accounts/user';
import type { Units } from '@ironcue/domain/units';
import { createContext, use, useSyncExternalStore } from 'react';

/** What is open while someone is signed in. */
export interface Account {
  /** Sends the user's token, and returns to Sign-in on a 401. */
  api: Api;
  connection: RealtimeConnection;
  store: LocalStore;
  sync: SyncEngine;
}

export const AccountContext = createContext<Account | null>(null);
export const UserContext = createContext<User | null>(null);

export function useAccount(): Account {
  return use(AccountContext)!;
}

export function useStore(): LocalStore {
  return useAccount().store;
}

export function useUser(): User {
  return use(UserContext)!;
}

export function useUnits(): Units {
  return useUser().units;
}

/** Renders again only when the selected part changes. */
export function useSyncState<Part>(select: (state: SyncState) => Part): Part {
  const { sync } = useAccount();

  return useSyncExternalStore(
    listener => sync.subscribe(listener),
    () => select(sync.state())
  );
}
