import type { Context } from '@server/context';
import type { Hub, Signal, Visit } from '@server/features/live/live.types';
import { glanceAtRooms } from '@server/features/live/rooms.repository';
import { EventEmitter } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';

const GLANCES_GATHER_MS = 2;
const SIGNALS_GATHER_MS = 20;

/**
 * Makes one call of `run` for all the items that come within `ms` of the first.
 * Calls take turns, so under load they grow larger and leave the pool to writes.
 */
function gathering<Item, Result>(
  ms: number,
  run: (items: Item[]) => Result | Promise<Result>
): (item: Item) => Promise<{ result: Result; index: number }> {
  let batch: { items: Item[]; done: Promise<Result> } | undefined;
  let running: Result | Promise<Result> | undefined;

  async function runSoon(items: Item[]): Promise<Result> {
    await Promise.allSettled([wait(ms), running]);
    batch = undefined;
    running = run(items);

    return running;
  }

  return async item => {
    const items = batch?.items ?? [];
    const index = items.push(item) - 1;

    batch ??= { items, done: runSoon(items) };

    return { result: await batch.done, index };
  };
}

/** `publish` takes signals to every server, this one too. */
export function createHub(
  context: Context,
  publish: (signals: Signal[]) => void
): Hub {
  const signal = gathering(SIGNALS_GATHER_MS, publish);
  const glance = gathering(GLANCES_GATHER_MS, (visits: Visit[]) =>
    glanceAtRooms(context.db, visits)
  );
  const signals: Hub['signals'] = new EventEmitter();

  return {
    ...context,
    signals: signals.setMaxListeners(0),
    signal: news => void signal(news),
    glance: visit =>
      glance(visit).then(({ result, index }) => result[index] ?? null)
  };
}
