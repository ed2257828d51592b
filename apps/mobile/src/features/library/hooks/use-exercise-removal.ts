import { askToConfirm } from '@/components/ui/question';
import { toast } from '@/components/ui/toast';
import { isInUse, setArchived } from '@/features/library/library.repository';
import { useStore } from '@/providers/account-context';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

export function useExerciseRemoval({
  id,
  name
}: Exercise): Record<'remove' | 'restore', () => Promise<void>> {
  const store = useStore();
  const navigation = useNavigation();

  function restore(): Promise<void> {
    return setArchived(store, id, false);
  }

  async function remove(): Promise<void> {
    const outcome = (await isInUse(store, id)) ? 'archive' : 'delete';
    const confirmed = await askToConfirm({
      title: t(`library.${outcome}.title`, { name }),
      message: t(`library.${outcome}.message`),
      confirm: t(`library.${outcome}.confirm`),
      danger: true
    });

    if (confirmed) {
      await setArchived(store, id, true);
      navigation.goBack();
      toast(t(`library.${outcome}.done`), {
        action: { label: t('common.undo'), run: restore }
      });
    }
  }

  return { remove, restore };
}
