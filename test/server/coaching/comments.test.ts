import { commentReplySchema } from '@ironcue/domain/coaching/comment';
import { eventsOf, inboxOf, it, itemsOf } from '@test/server/coaching/support';
import { link, logWorkout } from '@test/support/coaching';
import { createLifter } from '@test/support/sync';
import { expect } from 'vitest';

async function threadOf(client, session = {}) {
  await logWorkout(client, [{}], { id: 'w', name: 'Legs', ...session });

  return `/sessions/w/comments?userId=${client.user.id}`;
}

it('lets both comment, tells the other side, and takes a retry once', async ({
  trainer,
  client
}) => {
  const thread = await threadOf(client);
  const first = (
    await trainer.post(thread, { text: ' <b>Nice</b> ', key: 'k' })
  ).body;

  expect(
    (await trainer.post(thread, { text: '<b>Nice</b>', key: 'k' })).body
  ).toEqual(first);
  await client.post(thread, { text: 'Thanks', key: 'k' });

  expect(
    commentReplySchema.array().parse(await itemsOf(trainer, thread))
  ).toMatchObject([
    { authorName: 'Dana', text: '<b>Nice</b>' },
    { authorName: 'Chris', text: 'Thanks' }
  ]);
  expect(await eventsOf(client)).toMatchObject([
    { kind: 'comment', sessionId: 'w', ownerId: client.user.id, name: 'Legs' }
  ]);
  expect(await eventsOf(trainer)).toMatchObject([
    { text: 'Thanks' },
    { kind: 'workoutFinished' }
  ]);
});

it('refuses empty and overlong text, and a session that the author cannot see', async ({
  trainer,
  client,
  lifter
}) => {
  const thread = await threadOf(client, {
    startedAt: '2020-01-01T10:00:00.000Z'
  });
  const statusOf = async (account, text) =>
    (await account.post(thread, { text })).status;

  expect([
    await statusOf(client, ' '),
    await statusOf(client, 'x'.repeat(2001))
  ]).toEqual([422, 422]);
  expect([await statusOf(trainer, 'Hi'), await statusOf(lifter, 'Hi')]).toEqual(
    [404, 404]
  );
  expect(await itemsOf(client, thread)).toEqual([]);
});

it('keeps what was said with one trainer from the next', async ({
  server,
  trainer,
  client
}) => {
  const thread = await threadOf(client);
  const next = await createLifter(server, { role: 'trainer' });

  await trainer.post(thread, { text: 'How is the knee?' });
  await client.post(thread, { text: 'Sore' });
  await client.delete('/users/me/trainer');
  await link(next, client, { shareHistory: true });

  expect(await itemsOf(next, thread)).toEqual([]);
  expect(await itemsOf(client, thread)).toHaveLength(2);
});

it('marks notifications read up to the newest seen, and only the caller’s own', async ({
  trainer,
  client
}) => {
  const thread = await threadOf(client);
  const [seen] = await inboxOf(trainer);

  await client.post(thread, { text: 'Later' });
  await client.post('/notifications/read', {
    ids: await trainer.ids('/notifications')
  });
  await trainer.post('/notifications/read', { upTo: seen.createdAt });

  expect(await inboxOf(trainer)).toMatchObject([
    { readAt: null },
    { readAt: expect.any(String) }
  ]);
});
