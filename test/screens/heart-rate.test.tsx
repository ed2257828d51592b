import { press } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { act, screen } from '@testing-library/react-native';

test('a monitor is paired once allowed, and connects when a workout starts', async () => {
  const { monitor, relaunch } = await openApp();

  monitor.set({ permitted: false, readings: 'silent' });
  await press('Settings');
  await press(/^Devices/);
  await press('Scan for monitors');
  expect(
    await screen.findByText(/isn’t allowed to use Bluetooth/)
  ).toBeVisible();

  await press('Open Settings');
  await press('Scan for monitors');
  await press(/^Connect to Armband 09C3.*Fair signal$/);
  expect(await screen.findByText('Connected')).toBeVisible();

  await relaunch();
  expect(monitor.isLinked()).toBe(false);
  await press('Start empty workout');
  await screen.findByRole('button', { name: 'Heart rate: Connected' });
  await act(async () => monitor.send([0, 140]));
  expect(
    screen.getByRole('button', { name: 'Heart rate: 140 bpm' })
  ).toBeVisible();

  await act(async () => monitor.set({ bluetooth: false }));
  expect(await screen.findByText('Monitor disconnected')).toBeVisible();
  expect(screen.getByText(/^Bluetooth is off/)).toBeVisible();
});
