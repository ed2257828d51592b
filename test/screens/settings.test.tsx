import { press, type } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { aWorkout, changesOf } from '@test/support/records';
import { act, screen, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';

const mockFault = create(() => ({ error: null }));

jest.mock('@/features/workout/components/workout-header', () => {
  const actual = jest.requireActual(
    '@/features/workout/components/workout-header'
  );

  return {
    WorkoutHeader(props) {
      const { error } = mockFault();

      if (error) {
        throw error;
      }

      return actual.WorkoutHeader(props);
    }
  };
});

async function openResting() {
  const app = await openApp({
    changes: changesOf(
      aWorkout([{ completed: false }, { completed: false }], {
        state: 'active',
        startedAt: new Date().toISOString()
      })
    )
  });

  await press(/^Return to /);
  act(() => app.network.setOnline(false));
  await type('Squat set 1 weight', '102.5');
  await press('Squat set 1 done', 'checkbox');
  await waitFor(() => expect(app.alarms.pending).not.toBeNull());

  return app;
}

test('a crash is reported, and the workout in progress is whole after a retry', async () => {
  const app = await openResting();
  const error = new Error('The header broke.');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});

  act(() => mockFault.setState({ error }));
  expect(
    await screen.findByText(/^This screen couldn’t be shown/)
  ).toBeVisible();
  expect(app.crashes.reported).toEqual([error]);
  quiet.mockRestore();

  mockFault.setState({ error: null });
  await press('Try again');
  await screen.findByRole('checkbox', {
    name: 'Squat set 1 done',
    checked: true
  });
  act(() => app.network.setOnline(true));
  await waitFor(() =>
    expect(app.backend.stored('sets')).toMatchObject([
      { weight: 102.5, completed: true },
      { completed: false }
    ])
  );
});

test('deleting the account wipes the device, but only once the server has done it', async () => {
  const app = await openResting();

  async function submit() {
    await press('Delete my account');
    await press('Delete');
  }

  app.backend.routes['DELETE /users/me'] = app.backend.endSignIns;
  await press('Minimise workout');
  await press('Settings');
  await press('Delete account');
  await type('Password', 'a long password');
  await submit();
  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Keep account')).toBeNull());
  expect(app.storage.diskOf('user').size).toBeGreaterThan(0);

  act(() => app.network.setOnline(true));
  await submit();
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(app.storage.diskOf('device').size).toBe(0));
  expect(app.storage.diskOf('user').size).toBe(0);
  expect(await app.tokens.read()).toBeNull();
  expect(app.alarms.pending).toBeNull();
  expect(screen.queryByText(/^You were signed out/)).toBeNull();
});
