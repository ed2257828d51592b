import { byDate } from '@ironcue/domain/progress/counted';
import type { Tracking } from '@ironcue/domain/records/exercise';
import type { Performance } from '@ironcue/domain/training/performance';
import type { Lift } from '@ironcue/domain/training/scores';

/** Kilograms, reps, seconds or metres, with the set behind it if there is one. */
interface Reading {
  value: number;
  lift?: Lift;
}

const ofSet = (lift?: Lift & Reading): Reading | undefined =>
  lift && { value: lift.value, lift };
const ofAmount = (value: number): Reading | undefined =>
  value > 0 ? { value } : undefined;

const READERS = {
  est1RM: ({ top }) => ofSet(top.est1RM),
  maxWeight: ({ top }) => ofSet(top.maxWeight),
  maxReps: ({ top }) => ofSet(top.maxReps),
  volume: ({ volumeKg }) => ofAmount(volumeKg),
  totalReps: ({ reps }) => ofAmount(reps),
  seconds: ({ longestSeconds }) => ofAmount(longestSeconds),
  metres: ({ longestMetres }) => ofAmount(longestMetres)
} satisfies Record<string, (performance: Performance) => Reading | undefined>;

export type TrendView = keyof typeof READERS;

const VIEWS: Record<Tracking, TrendView[]> = {
  weightReps: ['est1RM', 'maxWeight', 'volume', 'maxReps'],
  bodyweight: ['maxReps', 'totalReps', 'maxWeight'],
  assisted: ['maxWeight', 'maxReps', 'totalReps'],
  timed: ['seconds'],
  distance: ['metres', 'seconds']
};

// For sets logged before the exercise was changed to track something else.
const OTHER_VIEWS: TrendView[] = ['maxWeight', 'maxReps', 'seconds', 'metres'];

export interface Trend {
  view: TrendView;
  /** One for each session, oldest first. */
  points: (Reading & { date: string })[];
}

function pointsOf(ordered: Performance[], view: TrendView): Trend['points'] {
  const points: Trend['points'] = [];

  for (const performance of ordered) {
    const reading = READERS[view](performance);

    if (reading) {
      const { value, lift } = reading;

      points.push({ date: performance.localDate, value, lift });
    }
  }

  return points;
}

/** One exercise's views that have something to show, the most telling first. */
export function trendsOf(
  performances: Performance[],
  tracking: Tracking
): Trend[] {
  const ordered = [...performances].sort(byDate);

  function withData(views: TrendView[]): Trend[] {
    return views
      .map(view => ({ view, points: pointsOf(ordered, view) }))
      .filter(({ points }) => points.length > 0);
  }

  const trends = withData(VIEWS[tracking]);

  return trends.length > 0 ? trends : withData(OTHER_VIEWS);
}
