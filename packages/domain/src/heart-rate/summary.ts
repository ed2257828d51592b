import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import { withSession } from '@ironcue/domain/lifecycle/finish';
import type { Session } from '@ironcue/domain/records/session';
import { endOf, type Workout } from '@ironcue/domain/training/workout';

/** Across a longer silence nothing is known of the heart rate. */
export const LONGEST_GAP_MS = 30_000;

const LONE_SAMPLE_MS = 1000;

type HeartRateSummary = Pick<Session, 'hrAvg' | 'hrMax'>;

/** Leaves out what a strap went on sending after a forgotten workout's end. */
function samplesDuring(
  { startedAt, endedAt }: Pick<Session, 'startedAt' | 'endedAt'>,
  samples: Sample[]
): Sample[] {
  const from = Date.parse(startedAt);
  const to = endedAt ? Date.parse(endedAt) : Infinity;

  return samples.filter(({ t }) => t >= from && t <= to);
}

function timeBetween(from: Sample | undefined, to: Sample | undefined): number {
  const gap = from && to ? to.t - from.t : Infinity;

  return gap > 0 && gap <= LONGEST_GAP_MS ? gap : LONE_SAMPLE_MS;
}

/** Of samples in order. Each counts for the time around it, since monitors report unevenly. */
export function summariseSamples(samples: Sample[]): HeartRateSummary {
  let hrMax = 0;
  let weighted = 0;
  let weights = 0;

  samples.forEach((sample, index) => {
    const weight =
      timeBetween(samples[index - 1], sample) +
      timeBetween(sample, samples[index + 1]);

    hrMax = Math.max(hrMax, sample.bpm);
    weighted += sample.bpm * weight;
    weights += weight;
  });

  return weights > 0
    ? { hrAvg: Math.round(weighted / weights), hrMax }
    : { hrAvg: null, hrMax: null };
}

export function traceOf(workout: Workout, samples: Sample[]): Sample[] {
  return samplesDuring(
    { startedAt: workout.session.startedAt, endedAt: endOf(workout) },
    samples
  );
}

/** With no samples to go by, it keeps the figures that the workout came with. */
export function withHeartRate(workout: Workout, samples: Sample[]): Workout {
  const summary = summariseSamples(traceOf(workout, samples));

  return summary.hrMax === null ? workout : withSession(workout, summary);
}
