import { followTrainer } from '@/features/live/coached.service';
import {
  answerCues,
  dropOthersCues,
  keepCues,
  readTray,
  waitingQuery
} from '@/features/live/cues.repository';
import { acceptProposal } from '@/features/live/proposals.repository';
import { createReporter } from '@/features/live/reports.service';
import { beginRest } from '@/features/rest/rest.repository';
import { createSocketRealtime } from '@/services/realtime/socket-realtime';
import { finished, withSession } from '@ironcue/domain/lifecycle/finish';
import { tickSet } from '@ironcue/domain/logging/set-edits';
import { openRoom, soon } from '@test/server/live/support';
import { startDevice } from '@test/support/device';
import { it } from '@test/support/sync';
import { expect, onTestFinished, vi } from 'vitest';

const DEADLIFTS = {
  exerciseId: 'deadlift',
  targetSets: 2,
  targetReps: 8,
  targetWeight: 90
};

async function syncedDevice(url, client, options = {}) {
  const device = await startDevice(url, client, { online: false, ...options });

  onTestFinished(() => device.close());
  await device.syncOnce();

  return device;
}

function follow(url, { token, user }, device, trainerId = 'dana') {
  const connection = createSocketRealtime(url).connect(token);
  const stop = followTrainer({
    ...device,
    connection,
    userId: user.id,
    trainerId,
    onSharing: vi.fn()
  });

  function disconnect() {
    stop();
    connection.close();
  }

  onTestFinished(disconnect);

  return disconnect;
}

function tick({ store }, { sessionId }, setId) {
  return store.workouts.update(sessionId, workout =>
    tickSet(workout, setId, new Date().toISOString())
  );
}

it('applies proposals once when two devices accept them, and undoes no tick', async ({
  server
}) => {
  const { client, watcher, key, workout } = await openRoom(server.url, {
    sets: [{}]
  });
  const setId = workout.sets[0].id;
  const { event: adjustment } = await watcher.send(key, 'adjust', {
    setId,
    weight: 105
  });
  const { event: addition } = await watcher.send(key, 'addExercise', DEADLIFTS);
  const phone = await syncedDevice(server.url, client);
  const tablet = await syncedDevice(server.url, client);

  async function acceptAll({ store }) {
    for (const proposal of [adjustment, addition, addition]) {
      await acceptProposal(store, proposal, 'kg', new Date());
    }
  }

  await acceptAll(phone);
  await tick(phone, key, setId);
  await tick(phone, key, `${addition.blockId}:0`);
  await phone.syncOnce();
  await acceptAll(tablet);

  for (const device of [tablet, phone]) {
    await device.syncOnce();

    const { session, sets } = await device.store.workouts.active();

    expect(session.blocks).toHaveLength(2);
    expect(sets).toMatchObject([
      { weight: 105, reps: 5, completed: true },
      { weight: 90, reps: 8, completed: true },
      { weight: 90, reps: 8, completed: false }
    ]);
  }
});

it('refuses to change a set that was ticked meanwhile', async ({ server }) => {
  const { client, watcher, key, workout } = await openRoom(server.url, {
    sets: [{}]
  });
  const setId = workout.sets[0].id;
  const { event } = await watcher.send(key, 'adjust', { setId, weight: 105 });
  const phone = await syncedDevice(server.url, client);

  await keepCues(phone.store, [event]);
  await tick(phone, key, setId);
  expect((await waitingQuery.read(phone.store)).open).toBeNull();
  await expect(
    acceptProposal(phone.store, event, 'kg', new Date())
  ).rejects.toMatchObject({ problem: 'proposal_expired' });
});

it('sends an answer that was given offline, after the app is started again', async ({
  server
}) => {
  const { client, watcher, key } = await openRoom(server.url);
  const { event } = await watcher.send(key, 'addExercise', DEADLIFTS);
  const before = await startDevice(server.url, client, { online: false });

  await before.syncOnce();
  await dropOthersCues(before.store, 'dana');
  await keepCues(before.store, [event]);
  await answerCues(before.store, [event], false, new Date());
  await before.close();

  const after = await syncedDevice(server.url, client, {
    storage: before.storage
  });

  follow(server.url, client, after);
  await soon(() => watcher.heard('answer')).toMatchObject([
    { accepted: false }
  ]);
  await soon(() => readTray(after.store)).toMatchObject({ unsent: [] });
  expect((await waitingQuery.read(after.store)).open).toBeNull();
});

it('delivers a message even if the workout was finished with no signal', async ({
  server
}) => {
  const { client, watcher, key } = await openRoom(server.url);
  const phone = await syncedDevice(server.url, client);
  const disconnect = follow(server.url, client, phone);

  await soon(() => readTray(phone.store)).toMatchObject({
    sessionIds: [key.sessionId]
  });
  disconnect();
  await watcher.send(key, 'message', { text: 'Good work' });
  await watcher.send(key, 'addExercise', DEADLIFTS);
  await phone.store.workouts.update(key.sessionId, workout =>
    finished(workout)
  );
  await phone.syncOnce();

  follow(server.url, client, phone);
  await soon(() => readTray(phone.store)).toMatchObject({ sessionIds: [] });
  expect(await waitingQuery.read(phone.store)).toMatchObject({
    messages: [{ payload: { text: 'Good work' } }],
    open: null
  });
});

it('shows nothing of a former trainer’s as the next one’s', async ({
  server
}) => {
  const { client, watcher, key } = await openRoom(server.url);
  const phone = await syncedDevice(server.url, client);
  const waiting = () => waitingQuery.read(phone.store);

  await watcher.send(key, 'addExercise', DEADLIFTS);
  await watcher.send(key, 'message', { text: 'Go heavier' });

  const disconnect = follow(server.url, client, phone);

  await soon(waiting).toMatchObject({ messages: [{ type: 'message' }] });
  await client.delete('/users/me/trainer');
  disconnect();

  follow(server.url, client, phone, 'another');
  await soon(waiting).toEqual({ messages: [], open: null });
});

it('reports no rest while sharing is stopped, though the server has yet to hear of that', async ({
  server
}) => {
  const { client, key, workout } = await openRoom(server.url);
  const phone = await syncedDevice(server.url, client);
  const request = vi.fn(async () => ({}));
  const report = createReporter({ ...phone, connection: { request } });
  const share = liveEnabled =>
    phone.store.workouts.update(key.sessionId, held =>
      withSession(held, { liveEnabled })
    );

  await share(false);
  await tick(phone, key, workout.sets[0].id);
  await beginRest(phone.store, workout.sets[0].id, 600, phone.clock.now());
  await report();
  expect(request).not.toHaveBeenCalled();

  await share(true);
  await report();
  expect(request.mock.calls).toMatchObject([
    ['rest', { sessionId: key.sessionId }]
  ]);
});

it('sends an acceptance that is stored while a decline is on its way', async ({
  server
}) => {
  const { client, watcher, key } = await openRoom(server.url);
  const { event } = await watcher.send(key, 'addExercise', DEADLIFTS);
  const phone = await syncedDevice(server.url, client);
  const request = () => acceptProposal(phone.store, event, 'kg', new Date());

  await answerCues(phone.store, [event], false, new Date());
  await createReporter({ ...phone, connection: { request } })();
  expect((await readTray(phone.store)).unsent).toMatchObject([
    { accepted: true }
  ]);
});

it('pushes an accepted change before it answers', async ({ server }) => {
  const { client, watcher, key, workout } = await openRoom(server.url, {
    sets: [{}]
  });
  const setId = workout.sets[0].id;
  const { event } = await watcher.send(key, 'adjust', { setId, weight: 105 });
  const phone = await syncedDevice(server.url, client);
  const request = vi.fn(
    async () => (await client.get(`/sets/${setId}`)).body.weight
  );

  await acceptProposal(phone.store, event, 'kg', new Date());
  await createReporter({
    ...phone,
    sync: { syncNow: phone.syncOnce },
    connection: { request }
  })();

  expect(request).toHaveResolvedWith(105);
});
