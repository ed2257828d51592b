import { compareText, groupBy } from '@ironcue/domain/collections';
import { isCounted, wasWorked } from '@ironcue/domain/progress/counted';
import type { Bests, PersonalBest } from '@ironcue/domain/training/bests';
import { BEST_KINDS } from '@ironcue/domain/training/scores';
import type { Standing } from '@ironcue/domain/training/standing';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

/** The exercise in most of these workouts; on a tie, the heaviest. */
export function mostDoneExercise(
  summaries: WorkoutSummary[]
): string | undefined {
  const done = summaries
    .filter(isCounted)
    .flatMap(({ exercises }) => exercises.filter(wasWorked))
    .sort((a, b) => b.heaviestKg - a.heaviestKg);

  return [...groupBy(done, ({ exerciseId }) => exerciseId)].sort(
    ([, a], [, b]) => b.length - a.length
  )[0]?.[0];
}

export function listOfBests(bests: Bests): PersonalBest[] {
  return BEST_KINDS.flatMap(kind => bests[kind] ?? []);
}

export interface DoneSoFar {
  exerciseIds: string[];
  bests: PersonalBest[];
}

/** What someone has done and the bests in it, the most done first. */
export function doneExercisesOf(
  standings: Iterable<[string, Standing]>
): DoneSoFar {
  const ordered = [...standings].sort(
    ([, a], [, b]) =>
      b.sessions - a.sessions || compareText(b.lastStartedAt, a.lastStartedAt)
  );

  return {
    exerciseIds: ordered.map(([id]) => id),
    bests: ordered.flatMap(([, { bests }]) => listOfBests(bests))
  };
}

/** Each exercise's newest record, newest first. */
export function latestBests(bests: PersonalBest[]): PersonalBest[] {
  const newestFirst = [...bests].sort((a, b) =>
    compareText(b.achievedAt, a.achievedAt)
  );

  return [...groupBy(newestFirst, best => best.exerciseId).values()].map(
    ([newest]) => newest!
  );
}
