import { useStandings } from '@/features/library/hooks/use-standings';
import { compareText } from '@ironcue/domain/collections';
import { listOfBests } from '@ironcue/domain/progress/highlights';
import type { PersonalBest } from '@ironcue/domain/training/bests';

/** What the user has done and the bests in it, the most done first. */
export function useDoneExercises():
  { exerciseIds: string[]; bests: PersonalBest[] } | undefined {
  const standings = useStandings();

  if (!standings) {
    return undefined;
  }

  const ordered = [...standings].sort(
    ([, a], [, b]) =>
      b.sessions - a.sessions || compareText(b.lastStartedAt, a.lastStartedAt)
  );

  return {
    exerciseIds: ordered.map(([id]) => id),
    bests: ordered.flatMap(([, { bests }]) => listOfBests(bests))
  };
}
