import { userSchema } from '@ironcue/domain/accounts/user';
import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import {
  inviteCodeSchema,
  invitePreviewSchema,
  inviteRequestSchema,
  inviteSchema,
  sharingSchema
} from '@ironcue/domain/coaching/invite';
import type { Context } from '@server/context';
import {
  acceptInvite,
  previewInvite
} from '@server/features/invites/accept.service';
import {
  createInvite,
  listInvites,
  revokeInvite
} from '@server/features/invites/invites.service';
import { slicePage } from '@server/lib/cursor';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

// Text that cannot be a code is just a wrong one.
const params = z.object({
  code: z
    .string()
    .transform(typed => inviteCodeSchema.safeParse(typed).data ?? '')
});

export function inviteRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'post',
        path: '/invite-codes',
        summary: 'Open an invite',
        body: inviteRequestSchema,
        reply: inviteSchema
      },
      ({ caller, body }) => createInvite(context, caller.userId, body.code)
    ),
    route(
      {
        method: 'get',
        path: '/invite-codes',
        summary: 'List your open invites',
        query: pageQuerySchema,
        reply: pageOf(inviteSchema)
      },
      async ({ caller, query }) =>
        slicePage(await listInvites(context, caller.userId), query)
    ),
    route(
      {
        method: 'get',
        path: '/invite-codes/:code',
        summary: 'See whose invite this is',
        params,
        reply: invitePreviewSchema
      },
      ({ caller, params: { code } }) =>
        previewInvite(context, caller.userId, code)
    ),
    route(
      {
        method: 'post',
        path: '/invite-codes/:code/accept',
        summary: 'Become this trainer’s client',
        params,
        body: sharingSchema.partial().optional(),
        reply: userSchema
      },
      ({ caller, params: { code }, body }) =>
        acceptInvite(context, caller.userId, code, body)
    ),
    route(
      {
        method: 'delete',
        path: '/invite-codes/:code',
        summary: 'Revoke an invite',
        params
      },
      ({ caller, params: { code } }) =>
        revokeInvite(context, caller.userId, code)
    )
  ];
}
