import { pause } from '@/lib/pause';
import type { Pace } from '@ironcue/domain/import/reading.types';

const SLICE_MS = 30;

/** Reports, and gives the screen a turn, after each slice of work. */
export function paceBy(report: (share: number) => void): Pace {
  let resumedAt = performance.now();

  return async share => {
    if (performance.now() - resumedAt > SLICE_MS) {
      report(share);
      await pause();
      resumedAt = performance.now();
    }
  };
}

/** For a stage that fills one part of the bar. */
export function partOf(pace: Pace | undefined, from: number, to: number): Pace {
  return share => pace?.(from + share * (to - from));
}
