import { AwaitingServer } from '@/components/ui/awaiting-server';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { PageHeader, TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { NothingHere } from '@/components/ui/states';
import { ClientSchedule } from '@/features/assignments/components/client-schedule';
import {
  adherenceText,
  ATTENTION_TONES,
  attentionText,
  clientName
} from '@/features/clients/client-format.utils';
import { ClientMenu } from '@/features/clients/components/client-menu';
import { ClientProgress } from '@/features/clients/components/client-progress';
import { ClientSessions } from '@/features/clients/components/client-sessions';
import { StaleNote } from '@/features/clients/components/notes';
import { isWithdrawn } from '@/features/clients/forget-unshared';
import { useClient, useClients } from '@/features/clients/hooks/use-clients';
import { LiveBadge } from '@/features/live/components/live-badge';
import { joinDetails } from '@/lib/number-format.utils';
import type { Client } from '@ironcue/domain/coaching/client';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const PANELS = ['schedule', 'sessions', 'progress'] as const;

type Panel = (typeof PANELS)[number];

interface Props {
  clientId: string;
  /** Beside the list, where there is no page to go back to. */
  beside?: boolean;
  onLeave(): void;
}

function Reasons({
  client: { attention, today }
}: {
  client: Client;
}): ReactNode {
  return (
    attention.length > 0 && (
      <View className="flex-row flex-wrap gap-2 px-4 pb-3">
        {attention.map(each => (
          <Badge
            key={each.reason}
            tone={ATTENTION_TONES[each.reason]}
            label={attentionText(each, today)}
          />
        ))}
      </View>
    )
  );
}

export function ClientPage({ clientId, beside, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [panel, setPanel] = useState<Panel>('schedule');
  const detail = useClient(clientId);
  const listed = useClients().data?.find(({ id }) => id === clientId);
  const gone = isWithdrawn(detail.error);
  const client = detail.data ?? listed;
  const Header = beside ? TabTitle : PageHeader;

  if (gone || !client) {
    return (
      <Screen
        header={!beside && <PageHeader title={t('clients.detail.title')} />}
      >
        {gone ? (
          <NothingHere
            className="grow"
            icon={UserX}
            message={t('clients.detail.gone')}
            action={{
              label: t(beside ? 'common.close' : 'clients.detail.toClients'),
              onPress: onLeave
            }}
          />
        ) : (
          <AwaitingServer query={detail} />
        )}
      </Screen>
    );
  }

  const { done, missed, adherencePct } = client;
  const Training = panel === 'sessions' ? ClientSessions : ClientProgress;
  const training = detail.data ? (
    <Training client={detail.data} />
  ) : (
    <AwaitingServer query={detail} className="px-4" />
  );

  return (
    <Screen
      scroll={false}
      className="pt-3"
      header={
        <Header
          title={clientName(client)}
          subtitle={joinDetails(
            adherenceText(adherencePct),
            adherencePct !== null &&
              t('clients.tally', {
                done,
                due: done + missed
              })
          )}
        >
          <LiveBadge client={client} />
          <ClientMenu client={client} onUnlinked={onLeave} />
        </Header>
      }
      footer={
        <Button
          icon={CalendarPlus}
          label={t('clients.detail.assign')}
          onPress={() => navigation.navigate('Assign', { clientId })}
        />
      }
    >
      {!beside && <StaleNote failed={detail.isRefetchError} />}
      <Segments<Panel>
        label={t('clients.detail.panel')}
        options={PANELS}
        labelOf={option => t(`clients.detail.panels.${option}`)}
        value={panel}
        className="mx-4 mb-3"
        onChange={setPanel}
      />
      {panel === 'schedule' && <Reasons client={client} />}
      {panel === 'schedule' ? <ClientSchedule client={client} /> : training}
    </Screen>
  );
}
