import { openApp } from '@test/screens/support/open-app';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

const item = {
  id: 'item',
  userId: 'ana',
  sessionId: 'monday',
  summary: { volumeKg: 1000, sets: 2, durationMin: 45, pbCount: 1 },
  likes: ['someone'],
  createdAt: '2026-03-02T18:00:00.000Z',
  localDate: '2026-03-02',
  user: { id: 'ana', displayName: 'Ana', username: 'ana' }
};

async function openSocial() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Social' }));

  return screen.findByRole('checkbox', { name: 'Like' });
}

test('keeps the feed over a restart offline, and takes back a like that could not be sent', async () => {
  const { backend, network, relaunch } = await openApp({
    profile: { units: 'lb' }
  });

  backend.routes['GET /feed-items'] = () => ({
    items: [item],
    nextCursor: null
  });
  backend.routes['PUT /feed-items/item/like'] = () => item.likes.push('user');
  await userEvent.press(await openSocial());
  await waitFor(() => expect(item.likes).toContain('user'));
  await screen.findByText('Liked by you and 1 other');

  await relaunch(() => network.setOnline(false));

  const like = await openSocial();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(/2,205\slb/)).toBeOnTheScreen();
  await userEvent.press(like);
  await screen.findByText(/^Can’t reach the server/);
  await waitFor(() => expect(like).toBeChecked());
});

test('shows no volume for a workout without weights', async () => {
  const { backend } = await openApp();

  backend.routes['GET /feed-items'] = () => ({
    items: [{ ...item, summary: { ...item.summary, volumeKg: 0 } }],
    nextCursor: null
  });
  await openSocial();

  expect(screen.getByText('Sets')).toBeOnTheScreen();
  expect(screen.queryByText('Volume')).toBeNull();
});
