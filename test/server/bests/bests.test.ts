import { mapFinishedWorkouts } from '@server/features/workouts/workouts.service';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { at, createLifter, deletionOf, it } from '@test/support/sync';
import { expect } from 'vitest';

async function bests(lifter, exerciseId = 'squat') {
  const { items } = (
    await lifter.get(`/personal-bests?exerciseId=${exerciseId}`)
  ).body;

  return Object.fromEntries(
    items.map(({ kind, value, sessionId }) => [
      kind,
      `${value.toFixed(1)} in ${sessionId}`
    ])
  );
}

const monday = aWorkout(
  [{ weight: 90 }, { exerciseId: 'deadlift', weight: 140 }],
  { id: 'monday' }
);
const friday = aWorkout([{ weight: 100 }, { weight: 95 }], {
  id: 'friday',
  startedAt: '2026-03-06T17:00:00.000Z'
});
const week = [...changesOf(friday, at(0)), ...changesOf(monday)];

it('follows an edit, a deleted set and a deleted session', async ({
  lifter
}) => {
  await lifter.push(...week);
  expect(await bests(lifter)).toEqual({
    maxWeight: '100.0 in friday',
    est1RM: '116.7 in friday',
    maxReps: '5.0 in monday'
  });

  await lifter.push(
    changeOf('sets', { ...friday.sets[0], weight: 110 }, at(1))
  );
  expect((await bests(lifter)).est1RM).toBe('128.3 in friday');

  await lifter.push(deletionOf('sets', friday.sets[0].id, at(2)));
  expect((await bests(lifter)).maxWeight).toBe('95.0 in friday');

  await lifter.push(deletionOf('sessions', 'friday', at(3)));
  expect((await bests(lifter)).maxWeight).toBe('90.0 in monday');
});

it('counts only working sets of finished workouts that are not external', async ({
  lifter
}) => {
  const heavy = { weight: 200 };

  await lifter.push(
    ...[
      aWorkout([{}], { id: 'imported', origin: 'imported' }),
      aWorkout([
        { ...heavy, kind: 'warmup' },
        { ...heavy, completed: false },
        { ...heavy, reps: 0 }
      ]),
      aWorkout([heavy], { origin: 'external' }),
      aWorkout([heavy], { state: 'discarded' }),
      aWorkout([heavy], { state: 'active' })
    ].flatMap(workout => changesOf(workout))
  );

  expect((await bests(lifter)).maxWeight).toBe('100.0 in imported');
});

it('takes the least help as the record of an own assisted exercise', async ({
  lifter
}) => {
  const exerciseId = 'my-dip';

  await lifter.push(
    changeOf('exercises', {
      id: exerciseId,
      name: 'My Dip',
      primaryMuscle: 'chest',
      equipment: 'band',
      tracking: 'assisted'
    }),
    ...changesOf(
      aWorkout(
        [30, 20].map(weight => ({ exerciseId, weight })),
        { id: 'dips' }
      )
    )
  );

  expect(await bests(lifter, exerciseId)).toEqual({
    maxWeight: '20.0 in dips',
    maxReps: '5.0 in dips'
  });
});

it('lists every exercise’s bests, to their owner alone', async ({
  server,
  lifter
}) => {
  const stranger = await createLifter(server);

  await lifter.push(...week);

  const { items } = (await lifter.get('/personal-bests')).body;

  expect(items).toHaveLength(6);
  expect(items[0]).toMatchObject({
    userId: lifter.user.id,
    exerciseId: 'deadlift',
    kind: 'maxWeight',
    value: 140,
    sessionId: 'monday',
    achievedAt: at(0)
  });
  expect((await stranger.get('/personal-bests')).body).toEqual({
    items: [],
    nextCursor: null
  });
  expect(
    (await stranger.get(`/personal-bests?userId=${lifter.user.id}`)).status
  ).toBe(404);
});

it('loads finished workouts whole, oldest first', async ({
  server,
  lifter
}) => {
  await lifter.push(...week, ...changesOf(aWorkout([{}], { state: 'active' })));

  const workouts = await mapFinishedWorkouts(
    server.context.db,
    { userId: lifter.user.id },
    workout => workout
  );

  expect(workouts).toEqual(
    [monday, friday].map(({ session, sets }) => ({
      session,
      sets: expect.arrayContaining(sets)
    }))
  );
});
