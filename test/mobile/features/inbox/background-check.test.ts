import { borrowAccount } from '@/features/auth/account-turns';
import { checkForNews } from '@/features/inbox/background-check.service';
import { StorageFailure } from '@/services/storage/storage-failure';
import { withPairs } from '@test/mobile/features/inbox/support';
import { logWorkout } from '@test/support/coaching';
import { aWorkout } from '@test/support/records';
import { expect, it, vi } from 'vitest';

const linkedPair = withPairs();

/** Like MMKV, lets any number of stores open. Counts them. */
function watchStores({ storage }) {
  const { openAccount } = storage;
  const stores = { opened: 0, open: 0, most: 0 };

  storage.openAccount = async userId => {
    stores.opened += 1;
    stores.most = Math.max(stores.most, ++stores.open);

    const values = await openAccount(userId, { takeOver: true, onLost() {} });

    return { ...values, close: () => values.close().then(() => stores.open--) };
  };

  return stores;
}

it('syncs and raises what is new while the app is closed, and the app does not repeat it', async () => {
  const { client, trainerPhone } = await linkedPair();
  const stores = watchStores(trainerPhone);

  await (await trainerPhone.launch()).quit();
  await logWorkout(client, [{}], { name: 'Legs' });
  await Promise.all([checkForNews(trainerPhone), checkForNews(trainerPhone)]);
  expect(trainerPhone.push.sent).toMatchObject([
    { title: 'Maya finished Legs' }
  ]);
  expect(stores).toEqual({ opened: 2, open: 0, most: 1 });

  await trainerPhone.launch();
  expect(trainerPhone.push.sent).toHaveLength(1);
});

it('sends the sets that the app could not', async () => {
  const { client, clientPhone } = await linkedPair();
  const app = await clientPhone.launch();

  clientPhone.network.setOnline(false);
  await app.store.workouts.create(aWorkout([{}, {}]));
  await app.quit();
  await checkForNews(clientPhone);
  expect((await client.get('/sets')).body.items).toEqual([]);

  clientPhone.network.setOnline(true);
  await checkForNews(clientPhone);
  expect((await client.get('/sets')).body.items).toHaveLength(2);
});

it('uses the store of an app that is starting or running', async () => {
  const { client, trainerPhone } = await linkedPair();
  const stores = watchStores(trainerPhone);

  await Promise.all([trainerPhone.launch(), checkForNews(trainerPhone)]);
  await logWorkout(client);
  await checkForNews(trainerPhone);
  expect(trainerPhone.push.sent).toHaveLength(1);
  expect(stores).toEqual({ opened: 1, open: 1, most: 1 });
});

it('closes before the app opens, however long its work would take', async () => {
  const { client, clientPhone } = await linkedPair();
  const stores = watchStores(clientPhone);
  const endless = vi.fn(() => new Promise(() => {}));
  const task = borrowAccount(clientPhone, client, endless, () => {});
  const [{ store }] = await vi.waitUntil(() => endless.mock.lastCall, 20_000);
  const app = await clientPhone.launch();

  await task;
  await app.store.workouts.create(aWorkout([{}], { id: 'mine' }));
  await expect(store.workouts.remove('mine')).rejects.toThrow(StorageFailure);
  expect((await app.store.workouts.get('mine')).sets).toHaveLength(1);
  expect(stores).toEqual({ opened: 2, open: 1, most: 1 });
});

it('lets the app open after a store failed to', async () => {
  const { clientPhone } = await linkedPair();

  vi.spyOn(clientPhone.storage, 'openAccount')
    .mockRejectedValueOnce(new Error('Locked.'))
    .mockRejectedValueOnce(new Error('Locked.'));

  await expect(checkForNews(clientPhone)).rejects.toThrow('Locked.');
  await expect(clientPhone.launch()).rejects.toThrow('Locked.');
  expect((await clientPhone.launch()).sync.state().phase).toBe('idle');
});

it('clears everything and stops waking once the server has ended the sign-in', async () => {
  const { trainer, client, trainerPhone } = await linkedPair();
  const { push } = trainerPhone;

  await (await trainerPhone.launch()).quit();
  await logWorkout(client);
  await checkForNews(trainerPhone);
  expect([push.held().length, push.registered]).toEqual([1, true]);

  await trainer.post('/auth/logout');
  await checkForNews(trainerPhone);
  expect([push.held().length, push.registered]).toEqual([0, false]);
});
