import { pageOf } from '@ironcue/domain/api';
import {
  blockedUserSchema,
  blockRequestSchema,
  friendRequestSchema,
  friendshipSchema,
  issuedIdSchema
} from '@ironcue/domain/social/friendship';
import type { Context } from '@server/context';
import {
  block,
  listBlocked,
  unblock
} from '@server/features/friends/blocks.service';
import {
  acceptFriendship,
  endFriendship,
  listFriendships,
  requestFriendship
} from '@server/features/friends/friends.service';
import { fullPageQuerySchema, slicePage } from '@server/lib/cursor';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

const params = z.object({ id: issuedIdSchema });

export function friendRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'post',
        path: '/friendships',
        summary: 'Ask someone to be your friend',
        body: friendRequestSchema,
        reply: friendshipSchema
      },
      ({ caller, body }) =>
        requestFriendship(context, caller.userId, body.username)
    ),
    route(
      {
        method: 'get',
        path: '/friendships',
        summary: 'List your friends and requests',
        query: fullPageQuerySchema,
        reply: pageOf(friendshipSchema)
      },
      async ({ caller, query }) =>
        slicePage(await listFriendships(context, caller.userId), query)
    ),
    route(
      {
        method: 'patch',
        path: '/friendships/:id',
        summary: 'Accept a request',
        params,
        body: z.object({ status: z.literal('accepted') }),
        reply: friendshipSchema
      },
      ({ caller, params: { id } }) =>
        acceptFriendship(context, caller.userId, id)
    ),
    route(
      {
        method: 'delete',
        path: '/friendships/:id',
        summary: 'Decline, cancel or unfriend',
        params
      },
      ({ caller, params: { id } }) => endFriendship(context, caller.userId, id)
    ),
    route(
      {
        method: 'post',
        path: '/blocked-users',
        summary: 'Block someone',
        body: blockRequestSchema
      },
      ({ caller, body }) => block(context, caller.userId, body)
    ),
    route(
      {
        method: 'get',
        path: '/blocked-users',
        summary: 'List the people you have blocked',
        query: fullPageQuerySchema,
        reply: pageOf(blockedUserSchema)
      },
      async ({ caller, query }) =>
        slicePage(await listBlocked(context, caller.userId), query)
    ),
    route(
      {
        method: 'delete',
        path: '/blocked-users/:id',
        summary: 'Unblock someone',
        params
      },
      ({ caller, params: { id } }) => unblock(context, caller.userId, id)
    )
  ];
}
