import { press } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

test('a running app takes an invite link, and tries again if it had no signal', async () => {
  const { backend, network } = await openApp();

  backend.routes['GET /invite-codes/ABC234'] = () => ({
    code: 'ABC234',
    trainerId: 'dana',
    trainerName: 'Dana',
    trainerUsername: 'dana',
    expiresAt: new Date()
  });
  await act(async () => {
    network.setOnline(false);
    Linking.addEventListener.mock.calls.forEach(([, hear]) =>
      hear({ url: 'https://gym.example/app/join/ABC234' })
    );
  });
  await screen.findByText(/^Can’t reach the server/);
  act(() => network.setOnline(true));
  await press('Try again');

  expect(await screen.findByText('Dana')).toBeOnTheScreen();
});
