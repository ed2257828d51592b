import type { Device } from '@test/simulation/device';
import { deliver } from '@test/simulation/network';
import { send, type World } from '@test/simulation/world';

const WAITING_FOR_US = `
  with recursive queue (pid) as (
    select pg_backend_pid()
    union
    select locks.pid from pg_locks locks, queue
    where not locks.granted and queue.pid = any(pg_blocking_pids(locks.pid))
  )
  select count(*)::int - 1 as waiting from queue`;

/** False if the request was answered without ever needing the lock. */
async function joinsQueue(
  { db }: World,
  reply: Promise<unknown>,
  ahead: number
) {
  let answered = false;

  void Promise.allSettled([reply]).then(() => (answered = true));

  while (!answered) {
    const { rows } = await db.query({ name: 'queue', text: WAITING_FOR_US });

    if (rows[0].waiting > ahead) {
      return true;
    }

    await db.query('select pg_sleep(0.002)');
  }

  return false;
}

/**
 * Has both servers work on the account's pushes at once. Its counter stays
 * locked until both wait for it, so they always overlap, and in a known order.
 */
export async function racePushes(world: World, pair: Device[]) {
  for (const device of pair) {
    if (device.call?.reply || device.call?.request.query) {
      await deliver(world, device, 0);
    }
  }

  const [{ account }] = pair;

  if (!pair.every(one => one.account === account && one.call?.request.body)) {
    return false;
  }

  const { db } = world;
  const replies = [];
  let waiting = 0;

  await db.query(
    'insert into sync_counters (user_id) values ($1) on conflict do nothing',
    [account.id]
  );
  await db.query('begin');

  try {
    await db.query('select from sync_counters where user_id = $1 for update', [
      account.id
    ]);

    for (const [server, { call }] of pair.entries()) {
      replies.push(send(world, server, call.request));
      waiting += Number(await joinsQueue(world, replies[server], waiting));
    }
  } finally {
    await db.query('rollback');
  }

  await Promise.allSettled(replies);

  for (const [server, device] of pair.entries()) {
    await device.answer(replies[server]);
  }

  return waiting === pair.length;
}
