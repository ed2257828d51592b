import { bodyStatRecords } from '@dev/server/demo/body-stats';
import {
  CLIENT_STORIES,
  type ClientStory
} from '@dev/server/demo/client-stories';
import {
  openDemoAccount,
  pushRecords,
  send,
  type DemoAccount,
  type DemoTarget
} from '@dev/server/demo/demo-account';
import {
  completionOf,
  PROGRAMME_ID,
  STRENGTH_BLOCK
} from '@dev/server/demo/strength-block';
import { DEMO_USERS } from '@dev/server/demo/users';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { makeInviteCode } from '@ironcue/domain/coaching/invite';
import { localDateOf, shiftDate } from '@ironcue/domain/dates';
import { runNightly } from '@server/jobs';
import { randomBytes } from 'node:crypto';

// The API dates links, syncs and notices to now, so the past is put in by SQL.

async function addClient(
  target: DemoTarget,
  trainer: DemoAccount,
  story: ClientStory
): Promise<void> {
  const {
    profile,
    startedDaysAgo,
    skipped = 0,
    silentDays = 0,
    comments = []
  } = story;
  const pool = target.context.db.$client;
  const login = story.login ?? {
    ...DEMO_USERS.client,
    email: `${profile.username}@ironcue.test`
  };
  const client = await openDemoAccount(target, login, profile);
  const { id, trainerId } = client.user;

  if (!trainerId) {
    const code = makeInviteCode(randomBytes);

    await send(trainer, 'POST', '/invite-codes', { code });
    await send(client, 'POST', `/invite-codes/${code}/accept`, {});
  }

  if (!startedDaysAgo) {
    return;
  }

  const today = localDateOf(new Date());
  const startDate = shiftDate(today, -startedDaysAgo);
  const { items } = await send<{ items: Assignment[] }>(
    trainer,
    'POST',
    '/assignments',
    { clientIds: [id], programmeId: PROGRAMME_ID, startDate }
  );
  const past = items.filter(({ dueDate }) => dueDate < today);
  const done = past.slice(0, past.length - skipped);

  await pool.query('update users set linked_at = $2 where id = $1', [
    id,
    `${shiftDate(startDate, -2)}T12:00Z`
  ]);
  await pushRecords(client, [
    ...done.flatMap(completionOf),
    ...bodyStatRecords(startDate, Math.floor((startedDaysAgo - silentDays) / 7))
  ]);
  await pool.query(
    `update sync_counters set synced_at = now() - $2 * interval '1 day' where user_id = $1`,
    [id, silentDays]
  );

  for (const [turn, text] of comments.entries()) {
    await send(
      turn % 2 === 0 ? trainer : client,
      'POST',
      `/sessions/${done.at(-1)!.id}/comments?userId=${id}`,
      { text, key: `demo-${turn}` }
    );
  }
}

export async function addTrainer(target: DemoTarget): Promise<void> {
  const trainer = await openDemoAccount(target, DEMO_USERS.trainer, {
    role: 'trainer',
    displayName: 'Dana Whitfield',
    username: 'dana.whitfield'
  });

  await pushRecords(trainer, STRENGTH_BLOCK);

  for (const story of CLIENT_STORIES) {
    await addClient(target, trainer, story);
  }

  await runNightly(target.context);
  await target.context.db.$client.query(
    `update notifications set created_at = ended_at,
       read_at = case when ended_at < now() - interval '3 days' then ended_at end
     from sessions
     where notifications.user_id = $1 and event ->> 'kind' = 'workoutFinished'
       and sessions.user_id = from_id and sessions.id = event ->> 'sessionId'`,
    [trainer.user.id]
  );
}
