import { groupBy } from '@ironcue/domain/collections';
import { isSameWorkout, spanOf } from '@ironcue/domain/health/span';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

const MINUTE_MS = 60_000;

function isRecordingOf(
  workout: WorkoutSummary,
  recording: WorkoutSummary
): boolean {
  if (workout.sets === 0) {
    return false;
  }

  if (workout.durationSeconds > 0) {
    return isSameWorkout(spanOf(workout), spanOf(recording));
  }

  const apart = Date.parse(recording.startedAt) - Date.parse(workout.startedAt);

  // A file may give only the start. FitNotes, which has no names, gives not even that.
  return workout.name !== '' && Math.abs(apart) < MINUTE_MS;
}

/**
 * Leaves out a health store's bare recording of a workout whose sets arrived
 * later. It is not deleted, so it is back if their import is undone.
 */
export function withoutHealthCopies(
  summaries: WorkoutSummary[]
): WorkoutSummary[] {
  const byDay = groupBy(summaries, ({ localDate }) => localDate);
  const kept = summaries.filter(
    summary =>
      summary.origin !== 'external' ||
      summary.sets > 0 ||
      !byDay
        .get(summary.localDate)
        ?.some(workout => isRecordingOf(workout, summary))
  );

  return kept.length < summaries.length ? kept : summaries;
}
