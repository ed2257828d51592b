import { DISCARDED_ELSEWHERE } from '@/db/discarded-elsewhere';
import type { LocalStore, StoreQuery } from '@/db/store.types';
import { finished } from '@ironcue/domain/lifecycle/finish';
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
  { local, workouts }: LocalStore,
  sessionId: string,
  answer: 'keep' | 'discard'
): Promise<void> {
  if (answer === 'keep') {
    await workouts.update(sessionId, finished);
  }

  const ids = await local.get(DISCARDED_ELSEWHERE);

  await local.set(
    DISCARDED_ELSEWHERE,
    ids.filter(id => id !== sessionId)
  );
}
