import type { StoreQuery } from '@/db/store.types';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import {
  allPredate,
  recordsSetBy,
  type SetRecord
} from '@ironcue/domain/lifecycle/records-set';
import { countedPerformances } from '@ironcue/domain/training/performance';

export function recordsSetQuery(sessionId: string): StoreQuery<SetRecord[]> {
  return {
    key: ['summary', 'records', sessionId],
    topics: ['history'],
    async read({ workouts, history, customExercises }) {
      const { trackingOf } = indexExercises(customExercises());
      const [workout, standings] = await Promise.all([
        workouts.get(sessionId),
        history.standings()
      ]);
      const contenders = (
        workout ? countedPerformances(workout, trackingOf) : []
      ).filter(
        performance =>
          !allPredate(
            standings.get(performance.exerciseId)?.bests ?? {},
            performance
          )
      );
      const records = await Promise.all(
        contenders.map(async performance =>
          recordsSetBy(
            performance,
            await history.bestsBefore(performance),
            trackingOf(performance.exerciseId)
          )
        )
      );

      return records.flat();
    }
  };
}
