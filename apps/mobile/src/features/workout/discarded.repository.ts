import { DISCARDED_ELSEWHERE } from '@/db/discarded-elsewhere';
import type { LocalStore, StoreQuery } from '@/db/store.types';
import { finishWorkout } from '@/features/workout/workout.repository';
import type { Workout } from '@ironcue/domain/training/workout';

export const discardedElsewhereQuery: StoreQuery<Workout[]> = {
  key: ['workout', 'discarded-elsewhere'],
  topics: [`local:${DISCARDED_ELSEWHERE.key}`, 'history'],
  async read({ local, workouts }) {
    const ids = await local.get(DISCARDED_ELSEWHERE);
    const found = await Promise.all(ids.map(id => workouts.get(id)));

    return found.flatMap(workout =>
      workout?.session.state === 'discarded' ? workout : []
    );
  }
};

export async function answerDiscard(
  store: LocalStore,
  sessionId: string,
  answer: 'keep' | 'discard'
): Promise<void> {
  if (answer === 'keep') {
    await finishWorkout(store, sessionId);
  }

  const ids = await store.local.get(DISCARDED_ELSEWHERE);

  await store.local.set(
    DISCARDED_ELSEWHERE,
    ids.filter(id => id !== sessionId)
  );
}
