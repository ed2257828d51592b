import type { ExerciseStanding } from '@ironcue/domain/coaching/client-training';
import type { Performance } from '@ironcue/domain/training/performance';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

/** A point in one user's writes. */
export interface Position {
  epoch: string;
  revision: number;
}

interface WorkoutTotals extends WorkoutSummary {
  performances: Performance[];
}

/** One reader's view of a history, without its sets. Requests share it, so it is never changed. */
export interface Totals {
  /** Oldest first. */
  workouts: WorkoutTotals[];
  /** By exercise id. */
  standings: ExerciseStanding[];
}
