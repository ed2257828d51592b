import { aSession, aSet, changeOf } from '@test/support/records';
import { at, createLifter, deletionOf, it } from '@test/support/sync';
import { describe, expect } from 'vitest';

function first(state: string, minutes: number, fields = {}) {
  return changeOf(
    'sessions',
    aSession({ id: 'first', state, ...fields }),
    at(minutes)
  );
}

function start(id: string, minutes: number) {
  return changeOf(
    'sessions',
    aSession({ id, state: 'active', startedAt: at(minutes) }),
    at(minutes)
  );
}

function tick(minutes: number) {
  const set = aSet({
    id: `set-${minutes}`,
    sessionId: 'first',
    order: minutes,
    completedAt: at(minutes)
  });

  return changeOf('sets', set, at(minutes));
}

const PUBLIC = { shared: true, liveEnabled: true };
const CLOSED = {
  state: 'finished',
  autoClosed: true,
  shared: false,
  liveEnabled: false
};

describe('a stale device', () => {
  it.for(['active', 'discarded'])(
    'cannot make a finished session %s',
    async (state, { lifter }) => {
      await lifter.push(first('finished', 60));

      expect(await lifter.push(first(state, 90))).toMatchObject([
        {
          status: 'superseded',
          record: { state: 'finished', updatedAt: at(60) }
        }
      ]);
    }
  );

  it.for(['active', 'discarded'])(
    'finishes a session that is %s, whatever the stamps',
    async (state, { lifter }) => {
      await lifter.push(first(state, 90));

      expect(await lifter.push(first('finished', 60))).toMatchObject([
        { status: 'applied' }
      ]);
      expect((await lifter.pull()).changes).toMatchObject([
        { data: { state: 'finished' } }
      ]);
    }
  );

  it('cannot switch sharing back on by renaming', async ({ lifter }) => {
    await lifter.push(first('finished', 70, { privacyAt: at(70) }));
    await lifter.push(
      first('finished', 80, { ...PUBLIC, privacyAt: at(0), name: 'Legs' })
    );

    expect((await lifter.get('/sessions/first')).body).toMatchObject({
      name: 'Legs',
      shared: false,
      liveEnabled: false
    });
  });

  it('cannot lock sharing on by dating that choice in the future', async ({
    lifter
  }) => {
    const privacyAt = '2099-01-01T00:00:00.000Z';

    expect(
      await lifter.push(first('finished', 70, { ...PUBLIC, privacyAt }))
    ).toMatchObject([{ status: 'rejected', error: { code: 'clock_ahead' } }]);
  });

  it('still switches sharing off after another’s rename', async ({
    lifter
  }) => {
    await lifter.push(
      first('finished', 80, { ...PUBLIC, privacyAt: at(0), name: 'Legs' })
    );

    const { cursor } = await lifter.pull();

    await lifter.push(first('finished', 70));
    expect((await lifter.pull(cursor)).changes).toMatchObject([
      { updatedAt: at(80), data: { name: 'Legs', shared: false } }
    ]);
  });

  it('has its late tick counted in a finished session', async ({ lifter }) => {
    const ticked = tick(50);

    await lifter.push(first('finished', 60), {
      ...ticked,
      updatedAt: at(0),
      data: { ...ticked.data, completed: false }
    });
    expect(await lifter.ids('/sets')).toEqual([]);
    await lifter.push(ticked);
    expect(await lifter.ids('/sets')).toEqual([ticked.id]);
  });
});

describe('a set', () => {
  it('of an unknown session and exercise is kept, and shows once its session does', async ({
    lifter
  }) => {
    const orphan = changeOf(
      'sets',
      aSet({ sessionId: 'first', exerciseId: 'unheard-of' })
    );

    expect(await lifter.push(orphan)).toMatchObject([{ status: 'applied' }]);
    expect(await lifter.ids('/sets')).toEqual([]);
    await lifter.push(first('finished', 60));
    expect(await lifter.ids('/sets')).toEqual([orphan.id]);
  });

  it('goes with its deleted session and comes back with it', async ({
    lifter
  }) => {
    await lifter.push(first('finished', 60), tick(5));
    await lifter.push(deletionOf('sessions', 'first', at(70)));
    expect(await lifter.ids('/sets')).toEqual([]);
    expect((await lifter.get('/sets/set-5')).status).toBe(404);
    await lifter.push(first('finished', 71));
    expect(await lifter.ids('/sets')).toEqual(['set-5']);
  });
});

describe('of two active sessions, the earlier', () => {
  const earlier = [first('active', 1, PUBLIC), tick(5), tick(12)];
  const later = [start('second', 30)];

  it.for([
    ['first', [earlier, later]],
    ['second', [later, earlier]],
    ['in the same batch', [[...later, ...earlier]]]
  ] as const)(
    'is closed at its last set, private, with its stamp, when it arrives %s',
    async ([, batches], { lifter }) => {
      for (const batch of batches) {
        await lifter.push(...batch);
      }

      expect((await lifter.get('/sessions')).body.items).toMatchObject([
        { id: 'second', state: 'active' },
        { id: 'first', ...CLOSED, endedAt: at(12), updatedAt: at(1) }
      ]);
      expect(await lifter.ids('/sets')).toEqual(['set-5', 'set-12']);
    }
  );

  it('is reported closed to the device that sends it', async ({ lifter }) => {
    await lifter.push(...later);

    expect((await lifter.push(...earlier))[0].record).toMatchObject(CLOSED);
  });

  it('reaches other devices closed, and stays so on a replay', async ({
    lifter
  }) => {
    await lifter.push(...earlier);

    const before = await lifter.pull();

    await lifter.push(...later);

    const after = await lifter.pull(before.cursor);

    expect(after.changes.find(({ id }) => id === 'first').data).toMatchObject(
      CLOSED
    );
    await lifter.push(...earlier);
    expect((await lifter.pull(after.cursor)).changes).toEqual([]);
  });

  it('keeps what its unaware device adds, and stays private', async ({
    lifter
  }) => {
    await lifter.push(...earlier, ...later);
    await lifter.push(
      first('active', 40, { ...PUBLIC, name: 'Legs' }),
      tick(41)
    );

    expect((await lifter.get('/sessions/first')).body).toMatchObject({
      ...CLOSED,
      name: 'Legs'
    });
    expect(await lifter.ids('/sets')).toContain('set-41');
  });

  it.for(['finished', 'discarded'])(
    'is %s once its owner says so, with any stamp',
    async (state, { lifter }) => {
      await lifter.push(...earlier, ...later);
      await lifter.push(first(state, 0));

      expect((await lifter.get('/sessions/first')).body).toMatchObject({
        state,
        autoClosed: false
      });
    }
  );

  it('is left out of the list while it is empty', async ({ lifter }) => {
    await lifter.push(first('active', 0), ...later);
    expect(await lifter.ids('/sessions')).toEqual(['second']);
    await lifter.push(tick(5));
    expect(await lifter.ids('/sessions')).toEqual(['second', 'first']);
  });

  it('is not closed by a batch that finishes it and starts the next', async ({
    lifter
  }) => {
    await lifter.push(...earlier);
    await lifter.push(start('second', 90), first('finished', 60, PUBLIC));

    expect((await lifter.get('/sessions')).body.items).toMatchObject([
      { id: 'second', state: 'active' },
      { id: 'first', autoClosed: false, shared: true, endedAt: at(60) }
    ]);
  });
});

it('leaves only the latest of many racing starts active', async ({
  lifter
}) => {
  await lifter.pull();
  await Promise.all(
    [3, 9, 1, 7, 5, 8, 2].map(minutes =>
      lifter.push(start(`start-${minutes}`, minutes))
    )
  );

  const { changes } = await lifter.pull();

  expect(changes).toHaveLength(7);
  expect(changes.filter(({ data }) => data.state === 'active')).toMatchObject([
    { id: 'start-9' }
  ]);
});

describe('a session without a local date', () => {
  const undated = { startedAt: '2025-08-13T22:08:00.000Z', state: 'finished' };

  it('takes it from the user’s time zone', async ({ server }) => {
    const lifter = await createLifter(server, { timeZone: 'Europe/Berlin' });

    expect(
      await lifter.push(changeOf('sessions', { id: 'late', ...undated }))
    ).toMatchObject([{ record: { localDate: '2025-08-14' } }]);
  });

  it('keeps the stored one until its start moves', async ({ lifter }) => {
    const put = async (minutes: number, fields = {}) =>
      (
        await lifter.put('/sessions/late', {
          ...undated,
          ...fields,
          updatedAt: at(minutes)
        })
      ).body.localDate;

    await put(1, { localDate: '2025-08-14' });
    expect(await put(2)).toBe('2025-08-14');
    expect(await put(3, { startedAt: '2025-08-01T10:00:00.000Z' })).toBe(
      '2025-08-01'
    );
  });
});
