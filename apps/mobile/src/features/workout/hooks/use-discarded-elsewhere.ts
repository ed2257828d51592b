import { attempt } from '@/components/ui/toast';
import { askToDiscard } from '@/features/workout/components/finish-questions';
import {
  answerDiscard,
  discardedElsewhereQuery
} from '@/features/workout/discarded.repository';
import { useStore } from '@/providers/account-context';
import { useStoreQuery } from '@/providers/store-query';
import type { Workout } from '@ironcue/domain/training/workout';

export interface DiscardToAnswer {
  workout: Workout;
  keep(): void;
  discard(): void;
}

export function useDiscardedElsewhere(): DiscardToAnswer[] {
  const store = useStore();
  const workouts = useStoreQuery(discardedElsewhereQuery) ?? [];

  return workouts.map(workout => {
    const { id } = workout.session;

    return {
      workout,
      keep: () => void attempt(() => answerDiscard(store, id, 'keep')),
      discard: () =>
        void attempt(
          async () =>
            (await askToDiscard(workout)) && answerDiscard(store, id, 'discard')
        )
    };
  });
}
