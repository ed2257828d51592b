import { createSocketRealtime } from '@/services/realtime/socket-realtime';
import { findSet, started, tick } from '@test/mobile/db/support';
import { withServer } from '@test/mobile/sync/support';
import { expect, it } from 'vitest';

const signUp = withServer();

it('shows a tick on a second device without being asked to sync', async () => {
  const { server, account, phone, newDevice } = await signUp();
  const { email, password } = account;
  const signedIn = await server.anonymous.post('/auth/login', {
    email,
    password
  });
  const laptop = await newDevice(
    { online: true, realtime: createSocketRealtime(server.url) },
    signedIn.body
  );

  phone.network.setOnline(true);
  await phone.store.workouts.create(started('w'));

  // The first could have come with the pull that follows connecting.
  for (const id of ['w.0', 'w.1']) {
    await tick(phone.store, id);
    await expect
      .poll(() => findSet(laptop.store, id), { timeout: 15_000 })
      .toMatchObject({ completed: true });
  }
});
