import { t } from 'i18next';
import { Share } from 'react-native';

export const PASS_ON_BY: 'share' | 'copy' = 'share';

export async function passOnUsername(username: string): Promise<void> {
  await Share.share({ message: t('social.friends.invitation', { username }) });
}
