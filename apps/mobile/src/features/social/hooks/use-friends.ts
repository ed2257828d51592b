import {
  blockedQuery,
  friendshipsQuery
} from '@/features/social/friends.repository';
import { useUser } from '@/providers/account-context';
import { useServerQuery } from '@/providers/server-query';
import {
  relationOf,
  type BlockedUser,
  type Friendship,
  type Relation
} from '@ironcue/domain/social/friendship';
import type { UseQueryResult } from '@tanstack/react-query';

export type Circle = Record<Relation, Friendship[]>;

export function useCircle(): {
  circle: Circle | undefined;
  query: UseQueryResult;
} {
  const { id } = useUser();
  const query = useServerQuery(friendshipsQuery);
  const { data } = query;
  const those = (relation: Relation): Friendship[] =>
    (data ?? []).filter(friendship => relationOf(friendship, id) === relation);

  return {
    query,
    circle: data && {
      friend: those('friend'),
      received: those('received'),
      sent: those('sent')
    }
  };
}

export function useBlocked(): BlockedUser[] {
  return useServerQuery(blockedQuery).data ?? [];
}
