import type { ServerQuery } from '@/providers/server-query';
import type { Api } from '@/services/api/api';
import { readAllPages } from '@/services/api/read-all-pages';
import {
  blockedUserSchema,
  friendshipSchema,
  type BlockedUser,
  type BlockRequest,
  type Friendship
} from '@ironcue/domain/social/friendship';

export const friendshipsQuery: ServerQuery<Friendship[]> = {
  key: ['friends', 'all'],
  read: api => readAllPages(api, '/friendships', friendshipSchema)
};

export const blockedQuery: ServerQuery<BlockedUser[]> = {
  key: ['friends', 'blocked'],
  read: api => readAllPages(api, '/blocked-users', blockedUserSchema)
};

export function postRequest(api: Api, username: string): Promise<Friendship> {
  return api.request({
    method: 'POST',
    path: '/friendships',
    body: { username },
    reply: friendshipSchema
  });
}

export function acceptRequest(api: Api, id: string): Promise<void> {
  return api.request({
    method: 'PATCH',
    path: `/friendships/${id}`,
    body: { status: 'accepted' }
  });
}

export function deleteFriendship(api: Api, id: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/friendships/${id}` });
}

export function postBlock(api: Api, body: BlockRequest): Promise<void> {
  return api.request({ method: 'POST', path: '/blocked-users', body });
}

export function deleteBlock(api: Api, userId: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/blocked-users/${userId}` });
}
