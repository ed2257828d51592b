import {
  markAssignedRead,
  markRead,
  readMarks,
  unreadCountQuery,
  unreadQuery
} from '@/features/inbox/inbox.repository';
import { keepNotificationsOf } from '@/features/inbox/notifications.service';
import { runNightly } from '@server/jobs';
import { phoneOf, withPairs } from '@test/mobile/features/inbox/support';
import { pushAll } from '@test/support/api-client';
import {
  assign,
  inDays,
  logWorkout,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { changesOf } from '@test/support/records';
import { expect, it } from 'vitest';

const linkedPair = withPairs();
const titles = payloads => payloads.map(({ title }) => title);

it('raises nothing for a first sync, then each workout once, in the reader’s units', async () => {
  const { client, trainerPhone } = await linkedPair({ units: 'lb' });
  const { push } = trainerPhone;

  await logWorkout(client, [{ weight: 100, reps: 5 }]);

  const app = await trainerPhone.launch();

  expect(await unreadCountQuery.read(app.store)).toBe(1);
  expect(push.sent).toEqual([]);

  const { session, sets } = await logWorkout(
    client,
    [{ weight: 110, reps: 5 }],
    { name: 'Legs' }
  );

  await app.settle();
  expect(push.sent).toMatchObject([
    {
      title: 'Maya finished Legs',
      body: expect.stringContaining(
        '1 set · 1,213 lb\nNew best on Squat: Heaviest weight 242.51 lb · Estimated 1RM 282.9 lb'
      ),
      target: {
        screen: 'ClientSession',
        clientId: client.user.id,
        sessionId: session.id
      }
    }
  ]);

  await pushAll(
    client,
    changesOf(
      { session, sets: [{ ...sets[0], reps: 6 }] },
      new Date().toISOString()
    )
  );
  await app.settle();
  await app.quit();
  // Pulled from the top, as after a restore of the server.
  trainerPhone.storage.diskOf(client.user.trainerId).delete('sync/position');
  await trainerPhone.launch();
  expect(push.sent).toHaveLength(1);
});

it('words assignments, missed workouts and comments, each with its screen', async () => {
  const { server, trainer, client, trainerPhone, clientPhone } =
    await linkedPair();
  const { session } = await logWorkout(client, [{}], { name: '' });
  const apps = [await trainerPhone.launch(), await clientPhone.launch()];

  await assign(trainer, client, {
    programmeId: await saveProgramme(trainer, await saveTemplate(trainer), {
      weeks: 1
    }),
    startDate: inDays(-6)
  });
  await runNightly(server.context);
  await trainer.post(
    `/sessions/${session.id}/comments?userId=${client.user.id}`,
    {
      text: '<b>{{who}}</b>'
    }
  );
  await Promise.all(apps.map(app => app.settle()));

  expect(clientPhone.push.sent).toMatchObject([
    {
      title: 'Dana assigned you Strength block',
      body: expect.stringMatching(/^2 workouts from \w+day/),
      target: { screen: 'Schedule' }
    },
    {
      title: 'Dana commented on Workout',
      body: '<b>{{who}}</b>',
      target: { screen: 'SessionDetail', sessionId: session.id }
    }
  ]);
  expect(trainerPhone.push.sent).toMatchObject([
    {
      title: 'Maya missed 2 workouts',
      target: { screen: 'Client', clientId: client.user.id }
    }
  ]);
});

it('raises a workout again if it is moved and then missed again', async () => {
  const { server, trainer, client, trainerPhone } = await linkedPair();
  const app = await trainerPhone.launch();
  const [{ id }] = await assign(trainer, client, {
    templateId: await saveTemplate(trainer),
    dueDate: inDays(-2)
  });

  await runNightly(server.context);
  await app.settle();
  await trainer.patch(`/assignments/${id}`, { dueDate: inDays(1) });
  await trainer.patch(`/assignments/${id}`, { dueDate: inDays(-1) });
  await runNightly(server.context);
  await app.settle();

  expect(titles(trainerPhone.push.sent)).toEqual([
    'Maya missed Legs',
    'Maya missed Legs'
  ]);
});

it('raises one notification for many that arrive together', async () => {
  const { client, trainerPhone } = await linkedPair();
  const app = await trainerPhone.launch();

  for (let count = 0; count < 6; count++) {
    await logWorkout(client);
  }

  await app.settle();
  expect(trainerPhone.push.sent).toMatchObject([
    { body: 'You have 6 unread updates.', target: { screen: 'Inbox' } }
  ]);
});

it('takes back what it showed of a client who unlinks', async () => {
  const { client, trainerPhone } = await linkedPair();
  const app = await trainerPhone.launch();

  await logWorkout(client, [{}], { name: 'Legs' });
  await app.settle();
  expect(titles(trainerPhone.push.held())).toEqual(['Maya finished Legs']);

  await client.delete('/users/me/trainer');
  await app.settle();
  expect(titles(trainerPhone.push.held())).toEqual([
    'A client is no longer linked to you'
  ]);
});

it('reads offline, across a restart, and tells the server later', async () => {
  const { client, trainerPhone } = await linkedPair();
  let app = await trainerPhone.launch();

  for (const name of ['A', 'B', 'C']) {
    await logWorkout(client, [{}], { name });
  }

  await app.settle();
  trainerPhone.network.setOnline(false);

  const [newest, middle] = await unreadQuery.read(app.store);

  await markRead(app.store, { ids: [middle.id] });
  await app.settle();
  expect(await unreadCountQuery.read(app.store)).toBe(2);
  expect(titles(trainerPhone.push.held())).toEqual([
    'Maya finished A',
    'Maya finished C'
  ]);

  await markRead(app.store, { upTo: newest.createdAt });
  await app.quit();
  await logWorkout(client, [{}], { name: 'Unseen' });
  app = await trainerPhone.launch();
  expect(await unreadCountQuery.read(app.store)).toBe(0);

  trainerPhone.network.setOnline(true);
  await expect.poll(() => readMarks(app.store), { timeout: 20_000 }).toBeNull();
  expect(await app.store.notifications.latestUnread(9)).toMatchObject([
    { event: { name: 'Unseen' } }
  ]);
});

it('asks a lone lifter for permission only once a workout is due, and only once', async () => {
  const { server } = await linkedPair();
  const lifter = await server.createAccount();
  const phone = await phoneOf(server.url, lifter);
  const app = await phone.launch();

  expect([phone.alarms.questions, phone.push.registered]).toEqual([0, false]);

  await assign(lifter, lifter, {
    templateId: await saveTemplate(lifter),
    dueDate: inDays(3)
  });
  await app.settle();
  await app.quit();
  await phone.launch();
  expect([phone.alarms.questions, phone.push.registered]).toEqual([1, true]);
});

it.each([null, 'someone-else'])(
  'clears notifications and reminders when the user becomes %s',
  async userId => {
    const { trainer, client, clientPhone } = await linkedPair();
    const { push } = clientPhone;
    const app = await clientPhone.launch();

    await assign(trainer, client, {
      templateId: await saveTemplate(trainer),
      dueDate: inDays(3)
    });
    await app.settle();
    await app.quit();
    await keepNotificationsOf(push, client.user.id);
    expect(push.held()).toHaveLength(2);

    await keepNotificationsOf(push, userId);
    expect(push.held()).toEqual([]);
    expect(push.registered).toBe(userId !== null);
  }
);

it('counts only the started workout’s assignment as read', async () => {
  const { trainer, client, clientPhone } = await linkedPair();
  const templateId = await saveTemplate(trainer);
  const [started] = await assign(trainer, client, {
    templateId,
    dueDate: inDays(0)
  });

  await assign(trainer, client, { templateId, dueDate: inDays(1) });

  const { store } = await clientPhone.launch();

  await markAssignedRead(store, started.id);
  expect(await unreadQuery.read(store)).toMatchObject([
    { event: { dueDate: inDays(1) } }
  ]);
});
