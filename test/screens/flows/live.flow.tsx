import { press, type } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { aWorkout, changesOf } from '@test/support/records';
import { act, screen, waitFor } from '@testing-library/react-native';

const now = new Date().toISOString();
const workout = aWorkout([{ id: 'set', completed: false }], {
  state: 'active',
  liveEnabled: true,
  startedAt: now
});
const sessionId = workout.session.id;

function connectTo(realtime, events = []) {
  realtime.handle('join', () => ({
    ...workout,
    clientName: 'Maya',
    exercises: [],
    events,
    watched: true,
    restMsLeft: 600_000,
    serverTime: new Date().toISOString()
  }));

  return act(async () => realtime.emit('connect'));
}

test('a client accepts a suggestion from the banner', async () => {
  const { realtime, backend } = await openApp({
    profile: { role: 'client', trainerId: 'dana', allowLive: true },
    changes: changesOf(workout)
  });
  const payload = { setId: 'set', weight: 105 };

  await press(/^Return to /);
  await connectTo(realtime, [
    { id: 'a', sessionId, type: 'adjust', payload, at: now, accepted: null }
  ]);
  await screen.findByRole('button', { name: 'Accept', disabled: false });
  expect(screen.getByText('Watching')).toBeVisible();
  await press('Accept');

  await waitFor(() =>
    expect(backend.stored('sets')).toMatchObject([{ weight: 105 }])
  );
});

test('a trainer watches heart rate and rest, and sends a message', async () => {
  const { realtime, backend } = await openApp({ profile: { role: 'trainer' } });
  const room = { userId: 'maya', sessionId };
  const sent = [];
  const maya = {
    ...backend.user,
    id: 'maya',
    displayName: 'Maya',
    linkedAt: now,
    today: now.slice(0, 10),
    lastSessionAt: null,
    lastSessionDate: null,
    lastSyncAt: now,
    liveSessionId: sessionId,
    adherencePct: null,
    done: 0,
    missed: 0,
    next: null,
    attention: []
  };

  backend.routes['GET /clients'] = () => ({ items: [maya], nextCursor: null });
  realtime.handle('training', () => ({ items: [{ ...room, place: null }] }));
  realtime.handle('live', event => sent.push(event));
  await connectTo(realtime);
  await press('Clients', 'tab');
  await press('Watch Maya live · Just started');
  await screen.findByText(/^Resting/);
  await act(async () =>
    realtime.emit('live', {
      ...room,
      id: 'h',
      type: 'hr',
      payload: { bpm: 132 },
      at: now
    })
  );
  expect(screen.getByText('avg 132 · max 132')).toBeVisible();

  await type('Send a message', 'Chest up');
  await press('Send');
  expect(sent).toMatchObject([{ ...room, payload: { text: 'Chest up' } }]);
});
