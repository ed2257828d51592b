import { press, type } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { aWorkout, changesOf } from '@test/support/records';
import { act, screen, waitFor } from '@testing-library/react-native';

function openWithHistory() {
  const workout = aWorkout([{}], {
    name: 'Legs',
    startedAt: new Date().toISOString(),
    endedAt: null
  });

  return openApp({ changes: changesOf(workout) });
}

async function pick(name: string) {
  await press('Add exercise');
  await type('Search exercises', name);
  await press(name, 'checkbox');
  await press('Add 1 exercise');
}

test('a set logged offline survives a kill and an ended sign-in, then syncs', async () => {
  const app = await openApp();

  act(() => app.network.setOnline(false));
  await press('Start empty workout');
  await pick('Squat');
  await type('Squat set 1 weight', '102,5');
  await type('Squat set 1 reps', '5');
  await press('Squat set 1 done', 'checkbox');
  await screen.findByRole('checkbox', {
    name: 'Squat set 1 done',
    checked: true
  });

  app.backend.endSignIns();
  await app.relaunch();
  act(() => app.network.setOnline(true));
  await type('Password', 'a long password');
  await press('Sign in');
  await press(/^Return to /);
  await press('Finish');

  expect(
    await screen.findByRole('heading', { name: 'Workout complete' })
  ).toBeVisible();
  await waitFor(() =>
    expect(app.backend.stored('sessions')).toMatchObject([
      { state: 'finished' }
    ])
  );
  expect(app.backend.stored('sets')).toMatchObject([
    { weight: 102.5, reps: 5, completed: true }
  ]);
});

test('a template is built, and its workout shows last time', async () => {
  const { backend } = await openWithHistory();

  await press('New template');
  await type('Template name', 'Lower');
  await pick('Squat');
  await press('Start');

  expect(await screen.findByText('last: 100 kg × 5')).toBeVisible();
  await waitFor(() =>
    expect(backend.stored('templates')).toMatchObject([
      { name: 'Lower', items: [{ exerciseId: 'squat' }] }
    ])
  );
});

test('the body map leads to an exercise and its instructions', async () => {
  await openApp();
  await press('Library', 'tab');
  await press('Body map');
  await press('Back', 'radio');
  await press('Lats');
  await press('Assisted Pull-Up');

  expect(
    await screen.findByRole('heading', { name: 'How to do it' })
  ).toBeVisible();
});

test('editing a past set moves the estimate in Progress', async () => {
  await openWithHistory();
  await press('History', 'tab');
  await press(/^Legs/);
  await press('Edit');
  await type('Squat set 1 weight', '110');
  await press('Save');
  await screen.findByRole('button', { name: 'Repeat workout' });
  await press('Back');
  await press('Progress', 'tab');

  expect(await screen.findAllByText('128.3 kg')).not.toHaveLength(0);

  await press('Achievements', 'radio');

  expect(await screen.findByText('Day one')).toBeVisible();
});
