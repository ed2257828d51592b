import { useUpNext } from '@/features/rest/hooks/use-up-next';
import { followRest } from '@/features/rest/rest-alarm.service';
import { useStore } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { t } from 'i18next';
import { useEffect } from 'react';

/** Alerts at the end of each rest, on any screen. Call once while signed in. */
export function useRestAlarm(): void {
  const store = useStore();
  const { alarms, clock } = useServices();
  const upNext = useUpNext();

  useEffect(
    () =>
      followRest({
        store,
        alarms,
        clock,
        wordsFor: workout => ({
          title: t('rest.over'),
          body: upNext(workout) ?? t('rest.noNext')
        })
      }),
    [store, alarms, clock, upNext]
  );
}
