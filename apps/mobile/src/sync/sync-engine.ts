import type { AccountStore } from '@/db/open-store';
import { leaveForLater } from '@/db/values';
import {
  ApiError,
  Unreachable,
  type Api,
  type ApiRequest
} from '@/services/api/api';
import type { Network } from '@/services/network/network';
import type { RealtimeConnection } from '@/services/realtime/realtime';
import { StorageFailure } from '@/services/storage/storage-failure';
import { backoffMs } from '@/sync/backoff';
import { createSyncStatus } from '@/sync/sync-status';
import { createSyncWork } from '@/sync/sync-work';
import type { SyncEngine } from '@/sync/sync.types';
import type { Clock } from '@ironcue/domain/clock';

/** For networks that block WebSockets, where no `changed` arrives. */
const POLL_MS = 120_000;

const EXPECTED_FAILURES = [ApiError, Unreachable, StorageFailure];

interface Options {
  store: AccountStore;
  api: Api;
  token: string;
  network: Network;
  connection: RealtimeConnection;
  clock: Clock;
  /** Starts the push that follows a write, which may wait for the screen. */
  pushWhenFree?(push: () => void): void;
  /** The engine has stopped. Every unsent change is still in the store. */
  onUnauthorized(): void;
}

export function startSync({
  store,
  api,
  token,
  network,
  connection,
  clock,
  pushWhenFree = push => push(),
  onUnauthorized
}: Options): SyncEngine {
  const { replica } = store;
  const status = createSyncStatus(replica);
  const work = createSyncWork(replica, exchange, clock);
  let online = true;
  let stopped = false;
  let failures = 0;
  let waiting: 'backoff' | 'retry-after' | undefined;
  let newsDuringAttempt = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let abandonRequest: ((reason: Error) => void) | undefined;

  async function exchange<Reply extends { serverTime: string }>(
    request: ApiRequest<Reply>
  ): Promise<Reply> {
    const askedAt = clock.now();
    const reply = await new Promise<Reply>((resolve, reject) => {
      abandonRequest = reject;

      if (stopped) {
        throw new Unreachable('Sync has stopped.');
      }

      api.request({ ...request, token }).then(resolve, reject);
    });

    await replica
      .learnServerTime(reply.serverTime, askedAt)
      .catch(leaveForLater);

    return reply;
  }

  function schedule(task: () => void, delayMs: number): void {
    timer = stopped ? undefined : setTimeout(task, delayMs);
  }

  function onFailure(error: unknown): void {
    const refusal = error instanceof ApiError ? error : undefined;
    const retryAfterMs = (refusal?.retryAfterSeconds ?? 0) * 1000;

    if (refusal?.status === 401 && !stopped) {
      halt();
      onUnauthorized();
    } else if (!EXPECTED_FAILURES.some(kind => error instanceof kind)) {
      console.error(error);
    }

    failures = newsDuringAttempt ? 1 : failures + 1;
    waiting = retryAfterMs > 0 ? 'retry-after' : 'backoff';
    schedule(() => void run(online), retryAfterMs + backoffMs(failures));
  }

  async function attempt(mayConnect: boolean): Promise<void> {
    try {
      await status.reload();

      while (!stopped && (mayConnect || online) && work.pending()) {
        status.update({ phase: 'syncing' });
        await work.step();
        failures = 0;
        await status.reload();
      }

      schedule(() => onNews(online), POLL_MS);
    } catch (error) {
      onFailure(error);
    }

    running = undefined;
    showRest();
  }

  function showRest(): void {
    const whileOnline = waiting ? 'retrying' : 'idle';

    status.update({ phase: online ? whileOnline : 'offline' });
  }

  function run(mayConnect: boolean): Promise<void> {
    if (!running && !stopped) {
      clearTimeout(timer);
      waiting = undefined;
      newsDuringAttempt = false;
      running = attempt(mayConnect);
    }

    return running ?? Promise.resolve();
  }

  /** A sign that the server is back or has something, which ends a backoff. */
  function onNews(mayConnect: boolean): void {
    work.wantPull();
    newsDuringAttempt = true;

    if (waiting === 'retry-after') {
      showRest();
    } else {
      void run(mayConnect);
    }
  }

  function pushWritten(): void {
    if (online && !waiting) {
      void run(true);
    }
  }

  const subscriptions = [
    store.subscribe(topics => {
      if (topics.has('recovered')) {
        onNews(online);
      } else if (topics.has('outbox')) {
        status.update();

        if (!running) {
          pushWhenFree(pushWritten);
        }
      }
    }),
    // A socket that speaks proves a connection, whatever the platform says.
    connection.on('connect', () => onNews(true)),
    connection.on('changed', () => onNews(true)),
    network.subscribe(isOnline => {
      online = isOnline;
      onNews(online);

      if (!online) {
        abandonRequest?.(new Unreachable('The device went offline.'));
        showRest();
      }
    })
  ];

  function halt(): void {
    stopped = true;
    clearTimeout(timer);
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    abandonRequest?.(new Unreachable('Sync has stopped.'));
  }

  async function syncNow(): Promise<void> {
    await running;
    work.wantPull();
    await run(true);
  }

  return {
    state: status.state,
    subscribe: status.subscribe,
    syncNow,
    async retrySetAside() {
      await replica.requeueSetAside();
      await syncNow();
    },
    async stop() {
      halt();
      await running;
    }
  };
}
