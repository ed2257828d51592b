import { toast } from '@/components/ui/toast';
import { inviteMessage } from '@/features/clients/client-format.utils';
import type { Invite } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';

export const SEND_BY = 'copy';

export async function sendInvite(invite: Invite): Promise<void> {
  await navigator.clipboard.writeText(inviteMessage(invite, location.origin));
  toast(t('clients.invite.copied'));
}
