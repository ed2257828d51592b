import { offerUndo } from '@/components/ui/offer-undo';
import { toast } from '@/components/ui/toast';
import { undoDiscard } from '@/features/workout/discarded.repository';
import { workoutName } from '@/lib/workout-name.utils';
import { useStore } from '@/providers/account-context';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import type { Workout } from '@ironcue/domain/training/workout';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

/** Offers to undo the Discard of a workout, if it has ticked sets. */
export function useDiscardUndo(): (workout: Workout) => void {
  const store = useStore();
  const navigation = useNavigation();

  async function undo({ session }: Workout): Promise<void> {
    if ((await undoDiscard(store, session.id)) === 'resumed') {
      navigation.navigate('Workout');
    } else {
      toast(t('workout.discard.kept', { name: workoutName(session) }));
    }
  }

  return workout => {
    if (tickedSets(workout) > 0) {
      const name = workoutName(workout.session);

      offerUndo(t('workout.discard.done', { name }), () => undo(workout));
    }
  };
}
