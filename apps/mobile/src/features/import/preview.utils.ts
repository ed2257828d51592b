import type { Counts } from '@/db/bulk/bulk.types';
import type { Preview } from '@/features/import/import.types';

/** What importing would add, with the matches as they now stand. */
export function gainOf({ fresh, matches }: Preview): Counts {
  if (matches.length === 0) {
    return fresh;
  }

  // A log's exercises come only for the sake of its sets.
  const exercises = fresh.sets && matches.filter(({ match }) => !match).length;

  return { ...fresh, exercises };
}
