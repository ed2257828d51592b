import { checkForNews } from '@/features/inbox/background-check.service';
import { unreadQuery } from '@/features/inbox/inbox.repository';
import { setMuted } from '@/features/inbox/muted.repository';
import { phoneOf, withPairs } from '@test/mobile/features/inbox/support';
import {
  assign,
  inDays,
  logWorkout,
  saveTemplate
} from '@test/support/coaching';
import { expect, it } from 'vitest';

const linkedPair = withPairs();

it('keeps a muted kind to the inbox, whether the app is open or woken', async () => {
  const { client, trainerPhone: phone } = await linkedPair();
  const app = await phone.launch();

  await Promise.all([
    setMuted(app.store, 'workoutFinished', true),
    setMuted(app.store, 'liked', true)
  ]);
  await logWorkout(client);
  await app.settle();
  await app.quit();

  const { session } = await logWorkout(client);

  await client.post(`/sessions/${session.id}/comments`, { text: 'Heavy' });
  await checkForNews(phone);
  expect(phone.push.sent).toMatchObject([{ body: 'Heavy' }]);

  const again = await phone.launch();

  expect(await unreadQuery.read(again.store)).toHaveLength(3);
  await setMuted(again.store, 'workoutFinished', false);
  await logWorkout(client, [{}], { name: 'Arms' });
  await again.settle();
  expect(phone.push.sent.slice(1)).toMatchObject([
    { title: 'Maya finished Arms' }
  ]);
});

it('takes reminders back when they are switched off, and restores them', async () => {
  const { trainer, client, clientPhone: phone } = await linkedPair();

  await assign(trainer, client, {
    templateId: await saveTemplate(trainer),
    dueDate: inDays(3)
  });

  const app = await phone.launch();
  const held = () => expect.poll(() => phone.push.held('reminder'));

  await held().toHaveLength(1);
  await setMuted(app.store, 'reminder', true);
  await held().toEqual([]);
  await checkForNews(phone);
  await held().toEqual([]);
  await setMuted(app.store, 'reminder', false);
  await held().toHaveLength(1);
});

it('starts waking a lifter with no trainer once a friend has been in touch', async () => {
  const { server, client } = await linkedPair();
  const lifter = await server.createAccount();
  const phone = await phoneOf(server.url, lifter);
  const app = await phone.launch();

  expect(phone.push.registered).toBe(false);
  await client.post('/friendships', { username: lifter.user.username });
  await app.settle();
  expect(phone.push.registered).toBe(true);
});
