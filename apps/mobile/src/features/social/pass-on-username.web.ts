import { toast } from '@/components/ui/toast';
import { t } from 'i18next';

export const PASS_ON_BY = 'copy';

export async function passOnUsername(username: string): Promise<void> {
  await navigator.clipboard.writeText(username);
  toast(t('social.friends.copied'));
}
