import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import type { SetEntry } from '@ironcue/domain/records/set-entry';

const SET_MS = 60_000;
/** Heart rate goes on rising for a moment after the last rep. */
const LAG_MS = 15_000;
const RECOVERY_MS = 60_000;

export interface Effort {
  peak: Sample;
  /** The fall within a minute of the peak. Null if the next set or the trace's end cut that short. */
  recovery: number | null;
}

/** Where the first sample later than `t` is. */
function indexAfter(samples: Sample[], t: number): number {
  let [low, high] = [0, samples.length];

  while (low < high) {
    const middle = Math.floor((low + high) / 2);

    [low, high] = samples[middle]!.t > t ? [low, middle] : [middle + 1, high];
  }

  return low;
}

function within(samples: Sample[], after: number, to: number): Sample[] {
  return samples.slice(indexAfter(samples, after), indexAfter(samples, to));
}

function recoveryFrom(
  peak: Sample,
  samples: Sample[],
  nextTick: number
): number | null {
  const end = peak.t + RECOVERY_MS;
  const resting = within(samples, peak.t, end);

  return nextTick > end && resting.some(({ t }) => t > end - LAG_MS)
    ? peak.bpm - Math.min(peak.bpm, ...resting.map(({ bpm }) => bpm))
    : null;
}

/** By set id. A set has none if no reading came during it, or it was ticked straight after another. */
export function effortsOf(
  sets: SetEntry[],
  samples: Sample[]
): Map<string, Effort> {
  const efforts = new Map<string, Effort>();
  const ticks = sets
    .flatMap(({ id, completed, completedAt, seconds }) =>
      completed && completedAt
        ? { id, at: Date.parse(completedAt), lasted: (seconds ?? 0) * 1000 }
        : []
    )
    .sort((a, b) => a.at - b.at);

  ticks.forEach(({ id, at, lasted }, index) => {
    const from = Math.max(
      at - Math.max(SET_MS, lasted),
      (ticks[index - 1]?.at ?? -Infinity) + LAG_MS
    );
    const around = within(samples, from, at + LAG_MS);

    if (around[0] && around[0].t <= at) {
      const peak = around.reduce((a, b) => (b.bpm >= a.bpm ? b : a));
      const nextTick = ticks[index + 1]?.at ?? Infinity;

      efforts.set(id, {
        peak,
        recovery: recoveryFrom(peak, samples, nextTick)
      });
    }
  });

  return efforts;
}
