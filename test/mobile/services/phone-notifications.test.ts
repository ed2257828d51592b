import { createPlatformAlarms } from '@/services/alarms/platform-alarms';
import { createPlatformPush } from '@/services/push/platform-push';
import {
  fire,
  phone,
  resetPhone,
  tap
} from '@test/mobile/services/expo-double';
import { beforeEach, expect, it, vi } from 'vitest';

const double = vi.hoisted(
  () => (name: string) => async () =>
    (await import('@test/mobile/services/expo-double'))[name]
);

vi.mock('expo-notifications', double('notifications'));
vi.mock('expo-background-task', double('backgroundTask'));
vi.mock('expo-task-manager', double('taskManager'));
vi.mock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }));
vi.mock('@assets/rest_over.wav', () => ({ default: 1 }));
vi.mock('expo-audio', () => ({}));
vi.mock('@/lib/haptics', () => ({}));
vi.mock('expo-linking', () => ({ openSettings() {} }));

beforeEach(resetPhone);

const NEWS = {
  id: 'n',
  kind: 'coaching',
  title: 'Title',
  body: 'Body',
  target: { screen: 'Inbox' }
};
const REMINDER = { ...NEWS, id: 'r', kind: 'reminder', atMs: 2e12 };
const REST = { title: 'Rest is over', body: '', atMs: 2e12, sound: true };

it('shows or schedules on each kind’s channel, and withdraws both but no rest alarm', async () => {
  const push = createPlatformPush();

  await createPlatformAlarms().schedule(REST);
  await push.send('maya', NEWS);
  await push.send('maya', REMINDER);

  expect([...phone.channels.keys()]).toEqual([
    'rest-sounding',
    'coaching',
    'reminder'
  ]);
  expect(phone.shown.get('maya.n').request).toMatchObject({
    content: { title: 'Title', body: 'Body' },
    trigger: { channelId: 'coaching' }
  });
  expect(phone.waiting.get('maya.r').trigger).toEqual({
    type: 'date',
    date: 2e12,
    channelId: 'reminder'
  });

  // As after a restart of the app.
  const outstanding = await createPlatformPush().outstanding();

  expect(outstanding).toEqual([
    { userId: 'maya', payload: REMINDER },
    { userId: 'maya', payload: NEWS }
  ]);

  await Promise.all(outstanding.map(push.withdraw));
  expect([...phone.waiting.keys(), ...phone.shown.keys()]).toEqual([
    'rest-over'
  ]);
});

it('shows news over the open app, but not the rest alarm', async () => {
  phone.inView = true;
  await createPlatformPush().send('maya', NEWS);
  await createPlatformAlarms().schedule(REST);
  await fire(phone.waiting.get('rest-over'));

  expect([...phone.shown.keys()]).toEqual(['maya.n']);
});

it('raises nothing without permission', async () => {
  phone.granted = false;
  await createPlatformPush().send('maya', NEWS);
  await createPlatformAlarms().schedule(REST);

  expect(phone.waiting.size + phone.shown.size).toBe(0);
});

it('reports each tap once, the one that launched the app too', async () => {
  const push = createPlatformPush();
  const opened = [];
  const listener = ({ payload }) => opened.push(payload.id);

  await push.send('maya', NEWS);
  await push.send('maya', { ...NEWS, id: 'later' });
  tap(phone.shown.get('maya.n'));

  const stop = push.onOpen(listener);

  tap(phone.shown.get('maya.n'));
  tap(phone.shown.get('maya.later'));
  stop();
  createPlatformPush().onOpen(listener);

  expect(opened).toEqual(['n', 'later']);
});

it('registers its task, and tells the system how each run went', async () => {
  const push = createPlatformPush();
  const logged = vi.spyOn(console, 'error').mockReturnValue();

  push.onWake(vi.fn().mockRejectedValueOnce(new Error('No disk.')));
  await push.register();

  const [[name, options]] = phone.registered;
  const run = phone.tasks.get(name);

  expect(options).toEqual({ minimumInterval: 15 });
  expect([await run(), await run()]).toEqual([2, 1]);
  expect(logged).toHaveBeenCalledOnce();

  await push.unregister();
  expect(phone.registered.size).toBe(0);
});
