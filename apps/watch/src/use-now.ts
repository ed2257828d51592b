import type { Clock } from '@ironcue/domain/clock';
import { useSyncExternalStore } from 'react';

const STEP_MS = 250;

function everyStep(check: () => void): () => void {
  const timer = setInterval(check, STEP_MS);

  return () => clearInterval(timer);
}

/** Never ahead of the clock, or Done would show while a tap is still a double tap. */
export function useNow(clock: Clock): Date {
  const step = useSyncExternalStore(everyStep, () =>
    Math.floor(clock.now().getTime() / STEP_MS)
  );

  return new Date(step * STEP_MS);
}
