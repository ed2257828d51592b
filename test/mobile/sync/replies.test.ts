import { ApiError, Unreachable } from '@/services/api/api';
import { backoffMs } from '@/sync/backoff';
import { LIMITS } from '@ironcue/domain/limits';
import {
  anExercise,
  editSession,
  editSet,
  findSet,
  listenTo,
  started,
  tick,
  workoutNamed
} from '@test/mobile/db/support';
import { pushesOf, syncInTurn, withServer } from '@test/mobile/sync/support';
import { describe, expect, it } from 'vitest';

const signUp = withServer();
const SOON = { timeout: 15_000 };

function refusal(status: number, retryAfterSeconds?: number) {
  return new ApiError(
    status,
    { code: 'refused', message: 'No.' },
    retryAfterSeconds
  );
}

function expectState(device, state: object) {
  return expect.poll(device.sync.state, SOON).toMatchObject(state);
}

describe('an accepted change', () => {
  it('goes at once and alone, and its echo disturbs no screen', async () => {
    const { phone, account } = await signUp();

    await phone.store.workouts.create(started('w'));
    await expectState(phone, {
      phase: 'offline',
      unsent: 3,
      lastSyncedAt: null
    });
    phone.network.setOnline(true);
    await expectState(phone, {
      phase: 'idle',
      unsent: 0,
      lastSyncedAt: expect.any(String)
    });

    const { sets } = await tick(phone.store, 'w.0');
    const heard = listenTo(phone.store);

    await expectState(phone, { phase: 'idle', unsent: 0 });
    await phone.sync.syncNow();

    expect(pushesOf(phone).at(-1)).toMatchObject([{ id: 'w.0' }]);
    expect((await account.get('/sets/w.0')).body.completed).toBe(true);
    expect(heard).toEqual([['outbox']]);
    expect(await findSet(phone.store, 'w.0')).toBe(sets[0]);
  });

  it('stays unsent if it was edited while on its way', async () => {
    const { phone, tablet } = await signUp();

    await phone.store.workouts.create(workoutNamed('w'));
    phone.intercept(async (request, send) => {
      phone.intercept();
      await editSet(phone.store, 'w.0', { reps: 8 });

      return send(request);
    });
    await syncInTurn(phone, tablet);

    expect(await findSet(tablet.store, 'w.0')).toMatchObject({ reps: 8 });
  });

  it('is harmless to send again after a lost reply', async () => {
    const { phone, account } = await signUp();

    await phone.store.workouts.create(workoutNamed('w'));
    phone.intercept(async (request, send) => {
      phone.intercept();
      await send(request);
      throw new Unreachable();
    });
    await phone.syncOnce();

    expect(phone.sync.state().unsent).toBe(0);
    expect((await account.get('/sync/pull')).body.changes).toHaveLength(2);
  });

  it('goes parents first, in batches bounded by count and bytes', async () => {
    const { phone } = await signUp();

    await phone.store.workouts.create(workoutNamed('w', Array(700).fill({})));

    for (let n = 0; n < 200; n++) {
      await phone.store.exercises.put(
        `e${n}`,
        anExercise({ instructions: '力'.repeat(2000) })
      );
    }

    await phone.syncOnce();

    expect([
      ...new Set(
        pushesOf(phone)
          .flat()
          .map(({ resource }) => resource)
      )
    ]).toEqual(['exercises', 'sessions', 'sets']);
    expect(pushesOf(phone).flat()).toHaveLength(901);
    expect(phone.sync.state().unsent).toBe(0);

    for (const changes of pushesOf(phone)) {
      expect(changes.length).toBeLessThanOrEqual(LIMITS.pushChanges);
      expect(Buffer.byteLength(JSON.stringify(changes))).toBeLessThan(
        LIMITS.requestBytes
      );
    }
  });
});

describe('no usable answer', () => {
  it.each([
    ['no answer', () => Promise.reject(new Unreachable())],
    ['408', () => Promise.reject(refusal(408))],
    ['429', () => Promise.reject(refusal(429))],
    ['503', () => Promise.reject(refusal(503))],
    [
      'results for other changes',
      async () => ({ results: [], serverTime: new Date().toISOString() })
    ]
  ])(
    'keeps the change after %s, and tries again by itself',
    async (_, answer) => {
      const { phone } = await signUp();

      await phone.store.workouts.create(workoutNamed('w'));
      phone.intercept(answer);
      phone.network.setOnline(true);
      await expectState(phone, { phase: 'retrying', unsent: 2, setAside: [] });

      phone.intercept();
      await expectState(phone, { phase: 'idle', unsent: 0 });
    }
  );

  it('waits out Retry-After, whatever else happens', async () => {
    const { phone } = await signUp();
    const askedAt: number[] = [];

    phone.intercept((request, send) =>
      askedAt.push(Date.now()) === 1
        ? Promise.reject(refusal(429, 2))
        : send(request)
    );
    phone.network.setOnline(true);
    await expectState(phone, { phase: 'retrying' });
    await phone.store.workouts.create(workoutNamed('w'));
    phone.realtime.emit('changed');
    await expectState(phone, { phase: 'idle', unsent: 0 });

    expect(askedAt[1] - askedAt[0]).toBeGreaterThanOrEqual(2000);
  });

  it.each([
    [1, 1000],
    [3, 4000],
    [5000, 30_000]
  ])(
    'after %i failures waits a random time up to %i ms',
    (failures, longest) => {
      const waits = Array.from({ length: 50 }, () => backoffMs(failures));

      expect(Math.min(...waits)).toBeGreaterThanOrEqual(longest / 2);
      expect(Math.max(...waits)).toBeLessThanOrEqual(longest);
      expect(new Set(waits).size).toBeGreaterThan(1);
    }
  );

  it('stops without waiting for a request that hangs', async () => {
    const { phone } = await signUp();

    await phone.store.workouts.create(workoutNamed('w'));
    phone.intercept(() => new Promise(() => {}));
    phone.network.setOnline(true);
    await expect.poll(() => phone.requests).toHaveLength(1);
    await phone.sync.stop();

    expect(phone.sync.state().unsent).toBe(2);
  });
});

it('keeps the workout and the queue through a 401, and resumes after sign-in', async () => {
  const { server, account, phone, newDevice } = await signUp();
  const { email, password } = account;

  await phone.store.workouts.create(started('w'));
  await account.post('/auth/logout');
  await syncInTurn(phone, phone);
  expect(phone.signOuts()).toBe(1);
  expect(phone.requests).toHaveLength(1);
  await phone.close();

  const signedIn = await server.anonymous.post('/auth/login', {
    email,
    password
  });
  const again = await newDevice({ storage: phone.storage }, signedIn.body);

  await expectState(again, { unsent: 3 });
  await again.syncOnce();
  expect(again.sync.state().unsent).toBe(0);
  expect((await again.store.workouts.active()).sets).toHaveLength(2);
});

describe('a rejected change', () => {
  async function withRejectedSession() {
    const lifter = await signUp();
    const { phone } = lifter;
    const spoil = change =>
      change.id === 'bad'
        ? { ...change, data: { ...change.data, state: '?' } }
        : change;

    await phone.store.workouts.create(started('bad'));
    await phone.store.workouts.create(workoutNamed('good'));
    phone.intercept((request, send) =>
      send({
        ...request,
        body: request.body && { changes: request.body.changes.map(spoil) }
      })
    );
    await phone.syncOnce();
    phone.intercept();
    await tick(phone.store, 'bad.0');
    await phone.syncOnce();

    return lifter;
  }

  it('is set aside with its reason across a restart; its sets wait and the rest goes', async () => {
    const { phone, account, newDevice } = await withRejectedSession();

    await phone.close();
    await expectState(await newDevice({ storage: phone.storage }), {
      unsent: 1,
      setAside: [
        {
          resource: 'sessions',
          id: 'bad',
          error: { fields: { state: expect.any(String) } }
        }
      ]
    });
    expect((await account.get('/sessions/good')).status).toBe(200);
  });

  it.each([
    ['a retry', phone => phone.sync.retrySetAside()],
    ['an edit', phone => editSession(phone.store, 'bad', { name: 'Legs' })]
  ])('goes with its sets after %s', async (_, act) => {
    const { phone, tablet } = await withRejectedSession();

    await act(phone);
    await syncInTurn(phone, tablet);

    expect(phone.sync.state()).toMatchObject({ unsent: 0, setAside: [] });
    expect(await findSet(tablet.store, 'bad.0')).toMatchObject({
      completed: true
    });
  });

  it('is singled out when it fails its whole request', async () => {
    const { phone } = await signUp();

    await phone.store.templates.put('huge', { name: 'Huge', items: [] });
    await phone.store.workouts.create(workoutNamed('w'));
    phone.intercept((request, send) =>
      request.body?.changes.some(({ id }) => id === 'huge')
        ? Promise.reject(refusal(413))
        : send(request)
    );
    phone.network.setOnline(true);

    await expectState(phone, {
      phase: 'idle',
      unsent: 0,
      setAside: [{ id: 'huge' }]
    });
  });
});
