import { markRead } from '@/features/inbox/inbox.repository';
import {
  followNotifications,
  keepNotificationsOf
} from '@/features/inbox/notifications.service';
import { actionFor } from '@/features/inbox/open-target.utils';
import { sendReadMarks } from '@/features/inbox/read-marks.service';
import { carryOn } from '@/lib/carry-on';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Raises notifications and reminders, and opens a tapped one. Call once while signed in. */
export function useNotifications(): void {
  const services = useServices();
  const account = useAccount();
  const { id, role, units } = useUser();
  const navigation = useNavigation();

  useEffect(() => sendReadMarks(account), [account]);

  useEffect(() => {
    const { check, stop } = followNotifications(services, account, {
      id,
      role,
      units
    });
    // The day, the time zone or the permission may have changed meanwhile.
    const appState = AppState.addEventListener(
      'change',
      state => state === 'active' && check()
    );

    return () => {
      appState.remove();
      stop();
    };
  }, [services, account, id, role, units]);

  useEffect(
    () =>
      services.push.onOpen(({ userId, payload }) => {
        if (userId !== id) {
          return;
        }

        navigation.dispatch(actionFor(payload.target));

        if (payload.kind === 'coaching') {
          markRead(account.store, { ids: [payload.id] }).catch(carryOn);
        }
      }),
    [services, account, id, navigation]
  );
}

/** Clears what was raised for anyone else. Null is nobody; undefined is not yet known. */
export function useNotificationsOnlyFor(
  userId: string | null | undefined
): void {
  const { push } = useServices();

  useEffect(() => {
    if (userId !== undefined) {
      keepNotificationsOf(push, userId).catch(carryOn);
    }
  }, [push, userId]);
}
