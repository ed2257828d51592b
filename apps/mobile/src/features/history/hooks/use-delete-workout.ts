import { offerUndo } from '@/components/ui/offer-undo';
import { removeWorkout } from '@/features/history/history.repository';
import { useStore } from '@/providers/account-context';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

/** Deletes the workout, leaves its screen and offers to undo. */
export function useDeleteWorkout(sessionId: string): () => Promise<void> {
  const store = useStore();
  const navigation = useNavigation();

  return async () => {
    const undo = await removeWorkout(store, sessionId);

    navigation.goBack();
    offerUndo(t('history.detail.deleted'), undo);
  };
}
