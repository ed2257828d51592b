import { DISCARDED_ELSEWHERE } from '@/db/discarded-elsewhere';
import type { LocalStore, StoreQuery } from '@/db/store.types';
import { finishWorkout } from '@/features/workout/workout.repository';
import {
  discarded,
  finished,
  resumed,
  tickedSets
} from '@ironcue/domain/lifecycle/finish';
import type { Workout } from '@ironcue/domain/training/workout';

export const discardedElsewhereQuery: StoreQuery<Workout[]> = {
  key: ['workout', 'discarded-elsewhere'],
  topics: [`local:${DISCARDED_ELSEWHERE.key}`, 'history'],
  async read({ local, workouts }) {
    const found = (await local.get(DISCARDED_ELSEWHERE)).map(async noted => {
      const workout = await workouts.get(noted.session.id);

      return workout && workout.session.state !== 'discarded'
        ? []
        : [workout ?? noted];
    });

    return (await Promise.all(found)).flat();
  }
};

export async function answerDiscard(
  store: LocalStore,
  sessionId: string,
  answer: 'keep' | 'discard'
): Promise<void> {
  const { local, workouts } = store;
  const isAnswered = ({ session }: Workout): boolean =>
    session.id === sessionId;
  const noted = (await local.get(DISCARDED_ELSEWHERE)).find(isAnswered);

  if (noted && answer === 'keep') {
    if (!(await workouts.get(sessionId))) {
      // A Delete leaves the sets, which may be newer than the noted ones.
      await workouts.create({ ...finished(noted), sets: [] });
    }

    await finishWorkout(store, sessionId);
  }

  await local.set(
    DISCARDED_ELSEWHERE,
    (await local.get(DISCARDED_ELSEWHERE)).filter(each => !isAnswered(each))
  );
}

/**
 * Resumes a discarded workout in place of any that was started since. If that
 * one has a ticked set already, it goes on and the discarded one is finished.
 */
export async function undoDiscard(
  store: LocalStore,
  id: string
): Promise<'resumed' | 'finished'> {
  const { workouts } = store;
  const later = await workouts.active();

  if (later && (await workouts.get(id))?.session.state === 'discarded') {
    // Never two active at once: the server would close the earlier.
    const { session } = await workouts.update(later.session.id, workout =>
      tickedSets(workout) > 0 ? workout : discarded(workout)
    );

    if (session.state === 'active') {
      await finishWorkout(store, id);
    }
  }

  const { session } = await workouts.update(id, resumed);

  return session.state === 'active' ? 'resumed' : 'finished';
}
