import { askToConfirm } from '@/components/ui/question';
import { toast } from '@/components/ui/toast';
import {
  acceptRequest,
  deleteBlock,
  deleteFriendship,
  postBlock,
  postRequest
} from '@/features/social/friends.repository';
import { FEED_KEY } from '@/features/social/hooks/use-feed';
import { nameOf } from '@/features/social/social-format.utils';
import { useAccount } from '@/providers/account-context';
import { serverKey } from '@/providers/server-query';
import type { Friendship } from '@ironcue/domain/social/friendship';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

interface FriendActions extends Record<
  'accept' | 'drop' | 'unfriend' | 'block',
  (friendship: Friendship) => Promise<void>
> {
  request(username: string): Promise<void>;
  blockNamed(username: string): Promise<void>;
  unblock(userId: string): Promise<void>;
}

function confirmed(
  action: 'unfriend' | 'block',
  { user }: Friendship
): Promise<boolean> {
  return askToConfirm({
    title: t(`social.friends.${action}.title`, { who: nameOf(user) }),
    message: t(`social.friends.${action}.message`),
    confirm: t(`social.friends.${action}.confirm`),
    danger: true
  });
}

/** Each resolves once the lists show the change, or rejects with why it failed. */
export function useFriendActions(): FriendActions {
  const { api } = useAccount();
  const client = useQueryClient();

  function reread(): Promise<void> {
    void client.invalidateQueries({ queryKey: FEED_KEY, refetchType: 'all' });

    return client.invalidateQueries({ queryKey: serverKey('friends') });
  }

  return {
    async request(username) {
      const { status, user } = await postRequest(api, username);

      await reread();
      toast(
        t(`social.friends.${status === 'accepted' ? 'made' : 'sent'}`, {
          who: nameOf(user)
        })
      );
    },
    accept: ({ id }) => acceptRequest(api, id).then(reread),
    drop: ({ id }) => deleteFriendship(api, id).then(reread),
    async unfriend(friendship) {
      if (await confirmed('unfriend', friendship)) {
        await deleteFriendship(api, friendship.id).then(reread);
      }
    },
    async block(friendship) {
      const { username } = friendship.user;

      if (await confirmed('block', friendship)) {
        // By name where there is one, which works even if they withdraw meanwhile.
        await postBlock(
          api,
          username ? { username } : { friendshipId: friendship.id }
        ).then(reread);
      }
    },
    blockNamed: username => postBlock(api, { username }).then(reread),
    unblock: userId => deleteBlock(api, userId).then(reread)
  };
}
