import { toast } from '@/components/ui/toast';
import type { Invite } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';

export const SEND_BY = 'copy';

export async function sendInvite({ code }: Invite): Promise<void> {
  await navigator.clipboard.writeText(code);
  toast(t('clients.invite.copied'));
}
