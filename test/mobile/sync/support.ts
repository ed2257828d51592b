import { startDevice } from '@test/support/device';
import { startTestServer } from '@test/support/server';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

/** One server for the file. Each call of the result signs up a new lifter. */
export function withServer() {
  let server: Awaited<ReturnType<typeof startTestServer>>;

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  return async function signUp() {
    const account = await server.createAccount();

    /** Offline, apart from `syncOnce`, so that a test sets the order of events. */
    async function newDevice(options = {}, signedIn = account) {
      const device = await startDevice(server.url, signedIn, {
        online: false,
        ...options
      });

      onTestFinished(device.close);

      return device;
    }

    return {
      server,
      account,
      newDevice,
      phone: await newDevice(),
      tablet: await newDevice()
    };
  };
}

export async function syncInTurn(...devices) {
  for (const device of devices) {
    await device.syncOnce();
  }
}

export function pushesOf({ requests }) {
  return requests
    .filter(({ path }) => path === '/sync/push')
    .map(({ body }) => body.changes);
}
