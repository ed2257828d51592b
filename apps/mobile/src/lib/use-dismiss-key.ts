import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back button. */
export function useDismissKey(dismiss: (() => void) | undefined): void {
  useEffect(() => {
    if (!dismiss) {
      return;
    }

    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();

      return true;
    });

    return () => listener.remove();
  }, [dismiss]);
}
