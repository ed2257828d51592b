import {
  readDraft,
  type DraftSubject
} from '@/features/history/drafts.repository';
import { workoutQuery } from '@/features/workout/workout.repository';
import { TWELVE_HOUR } from '@/lib/date-format.utils';
import { useServices } from '@/providers/services-context';
import { useStoreQuery } from '@/providers/store-query';
import { beginForgotten } from '@ironcue/domain/history/forgotten-workout';
import { beginRevision, type Revision } from '@ironcue/domain/history/revision';
import { isInHistory } from '@ironcue/domain/training/workout';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';

/**
 * What the editor opens with: the kept draft, or else a fresh one. Read once
 * for each visit. Undefined until then, and null if there is no such workout.
 */
export function useOpeningRevision(
  subject: DraftSubject
): Revision | null | undefined {
  const { clock } = useServices();
  const visit = useId();

  return useStoreQuery({
    key: ['history', 'opening', visit],
    topics: [],
    async read(store) {
      const kept = await readDraft(store, subject);

      if (kept) {
        return kept;
      }

      if ('date' in subject) {
        return beginForgotten(
          randomUUID(),
          subject.date,
          clock.now(),
          TWELVE_HOUR
        );
      }

      const workout = await workoutQuery(subject.sessionId).read(store);

      return workout && isInHistory(workout)
        ? beginRevision(workout, TWELVE_HOUR)
        : null;
    }
  });
}
