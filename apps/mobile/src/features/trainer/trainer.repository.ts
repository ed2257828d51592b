import type { ServerQuery } from '@/providers/server-query';
import type { Api } from '@/services/api/api';
import { userSchema } from '@ironcue/domain/accounts/user';
import {
  linkedPersonSchema,
  type LinkedPerson
} from '@ironcue/domain/coaching/client';
import {
  invitePreviewSchema,
  type InvitePreview,
  type Sharing
} from '@ironcue/domain/coaching/invite';

const TRAINER = '/users/me/trainer';

/** Keyed by id, so that a new trainer never shows under the last one's name. */
export function trainerQuery(trainerId: string): ServerQuery<LinkedPerson> {
  return {
    key: ['trainer', trainerId],
    read: api =>
      api.request({ method: 'GET', path: TRAINER, reply: linkedPersonSchema })
  };
}

export function previewInvite(api: Api, code: string): Promise<InvitePreview> {
  return api.request({
    method: 'GET',
    path: `/invite-codes/${code}`,
    reply: invitePreviewSchema
  });
}

export async function acceptInvite(
  api: Api,
  code: string,
  body: Sharing
): Promise<void> {
  await api.request({
    method: 'POST',
    path: `/invite-codes/${code}/accept`,
    body,
    reply: userSchema
  });
}

export function leaveTrainer(api: Api): Promise<void> {
  return api.request({ method: 'DELETE', path: TRAINER });
}
