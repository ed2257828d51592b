import type { Context } from '@server/context';
import type { Transaction } from '@server/db/client';
import { lockCounters } from '@server/features/sync/counter.repository';
import {
  saveServerChanges,
  type ServerChange
} from '@server/features/sync/server-write.repository';
import type { ServerWrite } from '@server/features/sync/sync.types';

export interface Saved<Result = void> {
  result: Result;
  /** Tells the devices to pull. Call it after the commit. */
  announce(): void;
}

/** For a transaction that is already open. Lock any accounts first, then call this once. */
export async function writeWithin<Result>(
  { clock, events }: Context,
  tx: Transaction,
  userIds: string[],
  work: (write: ServerWrite) => Promise<Result>
): Promise<Saved<Result>> {
  await lockCounters(tx, userIds);

  const now = clock.now();
  const changes = new Map<string, ServerChange>();
  const told = new Set<string>();

  function add(change: ServerChange): void {
    changes.set(`${change.resource}/${change.userId}/${change.id}`, change);
    told.add(change.userId);
  }

  const result = await work({
    tx,
    now,
    put: (resource, userId, { id, ...data }) =>
      add({ resource, userId, id, data }),
    remove: (resource, userId, id) => add({ resource, userId, id, data: null }),
    tell: userId => told.add(userId)
  });

  if (changes.size > 0) {
    await saveServerChanges(tx, [...changes.values()], now.toISOString());
  }

  return {
    result,
    announce: () =>
      told.forEach(userId => events.emit('recordsChanged', { userId }))
  };
}

/** How the server writes records: for any number of users, all or nothing, through their counters. */
export async function writeAsServer<Result>(
  context: Context,
  userIds: string[],
  work: (write: ServerWrite) => Promise<Result>
): Promise<Result> {
  const { result, announce } = await context.db.transaction(tx =>
    writeWithin(context, tx, userIds, work)
  );

  announce();

  return result;
}
