import { press } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { act, screen, waitFor } from '@testing-library/react-native';

test('a log leaves the device only once the server has all of it', async () => {
  const app = await openApp();
  const kept = name => [...app.storage.diskOf(name).values()].join();

  async function remove() {
    await press('Remove from this device');
    await press('Remove');
  }

  act(() => app.network.setOnline(false));
  await press('Start empty workout');
  await press('Minimise workout');
  await press('Settings');
  await remove();
  expect(await screen.findByText(/so nothing was removed/)).toBeOnTheScreen();
  expect(kept('user')).toContain('active');

  act(() => app.network.setOnline(true));
  await remove();
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(kept('device') + kept('user')).toBe(''));
  expect(app.backend.stored('sessions')).toHaveLength(1);
});
