import type { Account } from '@test/simulation/accounts';
import { Device } from '@test/simulation/device';
import { nameOf, type Version, type Write } from '@test/simulation/ledger';
import { drain } from '@test/simulation/network';
import { judge } from '@test/simulation/oracle';
import { describeBest } from '@test/simulation/recount';
import {
  expectedView,
  liveIn,
  SERVER_WRITTEN,
  viewOf
} from '@test/simulation/views';
import { send, type World } from '@test/simulation/world';
import assert, { AssertionError } from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

type Records = Map<string, Version>;

/** Unlike `assert`, it gives both the claim and the difference. */
function same(actual: unknown, expected: unknown, problem: string) {
  if (!isDeepStrictEqual(actual, expected)) {
    const operator = 'deepStrictEqual';
    const { message } = new AssertionError({ actual, expected, operator });

    throw new Error(`${problem}\n${message}`);
  }
}

async function readServer(world: World, { token }: Account): Promise<Records> {
  const request = { method: 'GET', path: '/sync/pull', token } as const;
  const { changes, hasMore } = await send(world, 0, request);

  assert(!hasMore, 'The account outgrew one page.');

  return new Map(changes.map(change => [nameOf(change), change]));
}

function checkWrites(
  world: World,
  { ledger }: Account,
  devices: Device[],
  records: Records
) {
  const writes = ledger.writes();
  const started = [...writes.values()].filter(all =>
    all.some(({ data }) => data?.state === 'active')
  );
  const stored = [...records.values()].filter(
    ({ resource }) => !SERVER_WRITTEN.includes(resource)
  );

  // After a retry, only the one edit that deserves it may still be refused.
  const isSetAside = (write: Write) =>
    devices
      .find(({ name }) => name === write.author)
      ?.app.sync.state()
      .setAside.some(
        ({ data, error }) =>
          error.code === 'built_in_exercise' &&
          isDeepStrictEqual(data, write.data)
      );

  for (const name of new Set([...writes.keys(), ...stored.map(nameOf)])) {
    judge({
      stored: records.get(name),
      writes: writes.get(name) ?? [],
      isSetAside,
      mayBeAutoClosed: started.length > 1
    }).forEach(outcome => world.count(`write ${outcome}`));
  }

  same(
    stored.filter(
      ({ updatedAt }) => Date.parse(updatedAt) > world.now + 60_000
    ),
    [],
    'The server holds a stamp from the future.'
  );
}

function checkCoaching({ coached }: Account, records: Records) {
  const assignments = liveIn(records, 'assignments');
  const finishes = liveIn(records, 'sessions').filter(
    ({ state, autoClosed }) => state === 'finished' && !autoClosed
  );

  same(
    new Map([
      ...assignments.map(({ id, dueDate }) => [
        `assignments/${id}`,
        { dueDate }
      ]),
      ...liveIn(records, 'comments').map(({ id, text }) => [
        `comments/${id}`,
        { text }
      ])
    ]),
    coached,
    'The server differs from what the trainer sent this account.'
  );

  for (const { id, status } of assignments) {
    same(
      status,
      finishes.some(one => one.assignmentId === id) ? 'done' : 'pending',
      'An assignment does not follow its sessions.'
    );
  }
}

async function checkServerBests(world: World, { token }: Account, bests) {
  for (const server of world.servers.keys()) {
    const { items } = await send(world, server, {
      method: 'GET',
      path: '/personal-bests',
      token
    });

    same(
      items.map(describeBest).sort(),
      bests,
      `The bests on server ${server} differ from a recount.`
    );
  }
}

/** Everything that must hold for an account once its devices have settled. */
export async function verify(
  world: World,
  account: Account,
  devices: Device[]
) {
  const records = await readServer(world, account);
  const expected = expectedView(records);
  const sessions = liveIn(records, 'sessions');
  const fresh = new Device(world, 'fresh device', account);

  checkWrites(world, account, devices, records);
  checkCoaching(account, records);
  assert(
    sessions.filter(({ state }) => state === 'active').length <= 1,
    'Two sessions are active.'
  );
  await checkServerBests(world, account, expected.bests);
  await fresh.wake();
  await drain(world, fresh, 1);

  for (const device of [...devices, fresh]) {
    const problem = `The ${device.name} differs from the server`;

    same(await viewOf(device), expected, `${problem}.`);
    device.kill();
    await device.rest();
    await device.wake();
    same(await viewOf(device), expected, `${problem} after a restart.`);
    await device.quit();
  }
}
