import { PROBLEMS } from '@ironcue/domain/problems';
import { aSession, aWorkout, changeOf, changesOf } from '@test/support/records';
import { at, bulkySessions, createLifter, it } from '@test/support/sync';
import { describe, expect } from 'vitest';

const SMALLEST = [
  [
    'exercises',
    'ownerId',
    { name: 'Sandbag Hug', primaryMuscle: 'chest', equipment: 'other' }
  ],
  [
    'templates',
    'ownerId',
    {
      name: 'x'.repeat(60),
      items: [{ exerciseId: 'squat', order: 0, targetSets: 3, targetReps: 5 }]
    }
  ],
  [
    'sessions',
    'userId',
    { startedAt: at(0), state: 'active', liveEnabled: false, shared: false }
  ],
  [
    'sets',
    null,
    {
      sessionId: 'parent',
      exerciseId: 'squat',
      order: 0,
      weight: 1000,
      reps: 999,
      completed: true
    }
  ],
  ['body-stats', 'userId', { date: '2026-03-02', weightKg: 81.3 }]
] as const;

async function pagesOf(lifter, path: string) {
  const pages = [];

  for (let cursor = ''; cursor !== null;) {
    const { body } = await lifter.get(`${path}&cursor=${cursor}`);

    pages.push(body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }

  return pages;
}

describe.each(SMALLEST)('/%s', (resource, ownerField, fields) => {
  const path = `/${resource}/mine`;
  const list = `/${resource}?limit=1000`;
  const body = { ...fields, updatedAt: at(2) };
  const parent = changeOf('sessions', aSession({ id: 'parent' }));

  it('writes, reads, lists and deletes a record with only its required fields', async ({
    lifter
  }) => {
    const tombstone = { id: 'mine', deleted: true, updatedAt: at(3) };

    await lifter.push(parent);

    const { body: record } = await lifter.put(path, {
      ...body,
      id: 'other',
      userId: 'other',
      ownerId: 'other'
    });

    expect(record).toMatchObject({
      ...body,
      id: 'mine',
      ...(ownerField && { [ownerField]: lifter.user.id })
    });
    expect((await lifter.get(path)).body).toEqual(record);
    expect((await lifter.get(list)).body.items).toContainEqual(record);
    expect((await lifter.delete(`${path}?updatedAt=${at(1)}`)).body).toEqual(
      record
    );
    expect((await lifter.delete(`${path}?updatedAt=${at(3)}`)).body).toEqual(
      tombstone
    );
    expect((await lifter.put(path, body)).body).toEqual(tombstone);
    expect((await lifter.get(path)).status).toBe(404);
    expect(await lifter.ids(list)).not.toContain('mine');
  });

  it('shows a record to its owner alone', async ({ server, lifter }) => {
    const stranger = await createLifter(server);
    const theirs = `userId=${lifter.user.id}`;

    await lifter.push(parent);
    await lifter.put(path, body);
    await stranger.push(parent);
    expect(await stranger.ids(list)).not.toContain('mine');

    for (const address of [path, `${path}?${theirs}`, `${list}&${theirs}`]) {
      expect((await lifter.get(address)).status).toBe(200);
      expect((await stranger.get(address)).status).toBe(404);
      expect((await server.anonymous.get(address)).status).toBe(401);
    }
  });
});

describe('a write is refused with a typed error', () => {
  const set = { ...SMALLEST[3][2], updatedAt: at(0) };

  it.for([
    [{ weight: 1001 }, 'invalid', { weight: PROBLEMS.weight_range }],
    [{ reps: 2.5 }, 'invalid', { reps: PROBLEMS.not_whole }],
    [{ updatedAt: undefined }, 'invalid', { updatedAt: PROBLEMS.bad_instant }],
    [
      { updatedAt: '2999-01-01T00:00:00.000Z' },
      'clock_ahead',
      { updatedAt: PROBLEMS.clock_ahead }
    ]
  ] as const)('for %o', async ([bad, code, fields], { lifter }) => {
    expect(await lifter.put('/sets/bad', { ...set, ...bad })).toMatchObject({
      status: 422,
      body: { error: { code, fields } }
    });
    expect((await lifter.pull()).changes).toEqual([]);
  });
});

describe('a list', () => {
  it('of sessions is newest first, in pages, between two local dates', async ({
    lifter
  }) => {
    const days = [1, 2, 3, 4, 5].map(day =>
      aSession({
        id: `day-${day}`,
        startedAt: `2026-03-0${day}T22:30:00.000Z`,
        localDate: `2026-03-0${day + 1}`
      })
    );

    await lifter.push(...days.map(session => changeOf('sessions', session)));

    expect(await pagesOf(lifter, '/sessions?limit=2')).toEqual([
      ['day-5', 'day-4'],
      ['day-3', 'day-2'],
      ['day-1']
    ]);
    expect(
      await pagesOf(lifter, '/sessions?from=2026-03-03&to=2026-03-04&limit=1')
    ).toEqual([['day-3'], ['day-2']]);
  });

  it('of sets is in order, with uncompleted ones only while their session is active', async ({
    lifter
  }) => {
    await lifter.push(
      ...changesOf(
        aWorkout(
          [{ id: 'z' }, { id: 'dropped', completed: false }, { id: 'y' }],
          { id: 'done' }
        )
      ),
      ...changesOf(
        aWorkout([{ id: 'planned', completed: false }], {
          id: 'open',
          state: 'active'
        })
      )
    );

    expect(await lifter.ids('/sets?sessionId=done')).toEqual(['z', 'y']);
    expect(await pagesOf(lifter, '/sets?limit=1')).toEqual([
      ['z'],
      ['y'],
      ['planned']
    ]);
  });

  it('of body stats pages through entries that share a date', async ({
    lifter
  }) => {
    await lifter.push(
      ...['a', 'b', 'c'].map(id =>
        changeOf('body-stats', { id, ...SMALLEST[4][2] })
      )
    );

    expect(await pagesOf(lifter, '/body-stats?limit=2')).toEqual([
      ['c', 'b'],
      ['a']
    ]);
  });

  it('cuts a page of large records at about a megabyte', async ({ lifter }) => {
    await Promise.all(bulkySessions(7).map(change => lifter.push(change)));

    const pages = await pagesOf(lifter, '/sessions?limit=1000');

    expect(pages.map(page => page.length)).toEqual([5, 2]);
    expect(new Set(pages.flat()).size).toBe(7);
  });

  it.for([
    ['/sessions?cursor=nonsense', 400, 'cursor'],
    [`/sessions?cursor=${btoa('["a","b","c"]')}`, 400, 'cursor'],
    ['/sessions?limit=1001', 422, 'limit'],
    ['/sessions?from=2026-02-30', 422, 'from'],
    ['/sets?sessionId=%00', 422, 'sessionId']
  ] as const)('refuses %s', async ([path, status, field], { lifter }) => {
    expect(await lifter.get(path)).toMatchObject({
      status,
      body: { error: { fields: { [field]: expect.any(String) } } }
    });
  });
});
