import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { showActions } from '@/components/ui/menu';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import {
  clientName,
  linkDateText
} from '@/features/clients/client-format.utils';
import { useClient } from '@/features/clients/hooks/use-clients';
import { useOwnedSheets } from '@/features/clients/hooks/use-owned-sheets';
import { useUnlinkClient } from '@/features/clients/hooks/use-unlink-client';
import type { Client } from '@ironcue/domain/coaching/client';
import { SHARING_SWITCHES } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

function SharedRow({ title, on }: { title: string; on: boolean }): ReactNode {
  return (
    <ListRow
      title={title}
      trailing={
        <Badge
          tone={on ? 'done' : 'quiet'}
          label={t(`clients.sharing.${on ? 'on' : 'off'}`)}
        />
      }
    />
  );
}

function WhatIsShared({ opened }: { opened: Client }): ReactNode {
  const client = useClient(opened.id).data ?? opened;

  return (
    <>
      <Ruled>
        <SharedRow
          on
          title={t('clients.sharing.since', { date: linkDateText(client) })}
        />
        {SHARING_SWITCHES.map(name => (
          <SharedRow
            key={name}
            on={client[name]}
            title={t(`clients.sharing.${name}`)}
          />
        ))}
      </Ruled>
      <Text variant="small" tone="quiet">
        {t('clients.sharing.who')}
      </Text>
    </>
  );
}

export function ClientMenu({
  client,
  onUnlinked
}: {
  client: Client;
  onUnlinked(): void;
}): ReactNode {
  const unlink = useUnlinkClient(onUnlinked);
  const own = useOwnedSheets();
  const name = clientName(client);
  const actions = [
    {
      label: t('clients.sharing.action'),
      icon: Eye,
      run: () =>
        openSheet({
          title: t('clients.sharing.title', { name }),
          render: () => <WhatIsShared opened={client} />
        })
    },
    {
      label: t('clients.unlink.action'),
      icon: Unlink,
      danger: true,
      run: () => unlink(client)
    }
  ];

  return (
    <IconButton
      icon={Ellipsis}
      label={t('common.more')}
      onPress={() => own(showActions(name, actions))}
    />
  );
}
