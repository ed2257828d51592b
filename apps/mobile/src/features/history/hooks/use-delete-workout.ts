import { offerUndo } from '@/components/ui/offer-undo';
import { askToConfirm } from '@/components/ui/question';
import { removeWorkout } from '@/features/history/history.repository';
import { useStore } from '@/providers/account-context';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import type { Workout } from '@ironcue/domain/training/workout';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

/** Asks, then deletes the workout, leaves its screen and offers to undo. */
export function useDeleteWorkout(): (workout: Workout) => Promise<void> {
  const store = useStore();
  const navigation = useNavigation();

  return async workout => {
    const confirmed = await askToConfirm({
      title: t('history.detail.confirmDelete.title'),
      message: t('history.detail.confirmDelete.message', {
        count: tickedSets(workout)
      }),
      confirm: t('common.delete'),
      danger: true
    });

    if (confirmed) {
      const undo = await removeWorkout(store, workout.session.id);

      navigation.goBack();
      offerUndo(t('history.detail.deleted'), undo);
    }
  };
}
