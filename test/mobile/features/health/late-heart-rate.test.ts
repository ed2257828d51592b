import { importFromHealth, switchOn } from '@/features/health/health.service';
import { editSession } from '@test/mobile/db/support';
import {
  at,
  DAY,
  phoneWith,
  reopen,
  run,
  sessionsOf,
  storeOf,
  WHOLE
} from '@test/mobile/features/health/support';
import { syncInTurn, withServer } from '@test/mobile/sync/support';
import { expect, it } from 'vitest';

const NONE = { hrAvg: null, hrMax: null };
const signUp = withServer();

function measure({ health: { state } }, figures: object) {
  state.setState(({ workouts }) => ({
    workouts: workouts.map(workout => ({ ...workout, ...figures })),
    calls: 0
  }));
}

it('follows heart rate that arrives after its workout, for two days', async () => {
  let phone = await phoneWith(storeOf([run(1, NONE)]));

  await importFromHealth(phone);

  for (const figures of [
    { hrAvg: 110, hrMax: 120 },
    { hrAvg: 140, hrMax: 170 }
  ]) {
    measure(phone, figures);
    phone = await reopen(phone);
    await importFromHealth(phone);
    expect(await sessionsOf(phone)).toMatchObject([figures]);
  }

  measure(phone, NONE);
  await importFromHealth(phone);
  expect(await sessionsOf(phone)).toMatchObject([{ hrMax: 170 }]);

  measure(phone, NONE);
  phone.clock.set(at(1.1 * DAY));
  await importFromHealth(phone);
  expect(phone.health.state.getState().calls).toBe(1);
});

it('fills in old imports on Import now, and undoes no edit or deletion elsewhere', async () => {
  const { tablet, ...lifter } = await signUp();
  const phone = { ...lifter.phone, health: storeOf([run(9), run(8), run(7)]) };

  phone.health.allow('read', 'workouts');
  await switchOn(phone, 'read');
  await importFromHealth(phone);
  await syncInTurn(phone, tablet);

  const [deleted, edited] = await sessionsOf(tablet);

  await tablet.store.workouts.remove(deleted.id);
  await editSession(tablet.store, edited.id, { name: 'Parkrun' });
  phone.health.allow('read', 'all');
  expect(await importFromHealth(phone, WHOLE)).toBe(0);
  await syncInTurn(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    expect(await sessionsOf(device)).toMatchObject([
      { name: 'Parkrun' },
      { hrAvg: 142, hrMax: 170 }
    ]);
  }
});
