import { createAccount, pushAll } from '@test/support/api-client';
import { link } from '@test/support/coaching';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/** A socket of the test's own, which keeps all that it hears. */
export async function openSocket(url: string, { token }) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false
  });
  const log = [];

  function ask(name: string, body?: unknown) {
    return socket.timeout(20_000).emitWithAck(name, body);
  }

  socket.onAny((name, body) => log.push({ name, body }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject)
  );

  return {
    socket,
    ask,
    send: ({ sessionId }, type: string, payload: unknown, fields = {}) =>
      ask('live', {
        id: randomUUID(),
        sessionId,
        type,
        payload,
        at: new Date().toISOString(),
        ...fields
      }),
    /** By an event's name, or by a `live` event's type. */
    heard: (kind: string) =>
      log
        .filter(({ name, body }) => name === kind || body?.type === kind)
        .map(({ body }) => body)
  };
}

/** A trainer, and their client in a live workout: three unticked sets of Squat unless told otherwise. */
export async function startCoachedWorkout(
  url: string,
  { sets = [{}, {}, {}], session = {}, trainer = undefined, profile = {} } = {}
) {
  const coach =
    trainer ??
    (await createAccount(url, { role: 'trainer', displayName: 'Dana' }));
  const client = await createAccount(url, { displayName: 'Maya', ...profile });

  await link(coach, client, { allowLive: true });

  const workout = aWorkout(
    sets.map(set => ({ completed: false, ...set })),
    {
      name: 'Lower body',
      state: 'active',
      liveEnabled: true,
      startedAt: new Date().toISOString(),
      ...session
    }
  );
  let lastMs = Date.now();

  function stamp() {
    lastMs = Math.max(Date.now(), lastMs + 1);

    return new Date(lastMs).toISOString();
  }

  await pushAll(client, changesOf(workout));

  return {
    trainer: coach,
    client,
    workout,
    stamp,
    key: { userId: client.user.id, sessionId: workout.session.id },
    writeSet: (index: number, fields = { completed: true }, writer = client) =>
      pushAll(writer, [
        changeOf('sets', { ...workout.sets[index], ...fields }, stamp())
      ]),
    writeSession: (fields: object) =>
      pushAll(client, [
        changeOf('sessions', { ...workout.session, ...fields }, stamp())
      ])
  };
}
