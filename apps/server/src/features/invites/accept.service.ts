import type { User } from '@ironcue/domain/accounts/user';
import {
  requireFreeLifter,
  type Invite,
  type InvitePreview,
  type Sharing
} from '@ironcue/domain/coaching/invite';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { Transaction } from '@server/db/client';
import { readPerson } from '@server/features/access/people.repository';
import { inviteQuotas } from '@server/features/invites/invites.quotas';
import {
  findInvite,
  spendInvite
} from '@server/features/invites/invites.repository';
import { inviteOf } from '@server/features/invites/invites.service';
import { notify } from '@server/features/notifications/notifications.service';
import { limitFailures } from '@server/features/rate-limits/rate-limits.service';
import {
  writeWithin,
  type Saved
} from '@server/features/sync/server-write.service';
import {
  lockAccount,
  readAccount,
  updateAccount,
  type Account
} from '@server/features/users/users.repository';
import { userOf } from '@server/features/users/users.service';

export function previewInvite(
  context: Context,
  userId: string,
  code: string
): Promise<InvitePreview> {
  const { db, clock } = context;

  return limitFailures(context, inviteQuotas(userId), async () => {
    const invite = await findInvite(db, code);
    const trainer = invite && (await readPerson(db, invite.trainerId));

    if (!invite || !trainer?.isTrainer) {
      throw new Refusal('invite_wrong', 'code');
    }

    if (invite.used || invite.expiresAt <= clock.now()) {
      throw new Refusal(invite.used ? 'invite_used' : 'invite_expired', 'code');
    }

    return {
      ...inviteOf(invite),
      trainerName: trainer.name,
      trainerUsername: trainer.username
    };
  });
}

async function link(
  context: Context,
  tx: Transaction,
  userId: string,
  { code, trainerId }: Invite,
  sharing: Partial<Sharing>
): Promise<Saved<Account>> {
  // A trainer's account is always locked before a client's. Neither role can now change.
  const trainer = await lockAccount(tx, trainerId);

  requireFreeLifter(await lockAccount(tx, userId));

  if (trainer.role !== 'trainer') {
    throw new Refusal('invite_wrong', 'code');
  }

  if (!(await spendInvite(tx, code))) {
    throw new Refusal('invite_used', 'code');
  }

  return writeWithin(context, tx, [userId, trainerId], async write => {
    write.tell(userId);
    notify(context, write, {
      to: trainerId,
      from: await readPerson(tx, userId),
      event: { kind: 'clientJoined' }
    });

    return updateAccount(tx, userId, {
      ...sharing,
      role: 'client',
      trainerId,
      linkedAt: write.now
    });
  });
}

export async function acceptInvite(
  context: Context,
  userId: string,
  code: string,
  sharing: Partial<Sharing> = {}
): Promise<User> {
  const invite = await previewInvite(context, userId, code);

  // Before any lock too, or two trainers with each other's codes could deadlock.
  requireFreeLifter(await readAccount(context.db, userId));

  const { result, announce } = await context.db.transaction(tx =>
    link(context, tx, userId, invite, sharing)
  );

  announce();

  return userOf(result);
}
