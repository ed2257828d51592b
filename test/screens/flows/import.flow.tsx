import { openApp } from '@test/screens/support/open-app';
import { strongLog, THREE_DAYS } from '@test/support/training-logs';
import { screen, userEvent } from '@testing-library/react-native';

async function press(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

test('imports a log from an empty History', async () => {
  const { files } = await openApp();

  files.offer('strong.csv', strongLog(THREE_DAYS));
  await press('tab', 'History');
  await press('button', /^Import your history/);
  await press('button', 'Choose a file');
  await press('radio', 'Kilograms');
  await press('button', 'Preview');
  await press('button', 'Import 3 workouts');

  expect(
    await screen.findByText('3 workouts · 6 sets · 1 custom exercise')
  ).toBeOnTheScreen();
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();

  await press('button', 'See history');
  await press('button', 'See your latest, in March 2025');
  expect(await screen.findAllByText('Evening')).toHaveLength(3);
});
