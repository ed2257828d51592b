import { PROBLEMS } from '@ironcue/domain/problems';
import { FULL } from '@test/support/full-records';
import { changeOf } from '@test/support/records';
import { at, deletionOf, it, setChange } from '@test/support/sync';
import { describe, expect } from 'vitest';

describe('a bad change is rejected alone', () => {
  const good = setChange({}, 1);
  const withData = (fields: object) => ({
    ...good,
    data: { ...good.data, ...fields }
  });
  const template = (fields: object) => ({
    ...good,
    resource: 'templates',
    data: { ...FULL.templates, ...fields }
  });

  it.for([
    [
      'an unknown resource',
      { ...good, resource: 'constructor' },
      'resource',
      expect.any(String)
    ],
    ['a bad id', { ...good, id: 'a b\0' }, 'id', PROBLEMS.bad_id],
    ['an id that is a number', { ...good, id: 7 }, 'id', expect.any(String)],
    [
      'a bad stamp',
      { ...good, updatedAt: 'yesterday' },
      'updatedAt',
      PROBLEMS.bad_instant
    ],
    ['missing data', { ...good, data: undefined }, 'data', expect.any(String)],
    [
      'data that is no record',
      { ...good, data: false },
      'data',
      expect.any(String)
    ],
    ['no change at all', null, '', expect.any(String)],
    [
      '1000.5 kg',
      withData({ weight: 1000.5 }),
      'weight',
      PROBLEMS.weight_range
    ],
    [
      'a negative weight',
      withData({ weight: -1 }),
      'weight',
      PROBLEMS.weight_range
    ],
    ['1,000 reps', withData({ reps: 1000 }), 'reps', PROBLEMS.reps_range],
    ['an empty name', template({ name: ' ' }), 'name', PROBLEMS.template_name],
    [
      'a 61-character name',
      template({ name: 'x'.repeat(61) }),
      'name',
      PROBLEMS.template_name
    ],
    ['a NUL', template({ name: 'a\0' }), 'name', PROBLEMS.bad_text],
    ['half an emoji', template({ name: 'a\ud83c' }), 'name', PROBLEMS.bad_text],
    [
      'a 41st exercise',
      template({ items: Array(41).fill(FULL.templates.items[0]) }),
      'items',
      PROBLEMS.template_exercises
    ]
  ] as const)('%s', async ([, bad, field, message], { lifter }) => {
    const results = await lifter.push({ ...good, id: 'before' }, bad, {
      ...good,
      id: 'after'
    });

    expect(results).toMatchObject([
      { id: 'before', status: 'applied' },
      {
        status: 'rejected',
        error: { code: 'invalid', fields: { [field]: message } }
      },
      { id: 'after', status: 'applied' }
    ]);
    expect((await lifter.pull()).changes.map(({ id }) => id)).toEqual([
      'before',
      'after'
    ]);
  });

  it('a stamp more than a minute ahead', async ({ lifter }) => {
    const ahead = (seconds: number) => ({
      ...good,
      updatedAt: new Date(Date.now() + seconds * 1000).toISOString()
    });

    expect(await lifter.push(ahead(90), ahead(59))).toMatchObject([
      { id: 'set', status: 'rejected', error: { code: 'clock_ahead' } },
      { status: 'applied' }
    ]);
  });

  it('a set that moves to another session, even by way of a tombstone', async ({
    lifter
  }) => {
    const moved = setChange({ sessionId: 'tuesday' }, 5);
    const refused = [
      {
        status: 'rejected',
        error: { code: 'set_moved' }
      }
    ];

    await lifter.push(setChange({ sessionId: 'monday' }, 1));
    expect(await lifter.push(moved)).toMatchObject(refused);
    await lifter.push(deletionOf('sets', 'set', at(2)));
    expect(await lifter.push(moved)).toMatchObject(refused);
  });

  it('a write to a built-in exercise', async ({ lifter }) => {
    const results = await lifter.push(
      changeOf('exercises', { ...FULL.exercises, id: 'squat' }),
      deletionOf('exercises', 'squat', at(1))
    );

    expect(results.map(({ error }) => error.code)).toEqual([
      'built_in_exercise',
      'built_in_exercise'
    ]);
  });

  it('a session’s 1,001st set, until another is deleted', async ({
    lifter
  }) => {
    const sets = Array.from({ length: 1001 }, (_, order) =>
      setChange({ id: `set-${order}`, order }, 1)
    );

    await lifter.push(...sets.slice(0, 500));
    await lifter.push(...sets.slice(500, 999));

    expect(
      await lifter.push(
        ...sets.slice(999),
        setChange({ id: 'set-0', reps: 6 }, 2),
        setChange({ sessionId: 'other' }, 1)
      )
    ).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', error: { code: 'session_sets' } },
      { status: 'applied' },
      { status: 'applied' }
    ]);
    expect(
      await lifter.push(deletionOf('sets', 'set-1', at(2)), sets[1000])
    ).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });
});

describe('a push is refused whole', () => {
  it('with 501 changes', async ({ lifter }) => {
    expect(
      await lifter.post('/sync/push', {
        changes: Array(501).fill(setChange({}, 1))
      })
    ).toMatchObject({
      status: 422,
      body: { error: { message: PROBLEMS.too_many_changes } }
    });
    expect((await lifter.pull()).changes).toEqual([]);
  });

  it('over 1 MB', async ({ lifter }) => {
    expect(
      await lifter.post('/sync/push', { changes: ['x'.repeat(1024 * 1024)] })
    ).toMatchObject({
      status: 413,
      body: { error: { code: 'too_large' } }
    });
  });

  it('without a token', async ({ server }) => {
    expect(
      (await server.anonymous.post('/sync/push', { changes: [] })).status
    ).toBe(401);
  });
});
