import type { ServerQuery } from '@/providers/server-query';
import { ApiError, type Api } from '@/services/api/api';
import { readAllPages } from '@/services/api/read-all-pages';
import {
  inviteSchema,
  makeInviteCode,
  type Invite
} from '@ironcue/domain/coaching/invite';

const TRIES = 3;

export const invitesQuery: ServerQuery<Invite[]> = {
  key: ['invites'],
  read: api => readAllPages(api, '/invite-codes', inviteSchema)
};

/** Draws another code if someone already has this one. */
export async function createInvite(
  api: Api,
  randomBytes: (count: number) => Uint8Array
): Promise<Invite> {
  for (let tried = 1; ; tried++) {
    try {
      return await api.request({
        method: 'POST',
        path: '/invite-codes',
        body: { code: makeInviteCode(randomBytes) },
        reply: inviteSchema
      });
    } catch (error) {
      const taken =
        error instanceof ApiError && error.body.code === 'invite_taken';

      if (!taken || tried === TRIES) {
        throw error;
      }
    }
  }
}

export function revokeInvite(api: Api, code: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/invite-codes/${code}` });
}
