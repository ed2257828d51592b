import type { Invite } from '@ironcue/domain/coaching/invite';
import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import { requireTrainer } from '@server/features/access/access.service';
import { inviteQuotas } from '@server/features/invites/invites.quotas';
import {
  deleteExpiredBefore,
  deleteInvites,
  findOpenInvites,
  insertInvite,
  type InviteRow
} from '@server/features/invites/invites.repository';
import { limitFailures } from '@server/features/rate-limits/rate-limits.service';
import { addHours } from 'date-fns/addHours';

/** For this long after it expires, a code says that it was used or has expired. */
const REMEMBERED_DAYS = 90;

export function inviteOf({ code, trainerId, expiresAt }: InviteRow): Invite {
  return { code, trainerId, expiresAt: expiresAt.toISOString() };
}

export async function listInvites(
  context: Context,
  trainerId: string
): Promise<Invite[]> {
  await requireTrainer(context, trainerId);

  return (
    await findOpenInvites(context.db, trainerId, context.clock.now())
  ).map(inviteOf);
}

export async function createInvite(
  context: Context,
  trainerId: string,
  code: string
): Promise<Invite> {
  if ((await listInvites(context, trainerId)).length >= LIMITS.openInvites) {
    throw new Refusal('too_many_invites');
  }

  return limitFailures(context, inviteQuotas(trainerId), async () => {
    const expiresAt = addHours(context.clock.now(), 24 * LIMITS.inviteDays);
    const invite = await insertInvite(context.db, {
      code,
      trainerId,
      expiresAt
    });

    if (!invite) {
      throw new Refusal('invite_taken', 'code');
    }

    return inviteOf(invite);
  });
}

export async function revokeInvite(
  { db }: Context,
  trainerId: string,
  code: string
): Promise<void> {
  if (!(await deleteInvites(db, trainerId, code))) {
    throw new Refusal('not_found');
  }
}

export function forgetOldInvites({ db, clock }: Context): Promise<void> {
  return deleteExpiredBefore(db, addHours(clock.now(), -24 * REMEMBERED_DAYS));
}
