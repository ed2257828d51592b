import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { aSet, changeOf } from '@test/support/records';
import { at, it } from '@test/support/sync';
import { expect } from 'vitest';

const custom = changeOf(
  'exercises',
  {
    id: 'mine',
    name: 'Garden Bench Row',
    primaryMuscle: 'upperBack',
    secondaryMuscles: ['lats'],
    equipment: 'other'
  },
  at(0)
);

it('finds built-in and own exercises by name', async ({ lifter }) => {
  await lifter.push(custom);

  const { items } = (await lifter.get('/exercises?q=bench&limit=1000')).body;

  expect(items.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['bench-press', 'mine'])
  );
  expect(items.filter(({ name }) => !/bench/i.test(name))).toEqual([]);
});

it('filters by primary or secondary muscle, and by equipment', async ({
  lifter
}) => {
  await lifter.push(custom);

  expect(await lifter.ids('/exercises?muscle=lats&equipment=other')).toContain(
    'mine'
  );
  expect(
    await lifter.ids('/exercises?muscle=lats&equipment=cable')
  ).not.toContain('mine');
  expect(
    await lifter.ids('/exercises?muscle=calves&equipment=other')
  ).not.toContain('mine');
  expect((await lifter.get('/exercises?muscle=wings')).status).toBe(422);
});

it('pages through the whole catalogue', async ({ lifter }) => {
  const first = (await lifter.get('/exercises?limit=2')).body;
  const rest = (
    await lifter.get(`/exercises?limit=1000&cursor=${first.nextCursor}`)
  ).body;

  expect([...first.items, ...rest.items].map(({ id }) => id).sort()).toEqual(
    builtInExercises.map(({ id }) => id).sort()
  );
  expect(rest.nextCursor).toBeNull();
});

it('gives a built-in exercise with its instructions and no owner', async ({
  lifter
}) => {
  expect((await lifter.get('/exercises/squat')).body).toMatchObject({
    name: 'Squat',
    ownerId: null,
    instructions: expect.stringMatching(/.+\n.+/)
  });
});

it.for([
  changeOf('sets', aSet({ exerciseId: 'mine' })),
  changeOf('templates', {
    id: 'pull',
    name: 'Pull',
    items: [{ exerciseId: 'mine', order: 0, targetSets: 3, targetReps: 8 }]
  })
])(
  'archives a deleted exercise that is used in $resource',
  async (use, { lifter }) => {
    await lifter.push(custom, use);

    const { body } = await lifter.delete(`/exercises/mine?updatedAt=${at(1)}`);

    expect(body).toMatchObject({
      name: 'Garden Bench Row',
      archived: true,
      updatedAt: at(1)
    });
    expect((await lifter.get('/exercises/mine')).body).toEqual(body);
    expect(await lifter.ids('/exercises?q=garden')).not.toContain('mine');
  }
);
