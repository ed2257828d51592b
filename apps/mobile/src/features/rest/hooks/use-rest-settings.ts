import { toast } from '@/components/ui/toast';
import { DEFAULT_REST, REST_SOUND } from '@/features/rest/rest.repository';
import { useServices } from '@/providers/services-context';
import { useLocalValue } from '@/providers/store-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface RestSettings {
  seconds: number;
  sound: boolean;
  notificationsAllowed: boolean;
  setSeconds(seconds: number): Promise<void>;
  setSound(sound: boolean): Promise<void>;
  allowNotifications(): Promise<void>;
}

export function useRestSettings(): RestSettings {
  const { alarms } = useServices();
  const [seconds, setSeconds] = useLocalValue(DEFAULT_REST);
  const [sound, setSound] = useLocalValue(REST_SOUND);
  const [notificationsAllowed, setAllowed] = useState(true);

  useEffect(() => {
    function check(): void {
      void alarms.isAllowed().then(setAllowed);
    }

    // The user may be coming back from the system's settings.
    const listener = AppState.addEventListener('change', check);

    check();

    return () => listener.remove();
  }, [alarms]);

  async function allowNotifications(): Promise<void> {
    if (await alarms.askPermission()) {
      setAllowed(true);
    } else if (alarms.openSettings) {
      await alarms.openSettings();
    } else {
      toast(t('rest.settings.blocked'));
    }
  }

  return {
    seconds,
    sound,
    notificationsAllowed,
    setSeconds,
    setSound,
    allowNotifications
  };
}
