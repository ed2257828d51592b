import type { LocalStore } from '@/db/store.types';
import { beginRest } from '@/features/rest/rest.repository';
import { activeWorkoutQuery } from '@/features/workout/workout.repository';
import { restsAfter } from '@ironcue/domain/logging/next-set';
import type { Block } from '@ironcue/domain/records/session';

/** Replaces any running rest, even where this set is followed by none. */
export async function restAfterSet(
  store: LocalStore,
  setId: string,
  { restSeconds }: Block,
  from: Date
): Promise<void> {
  const workout = await activeWorkoutQuery.read(store);

  await beginRest(
    store,
    setId,
    workout && restsAfter(workout, setId) ? restSeconds : 0,
    from
  );
}
