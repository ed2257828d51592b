import { openRoom, refusal, soon } from '@test/server/live/support';
import { createTestDatabase } from '@test/support/database';
import { startServerProcess } from '@test/support/server-process';
import { beforeAll, expect, it } from 'vitest';

const ENDINGS = {
  'allowLive goes off': ({ client }) =>
    client.patch('/users/me', { allowLive: false }),
  'liveEnabled goes off': ({ writeSession }) =>
    writeSession({ liveEnabled: false }),
  'the client unlinks': ({ client }) => client.delete('/users/me/trainer'),
  'the trainer unlinks': ({ trainer, key }) =>
    trainer.delete(`/clients/${key.userId}`),
  'the client signs out': ({ client }) => client.post('/auth/logout'),
  'the workout is discarded': ({ writeSession }) =>
    writeSession({ state: 'discarded' }),
  'the workout is deleted': ({ client, key, stamp }) =>
    client.delete(`/sessions/${key.sessionId}?updatedAt=${stamp()}`)
};

// Every request goes to `near`; only the trainer's socket is on `far`.
let near;
let far;

beforeAll(async () => {
  const database = await createTestDatabase();

  [near, far] = await Promise.all([
    startServerProcess(database.url),
    startServerProcess(database.url)
  ]);

  return async () => {
    await Promise.all([near.kill(), far.kill()]);
    await database.drop();
  };
}, 120_000);

it.for(Object.keys(ENDINGS))(
  'ends a view on another server process when %s',
  async ending => {
    const room = await openRoom(near.url, {}, far.url);
    const { watcher, key } = room;

    expect((await watcher.ask('training')).items).toMatchObject([key]);
    await room.writeSet(0);
    await soon(() => watcher.heard('training')).toHaveLength(1);

    await ENDINGS[ending](room);
    // The list's own recheck takes longer than this waits, so it was told.
    await soon(() => watcher.heard('training').at(-1)).toEqual({ items: [] });
    await soon(() => watcher.heard('closed')).toEqual([
      { ...key, ended: false }
    ]);
    expect(watcher.heard('session')).toEqual([]);
    expect(await watcher.ask('join', key)).toMatchObject(refusal('not_found'));
    expect(
      await watcher.send(key, 'message', { text: 'Hi' }, key)
    ).toMatchObject(refusal('not_found'));
  }
);

it('ends a view on another server process when the trainer signs out', async () => {
  const { trainer, phone, watcher } = await openRoom(near.url, {}, far.url);
  const watched = () => phone.heard('presence').at(-1)?.watched;

  await soon(watched).toBe(true);
  await trainer.post('/auth/logout');
  await soon(() => watcher.socket.connected).toBe(false);
  await soon(watched).toBe(false);
});
