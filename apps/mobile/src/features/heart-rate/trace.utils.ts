import type { Sample } from '@ironcue/domain/heart-rate/chunk';

/** Splits a trace where the monitor was silent, and keeps the lowest and highest of each step. */
export function thinnedRuns(
  samples: Sample[],
  stepMs: number,
  gapMs: number
): Sample[][] {
  const runs: { start: number; low: Sample; high: Sample }[][] = [];

  samples.forEach((sample, index) => {
    if (sample.t - (samples[index - 1]?.t ?? -Infinity) > gapMs) {
      runs.push([]);
    }

    const run = runs.at(-1)!;
    const step = run.at(-1);

    if (!step || sample.t - step.start >= stepMs) {
      run.push({ start: sample.t, low: sample, high: sample });
    } else if (sample.bpm < step.low.bpm) {
      step.low = sample;
    } else if (sample.bpm >= step.high.bpm) {
      step.high = sample;
    }
  });

  return runs.map(run =>
    run.flatMap(({ low, high }) => (low.t < high.t ? [low, high] : [high, low]))
  );
}
