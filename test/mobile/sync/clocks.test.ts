import { Unreachable } from '@/services/api/api';
import { editSet, workoutNamed } from '@test/mobile/db/support';
import { withServer } from '@test/mobile/sync/support';
import { expect, it } from 'vitest';

const DAY_MS = 86_400_000;
const signUp = withServer();

it('restamps an edit past the one before it, whose reply was lost', async () => {
  const { account, phone } = await signUp();

  await phone.store.workouts.create(workoutNamed('w'));
  await phone.syncOnce();

  phone.clock.advance(50_000);
  await editSet(phone.store, 'w.0', { reps: 6 });
  phone.intercept(async (request, send) => {
    await send(request);
    throw new Unreachable('No answer.');
  });
  await phone.syncOnce();

  phone.clock.advance(DAY_MS);
  await editSet(phone.store, 'w.0', { reps: 7 });
  await editSet(phone.store, 'w.0', { reps: 8 });
  phone.intercept();
  await phone.syncOnce();

  expect((await account.get('/sets/w.0')).body.reps).toBe(8);
  expect(phone.sync.state()).toMatchObject({ unsent: 0, setAside: [] });
});
