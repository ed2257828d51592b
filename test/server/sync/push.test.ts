import {
  pullReplySchema,
  pushReplySchema
} from '@ironcue/domain/sync/protocol';
import { RESOURCE_SCHEMAS, RESOURCES } from '@ironcue/domain/sync/resources';
import { fromKg, toKg } from '@ironcue/domain/units';
import { FULL } from '@test/support/full-records';
import { aSession, aWorkout, changeOf, changesOf } from '@test/support/records';
import {
  at,
  createLifter,
  deletionOf,
  it,
  setChange
} from '@test/support/sync';
import { Client } from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';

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
