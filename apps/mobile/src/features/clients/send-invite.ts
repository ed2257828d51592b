import { expiryText } from '@/features/clients/client-format.utils';
import type { Invite } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';
import { Share } from 'react-native';

export const SEND_BY: 'share' | 'copy' = 'share';

export async function sendInvite(invite: Invite): Promise<void> {
  await Share.share({
    message: t('clients.invite.message', {
      code: invite.code,
      expiry: expiryText(invite)
    })
  });
}
