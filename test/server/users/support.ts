import { RESOURCES } from '@ironcue/domain/sync/resources';
import { digest } from '@server/lib/digest';
import { assignIn, itemsOf } from '@test/server/coaching/support';
import { openRoom } from '@test/server/live/support';
import { pushAll } from '@test/support/api-client';
import {
  assign,
  inDays,
  logWorkout,
  openInvite,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { FULL } from '@test/support/full-records';
import { changeOf } from '@test/support/records';
import { deletionOf } from '@test/support/sync';
import { expect } from 'vitest';

export function deleteAccount(account, password = account.password) {
  return account.delete('/users/me', { password });
}

export async function query({ context }, text: string, values = []) {
  return (await context.db.$client.query(text, values)).rows;
}

export async function listTables(server): Promise<string[]> {
  const tables = await query(
    server,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`
  );

  return tables.map(({ name }) => name);
}

/** The tables, in any schema, with the user's id, address or username anywhere in a row: plain, hashed or as bytes. */
export async function tablesNaming(server, { user }) {
  const marks = [user.id, user.email, user.username].flatMap(mark => [
    mark,
    digest(mark),
    Buffer.from(mark).toString('hex')
  ]);
  const naming = [];

  for (const table of await listTables(server)) {
    const rows = await query(
      server,
      `select from ${table} whole, unnest($1::text[]) mark where strpos(whole::text, mark) > 0 limit 1`,
      [marks]
    );

    if (rows.length > 0) {
      naming.push(table);
    }
  }

  return naming;
}

async function befriend(one, other) {
  const { body } = await one.post('/friendships', {
    username: other.user.username
  });

  await other.patch(`/friendships/${body.id}`, { status: 'accepted' });
}

async function trainAlone(server, account) {
  const templateId = await saveTemplate(account);

  await pushAll(account, [
    ...RESOURCES.map(resource =>
      changeOf(resource, { ...FULL[resource], id: 'full' })
    ),
    deletionOf('sets', 'gone', new Date().toISOString())
  ]);
  await assign(account, account, {
    programmeId: await saveProgramme(account, templateId),
    startDate: inDays(30)
  });
  await server.anonymous.post('/auth/reset', { email: account.email });
  await deleteAccount(account, 'a wrong password');
}

async function makeFriends(server, account) {
  const [friend, asked, blocked, blocker] = await Promise.all(
    Array.from({ length: 4 }, () => server.createAccount())
  );

  await befriend(friend, account);
  await account.post('/friendships', { username: asked.user.username });
  await account.post('/blocked-users', { username: blocked.user.username });
  await blocker.post('/blocked-users', { username: account.user.username });

  for (const [author, reader] of [
    [account, friend],
    [friend, account]
  ]) {
    await logWorkout(author, [{}], { shared: true });

    const [{ id }] = await itemsOf(reader, '/feed-items');

    expect((await reader.put(`/feed-items/${id}/like`)).status).toBeLessThan(
      300
    );
  }

  return { friend, asked };
}

/** A trainer and a client who have used every feature, and are now in a live workout. */
export async function tryEverything(server, role: 'trainer' | 'client') {
  const room = await openRoom(server.url);
  const { trainer, client, watcher, key } = room;
  const [done] = await assignIn(trainer, client, 0, 5);
  const { session } = await logWorkout(client, [{}], { assignmentId: done.id });
  const thread = `/sessions/${session.id}/comments?userId=${client.user.id}`;

  await trainer.post(thread, { text: 'Good depth' });
  await client.post(thread, { text: 'Thanks' });
  await watcher.send(key, 'message', { text: 'Chest up' }, key);
  await trainAlone(server, room[role]);

  return {
    ...room,
    ...(await makeFriends(server, room[role])),
    invite: await openInvite(trainer),
    done,
    thread
  };
}
