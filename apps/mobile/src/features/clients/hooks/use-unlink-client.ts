import { askToConfirm } from '@/components/ui/question';
import { toast } from '@/components/ui/toast';
import { clientName } from '@/features/clients/client-format.utils';
import {
  clientsQuery,
  unlinkClient
} from '@/features/clients/clients.repository';
import { useAccount } from '@/providers/account-context';
import { serverKey } from '@/providers/server-query';
import type { Client } from '@ironcue/domain/coaching/client';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

/** Asks first. */
export function useUnlinkClient(
  onUnlinked: () => void
): (client: Client) => Promise<void> {
  const { api } = useAccount();
  const cache = useQueryClient();

  return async client => {
    const name = clientName(client);
    const confirmed = await askToConfirm({
      title: t('clients.unlink.title', { name }),
      message: t('clients.unlink.message'),
      confirm: t('clients.unlink.confirm'),
      danger: true
    });

    if (confirmed) {
      await unlinkClient(api, client.id);
      cache.setQueryData<Client[]>(serverKey(...clientsQuery.key), listed =>
        listed?.filter(({ id }) => id !== client.id)
      );
      onUnlinked();
      toast(t('clients.unlink.done', { name }));
    }
  };
}
