import type { Replica } from '@/db/replica';
import { nextBatch } from '@/sync/batch';
import type { Exchange } from '@/sync/exchange';
import { owesHeartRate, pullHeartRatePage, pullPage } from '@/sync/pull';
import { pushBatch } from '@/sync/push';
import type { Clock } from '@ironcue/domain/clock';
import { LIMITS } from '@ironcue/domain/limits';

/** What is left to do. The engine decides when. */
export interface SyncWork {
  wantPull(): void;
  pending(): boolean;
  /**
   * One request. Pushes go first, so a long pull delays a tick by one page.
   * Steps must not overlap: an older page could undo a push's reply.
   */
  step(): Promise<void>;
}

export function createSyncWork(
  replica: Replica,
  exchange: Exchange,
  clock: Clock
): SyncWork {
  let pullsWanted = 1;
  let pullsDone = 0;
  let heartRateOwed = false;
  let batchLimit: number = LIMITS.pushChanges;

  const canPush = (): boolean => replica.outbox.sendableKeys(1).length > 0;

  function wantPull(): void {
    pullsWanted += 1;
  }

  async function push(): Promise<void> {
    const batch = await nextBatch(replica, batchLimit);

    try {
      await pushBatch(replica, exchange, batch);
    } catch (error) {
      // Halving gets through a weak signal, and singles out a change at fault.
      batchLimit = Math.max(1, Math.floor(batch.length / 2));
      throw error;
    }

    batchLimit = Math.min(
      canPush() ? batchLimit * 2 : Infinity,
      LIMITS.pushChanges
    );

    // Starting a session can make the server close another.
    if (batch.some(({ entry }) => entry.resource === 'sessions')) {
      wantPull();
    }
  }

  async function pull(): Promise<void> {
    const wanted = pullsWanted;

    if (pullsDone === wanted) {
      await pullHeartRatePage(replica, exchange);
    } else if (!(await pullPage(replica, exchange, clock))) {
      pullsDone = wanted;
    }

    heartRateOwed = await owesHeartRate(replica);
  }

  return {
    wantPull,
    pending: () => pullsDone < pullsWanted || heartRateOwed || canPush(),
    step: () => (canPush() ? push() : pull())
  };
}
