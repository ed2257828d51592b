import { askToConfirm } from '@/components/ui/question';
import { attempt } from '@/components/ui/toast';
import {
  createInvite,
  invitesQuery,
  revokeInvite
} from '@/features/clients/invites.repository';
import { useAccount } from '@/providers/account-context';
import { serverKey, useServerQuery } from '@/providers/server-query';
import type { Invite } from '@ironcue/domain/coaching/invite';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';

interface Invites {
  open: UseQueryResult<Invite[]>;
  /** The code made last, until it is used or revoked. */
  fresh: Invite | undefined;
  making: boolean;
  make(): Promise<void>;
  revoke(code: string): Promise<void>;
}

export function useInvites(): Invites {
  const { api } = useAccount();
  const cache = useQueryClient();
  const open = useServerQuery(invitesQuery);
  const [freshCode, setFreshCode] = useState<string>();
  const [making, setMaking] = useState(false);

  function replace(code: string, invites: Invite[]): void {
    const queryKey = serverKey(...invitesQuery.key);

    cache.setQueryData<Invite[]>(queryKey, (listed = []) => [
      ...invites,
      ...listed.filter(other => other.code !== code)
    ]);
    void cache.invalidateQueries({ queryKey });
  }

  async function make(): Promise<void> {
    setMaking(true);
    await attempt(async () => {
      const invite = await createInvite(api, getRandomBytes);

      replace(invite.code, [invite]);
      setFreshCode(invite.code);
    });
    setMaking(false);
  }

  async function revoke(code: string): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('clients.invite.revokeTitle', { code }),
      message: t('clients.invite.revokeMessage'),
      confirm: t('clients.invite.revoke'),
      danger: true
    });

    if (confirmed && (await attempt(() => revokeInvite(api, code)))) {
      replace(code, []);
    }
  }

  return {
    open,
    fresh: open.data?.find(({ code }) => code === freshCode),
    making,
    make,
    revoke
  };
}
