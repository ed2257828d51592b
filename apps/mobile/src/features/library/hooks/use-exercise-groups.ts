import {
  browse,
  type ExerciseGroup,
  type Filters
} from '@/features/library/browse.utils';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { useStandings } from '@/features/library/hooks/use-standings';
import { archiveQuery } from '@/features/library/library.repository';
import { useStoreQuery } from '@/providers/store-query';
import { entryOf } from '@ironcue/domain/catalogue/search-entry';
import { useEffect } from 'react';

const AFTER_ENTRANCE_MS = 200;

/** `among` offers just those ids, archived or not. Undefined until history is read. */
export function useExerciseGroups(
  filters: Filters,
  among?: string[]
): ExerciseGroup[] | undefined {
  const { all, get } = useExerciseIndex();
  // The index hears of a restored exercise before the query does.
  const archived = useStoreQuery(archiveQuery)?.filter(
    ({ id }) => get(id)?.archived
  );
  const standings = useStandings();

  // Folds every name ahead of time, or the first letter typed would wait for it.
  useEffect(() => {
    const timer = setTimeout(() => all.forEach(entryOf), AFTER_ENTRANCE_MS);

    return () => clearTimeout(timer);
  }, [all]);

  if (!standings || !archived) {
    return undefined;
  }

  const sources = among
    ? {
        offered: [...all, ...archived].filter(({ id }) => among.includes(id)),
        archived: []
      }
    : { offered: all, archived };

  return browse({ ...sources, standings }, filters);
}
