import {
  answerDiscard,
  discardedElsewhereQuery
} from '@/features/workout/discarded.repository';
import { discarded } from '@ironcue/domain/lifecycle/finish';
import { tickSet } from '@ironcue/domain/logging/set-edits';
import { syncInTurn, withServer } from '@test/mobile/sync/support';
import { aWorkout } from '@test/support/records';
import { expect, it, vi } from 'vitest';

vi.mock('expo-crypto', () => import('node:crypto'));

const signUp = withServer();

async function askedOf({ store }) {
  return (await discardedElsewhereQuery.read(store)).map(
    ({ session }) => session.id
  );
}

/** The tablet discards a workout that looks untouched there. */
async function discardOnTablet({ tickedOnPhone = true } = {}) {
  const lifter = await signUp();
  const { phone, tablet } = lifter;

  await phone.store.workouts.create(
    aWorkout([{ id: 'set', completed: false }], { id: 'legs', state: 'active' })
  );
  await syncInTurn(phone, tablet);

  if (tickedOnPhone) {
    await phone.store.workouts.update('legs', workout =>
      tickSet(workout, 'set', '2026-03-02T17:10:00.000Z')
    );
  }

  await tablet.store.workouts.update('legs', discarded);
  await syncInTurn(tablet, phone, tablet);

  return lifter;
}

it('asks only the device that held the sets, and keeping them reaches the other', async () => {
  const { phone, tablet, newDevice } = await discardOnTablet();
  const laptop = await newDevice();

  await laptop.syncOnce();
  expect(await Promise.all([phone, tablet, laptop].map(askedOf))).toEqual([
    ['legs'],
    [],
    []
  ]);

  await answerDiscard(phone.store, 'legs', 'keep');
  await syncInTurn(phone, tablet);
  expect(await askedOf(phone)).toEqual([]);
  expect(await tablet.store.history.month('2026-03')).toMatchObject([
    { sessionId: 'legs', sets: 1, volumeKg: 500 }
  ]);
});

it('stops asking once the user agrees with the Discard', async () => {
  const { phone } = await discardOnTablet();

  await answerDiscard(phone.store, 'legs', 'discard');
  await phone.syncOnce();
  expect(await askedOf(phone)).toEqual([]);
  expect(await phone.store.history.months()).toEqual([]);
});

it('does not ask about a workout with nothing ticked', async () => {
  const { phone } = await discardOnTablet({ tickedOnPhone: false });

  expect(await phone.store.workouts.active()).toBeNull();
  expect(await askedOf(phone)).toEqual([]);
});
