import { AwaitingServer } from '@/components/ui/awaiting-server';
import { Button, IconButton } from '@/components/ui/button';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { adherenceText } from '@/features/clients/client-format.utils';
import { ClientList } from '@/features/clients/components/client-list';
import { openInvites } from '@/features/clients/components/invite-sheet';
import { StaleNote } from '@/features/clients/components/notes';
import { useClients } from '@/features/clients/hooks/use-clients';
import { InboxButton } from '@/features/inbox/components/inbox-button';
import { joinDetails } from '@/lib/number-format.utils';
import { overallAdherence } from '@ironcue/domain/coaching/roster';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

interface Props {
  selectedId: string | undefined;
  onOpen(clientId: string): void;
}

/** Below this, a labelled Invite button would cut the subtitle short. */
const LABEL_FROM_WIDTH = 380;

export function Roster(props: Props): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const query = useClients();
  const clients = query.data ?? [];
  const adherence = overallAdherence(clients);
  const InviteButton =
    width / fontScale < LABEL_FROM_WIDTH ? IconButton : Button;

  return (
    <Screen
      scroll={false}
      className="pt-3"
      header={
        <TabTitle
          title={t('tabs.Clients')}
          subtitle={joinDetails(
            clients.length > 0 && t('clients.count', { count: clients.length }),
            adherence !== null && adherenceText(adherence)
          )}
        >
          <InboxButton />
          <InviteButton
            variant="outline"
            icon={UserPlus}
            label={t('clients.invite.open')}
            onPress={openInvites}
          />
        </TabTitle>
      }
    >
      {query.data ? (
        <StaleNote failed={query.isError} />
      ) : (
        <AwaitingServer query={query} className="px-4" />
      )}
      {clients.length > 0 && <ClientList {...props} clients={clients} />}
      {query.data?.length === 0 && (
        <NothingHere
          className="grow"
          icon={Users}
          message={t('clients.list.empty')}
          action={{
            label: t('clients.invite.title'),
            variant: 'solid',
            onPress: openInvites
          }}
        />
      )}
    </Screen>
  );
}
