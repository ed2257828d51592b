import type { Clock } from '@ironcue/domain/clock';
import { useSyncExternalStore } from 'react';

const STEP_MS = 250;

function everyStep(check: () => void): () => void {
  const timer = setInterval(check, STEP_MS);

  return () => clearInterval(timer);
}

/** Rounded up, so that a rest of 1:30 never opens on 1:31. */
export function useNow(clock: Clock): Date {
  const step = useSyncExternalStore(everyStep, () =>
    Math.ceil(clock.now().getTime() / STEP_MS)
  );

  return new Date(step * STEP_MS);
}
