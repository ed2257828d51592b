import { inviteMessage } from '@/features/clients/client-format.utils';
import { serverAddress } from '@/services/server-address';
import type { Invite } from '@ironcue/domain/coaching/invite';
import { Share } from 'react-native';

export const SEND_BY: 'share' | 'copy' = 'share';

export async function sendInvite(invite: Invite): Promise<void> {
  await Share.share({ message: inviteMessage(invite, serverAddress()) });
}
