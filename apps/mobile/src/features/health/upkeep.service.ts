import { HEALTH_QUEUE_TOPIC } from '@/db/health-queue';
import { localTopic } from '@/db/topics';
import { leaveForLater } from '@/db/values';
import { readSwitch, TROUBLE } from '@/features/health/health.repository';
import {
  importFromHealth,
  saveToHealth
} from '@/features/health/health.service';
import type { HealthContext } from '@/features/health/health.types';
import type { Access } from '@/services/health/health-store';

const BOTH = ['read', 'write'] as const;
// A timer can fire a little early, and the wait would then not be over.
const MARGIN_MS = 1000;

/** Saves each change as it is made, and tries again after trouble. `check` imports too. */
export function followHealthStore(
  context: HealthContext
): Record<'check' | 'stop', () => void> {
  const { store, clock } = context;
  const timers: Partial<Record<Access, ReturnType<typeof setTimeout>>> = {};
  let stopped = false;

  async function planRetry(access: Access): Promise<void> {
    const { trouble } = await readSwitch(store, access);
    const wait =
      trouble && trouble.kind !== 'denied'
        ? Date.parse(trouble.retryAt) - clock.now().getTime()
        : 0;

    clearTimeout(timers[access]);

    if (wait > 0 && !stopped) {
      timers[access] = setTimeout(() => start(access), wait + MARGIN_MS);
    }
  }

  async function run(access: Access): Promise<void> {
    if (access === 'write') {
      await saveToHealth(context);
    } else if (!(await store.workouts.active())) {
      // A watch's recording of the workout in progress would come in beside it.
      await importFromHealth(context);
    }

    await planRetry(access);
  }

  function start(access: Access): void {
    run(access).catch(leaveForLater);
  }

  const unsubscribe = store.subscribe(topics => {
    if (topics.has(HEALTH_QUEUE_TOPIC)) {
      start('write');
    }

    for (const access of BOTH) {
      if (topics.has(localTopic(TROUBLE[access]))) {
        planRetry(access).catch(leaveForLater);
      }
    }
  });

  return {
    check: () => BOTH.forEach(start),
    stop() {
      stopped = true;
      unsubscribe();
      BOTH.forEach(access => clearTimeout(timers[access]));
    }
  };
}
