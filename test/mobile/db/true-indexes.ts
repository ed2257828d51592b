import type { AccountStore } from '@/db/open-store';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { groupBy } from '@ironcue/domain/collections';
import { monthOf } from '@ironcue/domain/dates';
import { bestsOf } from '@ironcue/domain/training/bests';
import {
  byStart,
  countedPerformances
} from '@ironcue/domain/training/performance';
import { summarise } from '@ironcue/domain/training/summary';
import { isInHistory } from '@ironcue/domain/training/workout';
import { expect } from 'vitest';

/** Compares every index with a recount of these workouts. */
export async function expectTrueIndexes(store: AccountStore, ids: string[]) {
  const { history } = store;
  const { trackingOf } = indexExercises(store.customExercises());
  const workouts = (await Promise.all(ids.map(store.workouts.get))).filter(
    workout => workout && isInHistory(workout)
  );
  const months = groupBy(
    workouts.map(workout => summarise(workout, trackingOf)).sort(byStart),
    ({ localDate }) => monthOf(localDate)
  );
  const exercises = groupBy(
    workouts
      .flatMap(workout => countedPerformances(workout, trackingOf))
      .sort(byStart),
    ({ exerciseId }) => exerciseId
  );
  const standings = await history.standings();

  expect(await history.months()).toEqual([...months.keys()].sort());
  expect([...standings.keys()].sort()).toEqual([...exercises.keys()].sort());

  for (const [month, summaries] of months) {
    expect(await history.month(month)).toEqual(summaries);
  }

  for (const [id, performances] of exercises) {
    expect(await history.performances(id)).toEqual(performances);
    expect(standings.get(id)).toEqual({
      sessions: performances.length,
      lastSessionId: performances.at(-1).sessionId,
      lastStartedAt: performances.at(-1).startedAt,
      bests: bestsOf(performances, trackingOf(id))
    });
    expect(await history.standing(id)).toEqual(standings.get(id));
  }
}
