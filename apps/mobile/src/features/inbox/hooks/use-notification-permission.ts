import { toast } from '@/components/ui/toast';
import { useServices } from '@/providers/services-context';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The one permission behind rest alarms, coaching updates and reminders. */
export function useNotificationPermission(): {
  allowed: boolean;
  allow(): Promise<void>;
} {
  const { alarms } = useServices();
  const [allowed, setAllowed] = useState(true);

  useEffect(() => {
    function check(): void {
      void alarms.isAllowed().then(setAllowed);
    }

    // The user may be coming back from the system's settings.
    const listener = AppState.addEventListener('change', check);

    check();

    return () => listener.remove();
  }, [alarms]);

  async function allow(): Promise<void> {
    if (await alarms.askPermission()) {
      setAllowed(true);
    } else if (alarms.openSettings) {
      await alarms.openSettings();
    } else {
      toast(t('rest.settings.blocked'));
    }
  }

  return { allowed, allow };
}
