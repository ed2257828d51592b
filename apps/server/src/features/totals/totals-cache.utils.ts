import type { Position, Totals } from '@server/features/totals/totals.types';
import { LRUCache } from 'lru-cache';

/** A row is a workout, an exercise in a workout, or a standing. */
const MOST_ROWS = 150_000;

export type TotalsCache = LRUCache<string, Totals & Position>;

export function createTotalsCache(): TotalsCache {
  return new LRUCache({
    maxSize: MOST_ROWS,
    sizeCalculation: ({ workouts, standings }) =>
      workouts.reduce(
        (rows, { exercises }) => rows + 1 + exercises.length,
        1 + standings.length
      )
  });
}
