import { connect, openRoom, soon } from '@test/server/live/support';
import { apiClient } from '@test/support/api-client';
import { createTestDatabase } from '@test/support/database';
import { startServerProcess } from '@test/support/server-process';
import { expect, it, onTestFinished } from 'vitest';

async function startServers(count: number) {
  const database = await createTestDatabase();
  const servers = await Promise.all(
    Array.from({ length: count }, () => startServerProcess(database.url))
  );

  onTestFinished(async () => {
    await Promise.all(servers.map(server => server.kill()));
    await database.drop();
  });

  return servers;
}

it(
  'coaches across server processes, and goes on as each is killed',
  { timeout: 120_000 },
  async () => {
    const [a, b, c] = await startServers(3);
    const {
      trainer,
      client,
      phone,
      watcher,
      key,
      workout,
      writeSet,
      writeSession
    } = await openRoom(a.url, {}, b.url);
    const propose = (id, index) =>
      watcher.send(
        key,
        'adjust',
        { setId: workout.sets[index].id, reps: 3 },
        { id }
      );

    await writeSet(0);
    await phone.send(key, 'hr', { bpm: 140 });
    await soon(() => watcher.heard('set')).toHaveLength(1);
    await soon(() => watcher.heard('hr')).toHaveLength(1);
    await propose('first', 1);
    await propose('second', 2);
    await soon(() => phone.heard('adjust')).toHaveLength(2);
    await phone.ask('answer', { eventId: 'first', accepted: true });
    await soon(() => watcher.heard('answer')).toHaveLength(1);

    await b.kill();
    await writeSet(1);

    const back = await connect(c.url, trainer);
    const snapshot = await back.ask('join', key);

    expect(snapshot.sets.filter(set => set.completed)).toHaveLength(2);
    expect(snapshot.events).toMatchObject([
      { status: 'accepted' },
      { status: 'pending' }
    ]);

    await writeSession({ liveEnabled: false });
    await soon(() => back.heard('closed')).toHaveLength(1);
    await writeSession({ liveEnabled: true });
    await back.ask('join', key);

    await a.kill();
    await back.send(key, 'message', { text: 'Still there?' });

    const moved = await connect(c.url, client);

    expect((await moved.ask('join', key)).events).toHaveLength(3);
    await moved.ask('answer', { eventId: 'second', accepted: false });
    await writeSet(2, { completed: true }, apiClient(c.url, client.token));
    await soon(() => back.heard('answer')).toMatchObject([{ accepted: false }]);
    await soon(() => back.heard('set')).toHaveLength(1);
  }
);
