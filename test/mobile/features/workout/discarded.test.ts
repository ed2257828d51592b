import {
  answerDiscard,
  discardedElsewhereQuery
} from '@/features/workout/discarded.repository';
import { discarded, finished } from '@ironcue/domain/lifecycle/finish';
import { tickSet } from '@ironcue/domain/logging/set-edits';
import { syncInTurn, withServer } from '@test/mobile/sync/support';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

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

/** The phone finishes offline. A start on the tablet has closed that workout, and it is deleted there. */
async function deleteOnTablet({ seenInFull = false } = {}) {
  const { phone, tablet } = await signUp();

  await phone.store.workouts.create(
    aWorkout([{}, { id: 'set', completed: false }], {
      id: 'legs',
      state: 'active'
    })
  );
  await syncInTurn(phone, tablet);
  await phone.store.workouts.update('legs', workout =>
    finished(tickSet(workout, 'set', '2026-03-02T17:10:00.000Z'))
  );
  await tablet.store.workouts.create(
    aWorkout([], { state: 'active', startedAt: '2026-03-03T17:00:00.000Z' })
  );
  await syncInTurn(...(seenInFull ? [phone, tablet] : [tablet]));
  expect((await tablet.store.workouts.get('legs')).session.autoClosed).toBe(
    !seenInFull
  );
  await tablet.store.workouts.remove('legs');
  await syncInTurn(tablet, phone, tablet);

  return { phone, tablet };
}

it('offers back a Finish that a Delete elsewhere never saw', async () => {
  const { phone, tablet } = await deleteOnTablet();

  expect(await Promise.all([phone, tablet].map(askedOf))).toEqual([
    ['legs'],
    []
  ]);

  await answerDiscard(phone.store, 'legs', 'keep');
  await syncInTurn(phone, tablet);
  expect(await tablet.store.history.month('2026-03')).toMatchObject([
    { sessionId: 'legs', sets: 2 }
  ]);
});

it('does not ask about a finished workout that was deleted in full view', async () => {
  const { phone } = await deleteOnTablet({ seenInFull: true });

  expect(await phone.store.workouts.get('legs')).toBeNull();
  expect(await askedOf(phone)).toEqual([]);
});

it('does not ask again when a workout that came back is deleted', async () => {
  const { phone, tablet } = await discardOnTablet();

  await tablet.store.workouts.update('legs', workout => finished(workout));
  await syncInTurn(tablet, phone);
  await phone.store.workouts.remove('legs');

  expect(await askedOf(phone)).toEqual([]);
});
