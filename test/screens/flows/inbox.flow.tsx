import { openApp } from '@test/screens/support/open-app';
import { act, screen } from '@testing-library/react-native';

const payload = {
  id: 'n',
  kind: 'reminder',
  title: '',
  body: '',
  target: { screen: 'Inbox' }
};

test('opens the screen of the notification that launched the app, unless it is another account’s', async () => {
  const { push, backend, relaunch } = await openApp();

  await act(async () => push.tap({ userId: 'someone-else', payload }));
  expect(screen.queryByRole('heading', { name: 'Inbox' })).toBeNull();

  await relaunch(() =>
    push.tap({ userId: backend.signedIn().user.id, payload })
  );
  expect(
    await screen.findByRole('heading', { name: 'Inbox' })
  ).toBeOnTheScreen();

  await act(async () =>
    push.tap({
      userId: backend.signedIn().user.id,
      payload: { ...payload, target: { screen: 'Today' } }
    })
  );
  expect(
    await screen.findByRole('heading', { name: 'Today' })
  ).toBeOnTheScreen();
});
