import { openStore } from '@/db/open-store';
import { afterPaint } from '@/lib/after-paint';
import type { Account } from '@/providers/account-context';
import { refreshQueriesOnNews, worthRetrying } from '@/providers/server-query';
import { refreshQueriesOnWrite } from '@/providers/store-query';
import { ApiError, type Api } from '@/services/api/api';
import type { Services } from '@/services/services';
import type { Claim } from '@/services/storage/storage';
import { startSync } from '@/sync/sync-engine';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import {
  focusManager,
  onlineManager,
  QueryClient
} from '@tanstack/react-query';
import { AppState } from 'react-native';

export interface OpenAccount extends Account {
  /** The account's own, so that nothing cached outlives its sign-in. */
  queryClient: QueryClient;
  close(): Promise<void>;
}

function withToken(api: Api, token: string, onUnauthorized: () => void): Api {
  return {
    request: request =>
      api.request({ ...request, token }).catch((error: unknown) => {
        if (error instanceof ApiError && error.status === 401) {
          onUnauthorized();
        }

        throw error;
      })
  };
}

/**
 * Opens the user's store and starts syncing it. Null while another browser tab
 * has it. Call it only through account-turns.ts, which lets one be open at a time.
 */
export async function openAccount(
  { api, clock, network, realtime, storage }: Services,
  { token, user }: SignedIn,
  { onUnauthorized, ...claim }: Claim & { onUnauthorized(): void }
): Promise<OpenAccount | null> {
  const values = await storage.openAccount(user.id, claim);

  if (!values) {
    return null;
  }

  const store = await openStore({ storage: values, userId: user.id, clock });
  const connection = realtime.connect(token);
  const sync = startSync({
    store,
    api,
    token,
    network,
    connection,
    clock,
    pushWhenFree: afterPaint,
    onUnauthorized
  });
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: worthRetrying } }
  });
  const stopRefreshing = refreshQueriesOnWrite(store, queryClient);
  const stopWatchingNetwork = network.subscribe(online =>
    onlineManager.setOnline(online)
  );
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');

    if (state === 'active') {
      void sync.syncNow();
    }
  });

  refreshQueriesOnNews(connection, queryClient);
  connection.on('disconnect', reason => {
    // The server hangs up on a sign-in that has ended; a request confirms it.
    if (reason === 'io server disconnect') {
      void sync.syncNow();
    }
  });

  return {
    api: withToken(api, token, onUnauthorized),
    connection,
    store,
    sync,
    queryClient,
    async close() {
      appState.remove();
      stopWatchingNetwork();
      stopRefreshing();
      connection.close();
      queryClient.clear();
      await sync.stop();
      await store.close();
    }
  };
}
