import { holdAccount } from '@/features/auth/account-turns';
import { saveSignIn } from '@/features/auth/saved-sign-in.repository';
import {
  followNotifications,
  keepNotificationsOf
} from '@/features/inbox/notifications.service';
import { sendReadMarks } from '@/features/inbox/read-marks.service';
import { Unreachable } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { createFakeAlarms } from '@test/fakes/alarms';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeNetwork } from '@test/fakes/network';
import { createFakePush } from '@test/fakes/push';
import { createFakeRealtime } from '@test/fakes/realtime';
import { createFakeStorage } from '@test/fakes/storage';
import { createFakeTokens } from '@test/fakes/tokens';
import { link } from '@test/support/coaching';
import { startTestServer } from '@test/support/server';
import { setImmediate } from 'node:timers/promises';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

/** A signed-in phone whose app is closed. */
export async function phoneOf(url: string, { token, user }) {
  const http = createHttpApi(url);
  const network = createFakeNetwork();
  const services = {
    alarms: createFakeAlarms(),
    api: {
      request: request =>
        network.isOnline()
          ? http.request(request)
          : Promise.reject(new Unreachable('Offline.'))
    },
    clock: createFakeClock(),
    network,
    push: createFakePush(),
    realtime: createFakeRealtime(),
    storage: createFakeStorage(),
    tokens: createFakeTokens()
  };

  await saveSignIn(services, { token, user });

  async function launch() {
    const account = await holdAccount(
      services,
      { token, user },
      { takeOver: false, onLost() {}, onUnauthorized() {} }
    );
    const stops = [
      followNotifications(services, account, user).stop,
      sendReadMarks(account)
    ];

    /** Syncs, then waits for the turns that this queued, by queueing behind them. */
    async function settle() {
      await account.sync.syncNow();
      await setImmediate();
      await keepNotificationsOf(createFakePush(), null);
    }

    async function quit() {
      stops.forEach(stop => stop());
      await account.close();
    }

    onTestFinished(quit);
    await settle();

    return { ...account, settle, quit };
  }

  return { ...services, launch };
}

/** One server for the file. Each call of the result links a new trainer and client. */
export function withPairs() {
  let server;

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  return async function linkedPair(trainerProfile = {}) {
    const client = await server.createAccount({ displayName: 'Maya' });
    const trainer = await server.createAccount({
      role: 'trainer',
      displayName: 'Dana',
      ...trainerProfile
    });

    client.user = await link(trainer, client);

    const [joined] = (await trainer.get('/notifications')).body.items;

    await trainer.post('/notifications/read', { ids: [joined.id] });

    return {
      server,
      client,
      trainer,
      clientPhone: await phoneOf(server.url, client),
      trainerPhone: await phoneOf(server.url, trainer)
    };
  };
}
