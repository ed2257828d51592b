import { DELETED_USER_ID } from '@ironcue/domain/accounts/user';
import { runNightly } from '@server/jobs';
import { itemsOf } from '@test/server/coaching/support';
import {
  deleteAccount,
  listTables,
  query,
  tablesNaming,
  tryEverything
} from '@test/server/users/support';
import { pushAll } from '@test/support/api-client';
import { logWorkout } from '@test/support/coaching';
import { at, deletionOf, it, withSync } from '@test/support/sync';
import { expect, onTestFinished, vi } from 'vitest';

/** Their rows last for moments. */
const FLEETING = ['public.socket_io_attachments', 'public.unreviewed_workouts'];
const OF_NO_USER = ['public.restores'];

it('leaves no row of a user who has used every feature, in any table', async ({
  server
}) => {
  const leavers = [
    (await tryEverything(server, 'client')).client,
    (await tryEverything(server, 'trainer')).trainer
  ];
  const naming = async () =>
    (
      await Promise.all(leavers.map(leaver => tablesNaming(server, leaver)))
    ).flat();
  const covered = [...(await naming()), ...FLEETING, ...OF_NO_USER];

  // A new table fails here until `tryEverything` fills it.
  expect(
    (await listTables(server)).filter(
      table => table.startsWith('public.') && !covered.includes(table)
    )
  ).toEqual([]);

  await Promise.all(leavers.map(leaver => deleteAccount(leaver)));
  await runNightly(server.context);
  expect(await naming()).toEqual([]);
}, 120_000);

it('empties a new table that has a foreign key, and the search finds one that has none', async ({
  server,
  lifter
}) => {
  await query(
    server,
    `create schema later;
     create table later.keyed (owner uuid references users on delete cascade);
     create table later.forgotten (data jsonb);
     insert into later.keyed values ('${lifter.user.id}');
     insert into later.forgotten values ('{"by": ["${lifter.user.username}"]}')`
  );
  onTestFinished(() => query(server, 'drop schema later cascade'));

  await deleteAccount(lifter);
  await runNightly(server.context);
  expect(await tablesNaming(server, lifter)).toEqual(['later.forgotten']);
});

it('leaves a deleted trainer’s client their history, past assignments and comments', async ({
  server
}) => {
  const { trainer, client, done, thread } = await tryEverything(
    server,
    'trainer'
  );
  const { pull } = withSync(client);
  const training = () =>
    Promise.all(['/sessions', '/sets'].map(path => itemsOf(client, path)));
  const before = await training();

  await deleteAccount(trainer);

  const { cursor } = await pull();

  await runNightly(server.context);
  expect(before[0]).toHaveLength(2);
  expect(await training()).toEqual(before);
  expect(await itemsOf(client, '/assignments')).toMatchObject([
    {
      id: done.id,
      status: 'done',
      workout: done.workout,
      trainerId: DELETED_USER_ID
    }
  ]);
  expect(
    (await itemsOf(client, thread)).toSorted((a, b) =>
      a.text.localeCompare(b.text)
    )
  ).toMatchObject([
    { text: 'Good depth', authorId: DELETED_USER_ID, authorName: '' },
    { text: 'Thanks', authorId: client.user.id, authorName: 'Maya' }
  ]);
  expect(
    new Set((await pull(cursor)).changes.map(({ resource }) => resource))
  ).toEqual(new Set(['assignments', 'comments', 'notifications']));
  expect(JSON.stringify(await pull())).not.toContain('Dana');
}, 120_000);

it('keeps the batches that it finished, goes on to other accounts, and resumes', async ({
  server,
  lifter
}) => {
  const other = await server.createAccount();
  const logged = vi
    .spyOn(server.context.logger, 'error')
    .mockImplementation(() => {});
  const left = async () =>
    (
      await query(server, 'select from tombstones where user_id = $1', [
        lifter.user.id
      ])
    ).length;

  await logWorkout(other);
  await pushAll(
    lifter,
    Array.from({ length: 4500 }, (_, n) => deletionOf('sets', `s${n}`, at(0)))
  );
  await query(
    server,
    `create function fail() returns trigger language plpgsql as $$ begin
       if (select count(*) from gone) = 500 then raise 'lost'; end if; return null; end $$;
     create trigger fail after delete on tombstones referencing old table as gone execute function fail()`
  );
  await deleteAccount(lifter);
  await deleteAccount(other);
  await runNightly(server.context);
  expect(await left()).toBe(500);
  expect(await tablesNaming(server, other)).toEqual([]);
  expect(logged).toHaveBeenCalledWith(
    expect.anything(),
    'account was not purged'
  );

  await query(server, 'drop function fail cascade');
  await runNightly(server.context);
  expect(await tablesNaming(server, lifter)).toEqual([]);
});
