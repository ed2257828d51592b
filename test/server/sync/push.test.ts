import { PROBLEMS } from '@ironcue/domain/problems';
import {
  pullReplySchema,
  pushReplySchema
} from '@ironcue/domain/sync/protocol';
import { RESOURCE_SCHEMAS, RESOURCES } from '@ironcue/domain/sync/resources';
import { fromKg, toKg } from '@ironcue/domain/units';
import {
  aSession,
  aSet,
  aWorkout,
  changeOf,
  changesOf
} from '@test/support/records';
import { at, createLifter, deletionOf, it } from '@test/support/sync';
import { Client } from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';

const AWKWARD = 'Ünï 🏋️ "quoted", {braced} \\ \'; drop table sets; --';

const FULL = {
  exercises: {
    name: AWKWARD,
    primaryMuscle: 'lats',
    secondaryMuscles: ['biceps', 'upperBack'],
    equipment: 'machine',
    instructions: 'Pull.\nLower.',
    tracking: 'assisted',
    aliases: [AWKWARD, 'NULL', ''],
    archived: true
  },
  templates: {
    name: 'Legs',
    items: [
      {
        exerciseId: 'squat',
        order: 0,
        targetSets: 3,
        targetReps: 5,
        targetWeight: toKg(233, 'lb'),
        note: AWKWARD
      }
    ]
  },
  programmes: {
    name: 'Block',
    weeks: 4,
    deloadWeeks: [4],
    source: 'ai',
    days: [{ week: 4, day: 7, templateId: 'legs', loadPercent: 62.5 }]
  },
  sessions: aWorkout([{}], {
    note: AWKWARD,
    hrAvg: 120,
    hrMax: 171,
    privacyAt: at(0.123),
    templateId: 'unknown',
    assignmentId: 'unknown'
  }).session,
  sets: aSet({
    rpe: 8.5,
    seconds: 40,
    metres: 12.5,
    kind: 'drop',
    completedAt: at(3),
    editedAt: '1900-01-01T00:00:00.001Z'
  }),
  'body-stats': {
    date: '2026-03-29',
    weightKg: 81.3,
    bodyFatPct: 14.1,
    waistCm: 83.82
  }
};

function setChange(fields: object, minutes: number) {
  return changeOf('sets', aSet({ id: 'set', ...fields }), at(minutes));
}

describe('a pushed record', () => {
  it.for(RESOURCES)(
    'of %s is pulled with every field as sent',
    async (resource, { lifter }) => {
      const change = {
        resource,
        id: '__proto__',
        updatedAt: at(1),
        data: RESOURCE_SCHEMAS[resource].parse(FULL[resource])
      };
      const pushed = await lifter.post('/sync/push', { changes: [change] });

      expect(pushReplySchema.parse(pushed.body).results).toMatchObject([
        {
          id: change.id,
          status: 'applied',
          record: { ...change.data, id: change.id, updatedAt: at(1) }
        }
      ]);
      expect(pullReplySchema.parse(await lifter.pull()).changes).toEqual([
        change
      ]);
    }
  );

  it('keeps 225 lb to the last bit', async ({ lifter }) => {
    await lifter.push(setChange({ weight: toKg(225, 'lb') }, 1));

    const { weight } = (await lifter.pull()).changes[0].data;

    expect(weight).toBe(toKg(225, 'lb'));
    expect(fromKg(weight, 'lb')).toBe(225);
  });

  it('is apart from another user’s with the same id', async ({
    server,
    lifter
  }) => {
    const other = await createLifter(server);
    const forged = setChange({ weight: 60 }, 9);

    await lifter.push(setChange({ weight: 140 }, 1));
    await other.push({
      ...forged,
      data: { ...forged.data, userId: lifter.user.id }
    });
    expect((await other.pull()).changes).toEqual([forged]);
    await other.push(deletionOf('sets', 'set', at(10)));
    expect((await lifter.pull()).changes).toEqual([
      setChange({ weight: 140 }, 1)
    ]);
  });
});

describe('two writes to one record', () => {
  it('go to the strictly newer stamp, and the reply carries the winner', async ({
    lifter
  }) => {
    await lifter.push(setChange({ weight: 100 }, 2));

    for (const [weight, minutes, status, winner] of [
      [90, 1, 'superseded', 100],
      [95, 2, 'superseded', 100],
      [105, 3, 'applied', 105]
    ] as const) {
      expect(await lifter.push(setChange({ weight }, minutes))).toMatchObject([
        { status, record: { weight: winner } }
      ]);
    }
  });

  it('compare as instants, whatever their offsets', async ({ lifter }) => {
    await lifter.push(setChange({}, 30));

    expect(
      await lifter.push({
        ...setChange({}, 0),
        updatedAt: '2026-03-02T19:10:00+02:00'
      })
    ).toMatchObject([{ status: 'superseded' }]);
  });

  it('may come in one batch', async ({ lifter }) => {
    const results = await lifter.push(
      setChange({ weight: 100 }, 1),
      setChange({ weight: 110 }, 3),
      setChange({ weight: 105 }, 2)
    );

    expect(
      results.map(({ status, record }) => [status, record.weight])
    ).toEqual([
      ['applied', 110],
      ['applied', 110],
      ['superseded', 110]
    ]);
    expect((await lifter.pull()).changes).toEqual([
      setChange({ weight: 110 }, 3)
    ]);
  });

  it('change nothing when one is a replay', async ({ lifter }) => {
    const changes = [
      changeOf('sessions', aSession(), at(1)),
      setChange({}, 1),
      deletionOf('templates', 'old', at(1))
    ];
    const first = await lifter.push(...changes);
    const { cursor } = await lifter.pull();
    const replay = await lifter.push(...changes);

    expect(replay.map(result => result.record)).toEqual(
      first.map(result => result.record)
    );
    expect(await lifter.pull(cursor)).toMatchObject({
      changes: [],
      cursor,
      hasMore: false
    });
  });
});

describe('a tombstone', () => {
  it('keeps none of the data, but names a set’s session', async ({
    server,
    lifter
  }) => {
    await lifter.push(setChange({ sessionId: 'monday' }, 1));

    expect(await lifter.push(deletionOf('sets', 'set', at(2)))).toEqual([
      {
        id: 'set',
        status: 'applied',
        record: { id: 'set', deleted: true, updatedAt: at(2) }
      }
    ]);
    await lifter.push(deletionOf('sets', 'set', at(3)));

    const { rows } = await server.context.db.$client.query(
      'select from sets where user_id = $1',
      [lifter.user.id]
    );

    expect(rows).toEqual([]);
    expect((await lifter.pull()).changes).toEqual([
      { ...deletionOf('sets', 'set', at(3)), parentId: 'monday' }
    ]);
  });

  it('holds for an id that the server never saw', async ({ lifter }) => {
    await lifter.push(deletionOf('sets', 'set', at(2)));

    expect(await lifter.push(setChange({}, 1))).toMatchObject([
      { status: 'superseded', record: { deleted: true } }
    ]);
    expect((await lifter.pull()).changes).toEqual([
      deletionOf('sets', 'set', at(2))
    ]);
  });

  it('yields to a newer write, and only in its own resource', async ({
    lifter
  }) => {
    await lifter.push(
      deletionOf('sets', 'set', at(2)),
      deletionOf('templates', 'set', at(9))
    );
    await lifter.push(setChange({}, 3));

    expect((await lifter.pull()).changes).toEqual([
      deletionOf('templates', 'set', at(9)),
      setChange({}, 3)
    ]);
  });
});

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

it('writes 500 changes in a handful of statements', async ({ lifter }) => {
  const changes = Array.from({ length: 50 }, () =>
    changesOf(aWorkout(Array(9).fill({})))
  ).flat();
  const query = vi.spyOn(Client.prototype, 'query');

  onTestFinished(() => query.mockRestore());

  const results = await lifter.push(...changes);

  expect(results.filter(({ status }) => status === 'applied')).toHaveLength(
    500
  );
  expect(query).toHaveBeenCalled();
  expect(query.mock.calls.length).toBeLessThan(15);
});
