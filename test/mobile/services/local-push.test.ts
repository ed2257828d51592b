import { createLocalPush } from '@dev/mobile/local-push';
import { createFakePush } from '@test/fakes/push';
import { expect, it } from 'vitest';

it('raises through the platform’s gateway and logs the calls, newest first', async () => {
  const platform = createFakePush();
  const push = createLocalPush(platform);
  const payload = {
    id: 'n',
    kind: 'coaching',
    title: 'Maya finished Legs',
    body: '1 set',
    target: { screen: 'Inbox' }
  };

  await push.register();
  await push.send('dana', payload);

  expect([platform.registered, platform.sent]).toEqual([true, [payload]]);
  expect(push.calls()).toMatchObject([
    { call: 'send · Maya finished Legs', detail: '1 set\nTo dana, now' },
    { call: 'register' }
  ]);
});
