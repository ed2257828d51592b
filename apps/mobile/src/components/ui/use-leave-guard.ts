import { askToConfirm } from '@/components/ui/question';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';

/** Asks before the screen is left with unsaved changes. Call the result to leave freely, as after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (
      allowed.current ||
      (await askToConfirm({
        ...t('common.leave', { returnObjects: true }),
        danger: true
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    allowed.current = true;
  };
}
