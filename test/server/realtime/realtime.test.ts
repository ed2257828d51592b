import { startServer } from '@server/server';
import { apiClient } from '@test/support/api-client';
import { aSet, changeOf } from '@test/support/records';
import { createLifter, it, withSync } from '@test/support/sync';
import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';

function next(socket: Socket, event: string) {
  return new Promise(resolve => socket.once(event, resolve));
}

function open(url: string, token: unknown, transports = ['websocket']) {
  const socket = io(url, {
    transports,
    auth: { token },
    forceNew: true,
    reconnection: false
  });

  onTestFinished(() => void socket.close());

  return socket;
}

async function connect(url: string, token: string) {
  const changed = vi.fn();
  const socket = open(url, token).on('changed', changed);

  await next(socket, 'connect');

  return { socket, changed };
}

/** Another sign-in of the same account, with its socket open. */
async function addDevice(url: string, { email, password }) {
  const { token } = (
    await apiClient(url).post('/auth/login', { email, password })
  ).body;

  return { ...withSync(apiClient(url, token)), ...(await connect(url, token)) };
}

function startSibling({ context }) {
  const { settings, clock, logger, mailer } = context;

  return startServer(settings, { clock, logger, mailer });
}

const tick = () => changeOf('sets', aSet());

it('tells the owner’s other devices of a change, and no one else', async ({
  server,
  lifter
}) => {
  const stranger = await createLifter(server);
  const strangers = await addDevice(server.url, stranger);
  const phone = await connect(server.url, lifter.token);
  const tablet = await addDevice(server.url, lifter);
  const change = tick();

  await Promise.all([next(tablet.socket, 'changed'), lifter.push(change)]);
  expect((await tablet.pull()).changes).toEqual([change]);

  // A replay and a rejection change nothing. Later events show that none came.
  await lifter.push(change, { ...change, id: '' });
  await Promise.all([next(phone.socket, 'changed'), tablet.push(tick())]);
  await Promise.all([next(strangers.socket, 'changed'), stranger.push(tick())]);

  for (const { changed } of [phone, tablet, strangers]) {
    expect(changed).toHaveBeenCalledTimes(1);
  }
});

it('tells both of two devices that write at once', async ({
  server,
  lifter
}) => {
  const devices = [
    await addDevice(server.url, lifter),
    await addDevice(server.url, lifter)
  ];

  await Promise.all(
    devices.flatMap(({ socket, push }) => [
      next(socket, 'changed'),
      push(tick())
    ])
  );

  expect(devices.map(({ changed }) => changed.mock.calls.length)).toEqual([
    1, 1
  ]);
});

it('reaches a device on another server, and closes its socket on sign-out', async ({
  server,
  lifter
}) => {
  const sibling = await startSibling(server);

  onTestFinished(sibling.close);

  const phone = await connect(sibling.url, lifter.token);
  const laptop = await addDevice(sibling.url, lifter);
  const tablet = await addDevice(server.url, lifter);

  await Promise.all([next(phone.socket, 'changed'), tablet.push(tick())]);
  server.context.events.emit('signInsEnded', { signInIds: [] });
  await Promise.all([
    next(phone.socket, 'disconnect'),
    lifter.post('/auth/logout')
  ]);

  expect([laptop.socket.connected, tablet.socket.connected]).toEqual([
    true,
    true
  ]);
});

it('hears other servers again, and still shuts down, after its listening connection is cut', async ({
  server,
  lifter
}) => {
  const sibling = await startSibling(server);
  const tablet = await addDevice(sibling.url, lifter);
  const cut = await server.context.db.$client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'LISTEN%'`
  );

  expect(cut.rowCount).toBe(2);
  await vi.waitFor(
    async () => {
      await lifter.push(tick());
      expect(tablet.changed).toHaveBeenCalled();
    },
    { timeout: 30_000, interval: 250 }
  );
  await sibling.close();
});

it('drops its sockets when it shuts down, in a way that makes them reconnect', async ({
  server,
  lifter
}) => {
  const sibling = await startSibling(server);
  const { socket } = await connect(sibling.url, lifter.token);
  const [reason] = await Promise.all([
    next(socket, 'disconnect'),
    sibling.close()
  ]);

  expect(reason).toBe('transport close');
});

it('shuts down straight after starting', async ({ server }) => {
  await expect((await startSibling(server)).close()).resolves.toBeUndefined();
});

it.for([undefined, 'wrong', { not: 'text' }])(
  'turns away the token %o',
  async (token, { server }) => {
    expect(await next(open(server.url, token), 'connect_error')).toMatchObject({
      data: { error: { code: 'unauthorized' } }
    });
  }
);

it('turns away HTTP polling', async ({ server, lifter }) => {
  expect(
    await next(open(server.url, lifter.token, ['polling']), 'connect_error')
  ).toMatchObject({ description: 400 });
});

it('closes a socket that sends more than 256 KB', async ({
  server,
  lifter
}) => {
  const { socket } = await connect(server.url, lifter.token);

  socket.emit('noise', 'x'.repeat(256 * 1024));

  expect(await next(socket, 'disconnect')).toBe('transport close');
});
