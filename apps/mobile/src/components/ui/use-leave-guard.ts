import { askToConfirm } from '@/components/ui/question';
import { attempt } from '@/components/ui/toast';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    ...t('common.leave', { returnObjects: true }),
    danger: true
  });
}

/** Asks before the screen is left with unsaved changes. Call the result to leave freely, as after a save. */
export function useLeaveGuard(
  unsaved: boolean,
  onDiscard?: () => unknown
): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useEffect(() => {
    if (unsaved) {
      allowed.current = false;
    }
  }, [unsaved]);

  usePreventRemove(unsaved, async ({ data }) => {
    if (allowed.current || (await askToDiscard())) {
      if (onDiscard && !allowed.current) {
        await attempt(onDiscard);
      }

      navigation.dispatch(data.action);
    }
  });

  return () => {
    allowed.current = true;
  };
}
