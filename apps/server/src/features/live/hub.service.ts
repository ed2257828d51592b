import type { Context } from '@server/context';
import type { Hub, Signal, Visit } from '@server/features/live/live.types';
import { glanceAtRooms } from '@server/features/live/rooms.repository';
import { gathering } from '@server/lib/gathering';
import { EventEmitter } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';

const GLANCES_GATHER_MS = 10;
const SIGNALS_GATHER_MS = 20;
/** The longest readings then fit one `NOTIFY`. The adapter would write more to a table. */
const SIGNALS_A_MESSAGE = 22;

/** Calls take turns, so under load they grow larger and leave the pool to writes. */
function inTurnAfter(ms: number): (previous: unknown) => Promise<unknown> {
  return previous => Promise.allSettled([wait(ms), previous]);
}

/** `publish` takes signals to every server, this one too. */
export function createHub(
  context: Context,
  publish: (signals: Signal[]) => void
): Hub {
  const signal = gathering(inTurnAfter(SIGNALS_GATHER_MS), (all: Signal[]) => {
    for (let start = 0; start < all.length; start += SIGNALS_A_MESSAGE) {
      publish(all.slice(start, start + SIGNALS_A_MESSAGE));
    }
  });
  const glance = gathering(inTurnAfter(GLANCES_GATHER_MS), (visits: Visit[]) =>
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
