import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { AllowNotifications } from '@/features/inbox/components/allow-notifications';
import { AlertSwitch } from '@/features/settings/components/alert-switch';
import { RowGroup } from '@/features/settings/components/row-group';
import { TrainingAlerts } from '@/features/settings/components/training-alerts';
import { useUser } from '@/providers/account-context';
import {
  NOTIFICATION_KINDS,
  type NotificationEvent
} from '@ironcue/domain/coaching/notification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type Sender = 'clients' | 'trainer' | 'friends';

const SENDERS: Record<NotificationEvent['kind'], Sender[]> = {
  workoutFinished: ['clients'],
  workoutMissed: ['clients'],
  assigned: ['trainer'],
  rescheduled: ['trainer'],
  comment: ['clients', 'trainer'],
  clientJoined: ['clients'],
  clientLeft: ['clients'],
  trainerLeft: ['trainer'],
  friendRequest: ['friends'],
  friendAccepted: ['friends'],
  liked: ['friends']
};

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const senders: Sender[] = [
    role === 'trainer' ? 'clients' : 'trainer',
    'friends'
  ];

  return (
    <Screen header={<PageHeader title={t('settings.notifications.title')} />}>
      <Text tone="quiet">{t('settings.notifications.intro')}</Text>
      <AllowNotifications />
      <TrainingAlerts />
      {senders.map(sender => (
        <RowGroup
          key={sender}
          label={t(`settings.notifications.from.${sender}`)}
        >
          {NOTIFICATION_KINDS.filter(kind =>
            SENDERS[kind].includes(sender)
          ).map(kind => (
            <AlertSwitch key={kind} kind={kind} />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
