import { openStore } from '@/db/open-store';
import { Unreachable, type Api, type ApiRequest } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { startSync } from '@/sync/sync-engine';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeNetwork } from '@test/fakes/network';
import { createFakeRealtime } from '@test/fakes/realtime';
import { createFakeStorage } from '@test/fakes/storage';

type Interceptor = (
  request: ApiRequest<unknown>,
  send: Api['request']
) => Promise<unknown>;

const passOn: Interceptor = (request, send) => send(request);

/** A real store and sync engine, signed in to a server from `startTestServer()`. */
export async function startDevice(
  url: string,
  { token, user }: { token: string; user: { id: string } },
  {
    online = true,
    storage = createFakeStorage(),
    clock = createFakeClock(),
    realtime = createFakeRealtime()
  } = {}
) {
  const http = createHttpApi(url);
  const network = createFakeNetwork(online);
  const connection = realtime.connect(token);
  const requests: ApiRequest<unknown>[] = [];
  let interceptor = passOn;
  let signOuts = 0;

  const api = {
    async request(request: ApiRequest<unknown>) {
      if (!network.isOnline()) {
        throw new Unreachable('Offline.');
      }

      requests.push(request);

      return interceptor(request, http.request);
    }
  } as Api;
  const store = await openStore({
    storage: (await storage.openAccount(user.id))!,
    userId: user.id,
    clock
  });
  const sync = startSync({
    store,
    api,
    token,
    network,
    connection,
    clock,
    onUnauthorized: () => signOuts++
  });

  return {
    store,
    sync,
    storage,
    clock,
    network,
    realtime,
    requests,
    signOuts: () => signOuts,
    /** Stands between the engine and the server; with no argument, steps away. */
    intercept(next = passOn) {
      interceptor = next;
    },
    /** Goes online for one full attempt. */
    async syncOnce() {
      network.setOnline(true);
      await sync.syncNow();
      network.setOnline(false);
    },
    async close() {
      await sync.stop();
      connection.close();
      await store.close();
    }
  };
}
