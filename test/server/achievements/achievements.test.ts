import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { at, createLifter, deletionOf, it } from '@test/support/sync';
import { expect } from 'vitest';

const monday = aWorkout([{ weight: 90 }], { id: 'monday' });
const friday = aWorkout([{ weight: 100 }], {
  id: 'friday',
  startedAt: '2026-03-06T17:00:00.000Z'
});

async function unlocked(lifter) {
  return (await lifter.get('/achievements')).body.items.map(
    ({ code, unlockedAt }) => `${code} ${unlockedAt.slice(5, 10)}`
  );
}

it('follows an edit and a deletion', async ({ lifter }) => {
  await lifter.push(...changesOf(friday, at(0)), ...changesOf(monday));
  expect(await unlocked(lifter)).toEqual([
    'workouts_1 03-02',
    'bests_1 03-06',
    'squat_2_plates 03-06'
  ]);

  await lifter.push(changeOf('sets', { ...friday.sets[0], weight: 90 }, at(1)));
  expect(await unlocked(lifter)).toEqual(['workouts_1 03-02']);

  await lifter.push(deletionOf('sessions', 'monday', at(2)));
  expect(await unlocked(lifter)).toEqual(['workouts_1 03-06']);
});

it('counts no external, active or discarded session', async ({ lifter }) => {
  const results = await lifter.push(
    ...[
      { origin: 'external' },
      { state: 'active' },
      { state: 'discarded' }
    ].flatMap(session => changesOf(aWorkout([{}], session)))
  );

  expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
  expect(await unlocked(lifter)).toEqual([]);
});

it('shows each user only their own', async ({ server, lifter }) => {
  const stranger = await createLifter(server);
  const userId = lifter.user.id;

  await lifter.push(...changesOf(monday));

  expect((await lifter.get('/achievements')).body).toEqual({
    items: [
      { userId, code: 'workouts_1', unlockedAt: monday.session.startedAt }
    ],
    nextCursor: null
  });
  expect(await unlocked(stranger)).toEqual([]);
  expect((await stranger.get(`/achievements?userId=${userId}`)).status).toBe(
    404
  );
});
