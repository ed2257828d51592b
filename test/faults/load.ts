import { createSocketRealtime } from '@/services/realtime/socket-realtime';
import { startStandingRequest } from '@/services/realtime/standing-request';
import { tick, workoutNamed } from '@test/mobile/db/support';
import { apiClient, createAccount } from '@test/support/api-client';
import { startDevice } from '@test/support/device';
import { startCoachedWorkout } from '@test/support/live';
import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';

const LIFTERS = 4;
const MOST_WORKOUTS = 600;

/** Well short of the two minutes after which a device pulls unprompted. */
export function soon(read: () => unknown) {
  return expect.poll(read, { timeout: 50_000, interval: 100 });
}

/** On a busy machine, the servers' short time-out can fail a request with no fault brought on. */
function retrying(request: () => Promise<unknown>) {
  return vi.waitFor(request, { timeout: 50_000, interval: 500 });
}

/** With a sign-in of its own, until the test ends. */
export async function signInOnDevice(
  url: string,
  { email, password },
  options
) {
  const { body } = await retrying(async () => {
    const reply = await apiClient(url).post('/auth/login', { email, password });

    expect(reply.status).toBe(200);

    return reply;
  });
  const device = await startDevice(url, body, options);

  onTestFinished(device.close);

  return device;
}

function connectDevice(url: string, account) {
  return signInOnDevice(url, account, { realtime: createSocketRealtime(url) });
}

async function tickedOn({ store }) {
  const workouts = await Promise.all(
    (await store.workouts.ids()).map(store.workouts.get)
  );

  return workouts
    .flatMap(workout => workout?.sets ?? [])
    .flatMap(({ id, completed }) => (completed ? id : []))
    .sort();
}

/** Logs without pause on a phone at one server. A tablet at the other only listens. */
async function startLifter([near, far]: string[]) {
  const account = await retrying(() => createAccount(near));
  const phone = await connectDevice(near, account);
  const tablet = await connectDevice(far, account);
  const ticked: string[] = [];
  let stopped = false;

  // A new workout is a transaction on the server, and a tick one statement.
  async function log({ store }) {
    const id = randomUUID();

    await store.workouts.create(workoutNamed(id, [{ completed: false }]));
    await wait(50);
    await tick(store, `${id}.0`);
    ticked.push(`${id}.0`);
    await wait(50);
  }

  async function keepLogging() {
    while (!stopped && ticked.length < MOST_WORKOUTS) {
      await log(phone);
    }
  }

  const logging = keepLogging();

  function stop() {
    stopped = true;

    return logging;
  }

  onTestFinished(stop);
  await soon(() => tickedOn(tablet)).not.toEqual([]);

  return {
    async logOnTablet() {
      await log(tablet);
      await soon(() => tablet.sync.state().unsent).toBe(0);
    },
    /** A device never repeats what was acknowledged, so a loss would stay missing. */
    async expectNothingLost() {
      await stop();
      ticked.sort();
      await soon(() => tickedOn(tablet)).toEqual(ticked);
      await soon(() => tickedOn(phone)).toEqual(ticked);
      await soon(phone.sync.state).toMatchObject({ unsent: 0, setAside: [] });
    }
  };
}

/** A trainer at the first server watches a client at the second. */
async function startLiveView([near, far]: string[]) {
  const { trainer, client, key, writeSet } = await retrying(() =>
    startCoachedWorkout(far)
  );
  const watching = createSocketRealtime(near).connect(trainer.token);
  const training = createSocketRealtime(far).connect(client.token);
  const events = [];
  const heard = type => events.filter(event => event.type === type);
  const seat = startStandingRequest(watching, {
    send: () => watching.request('join', key),
    onReply: () => events.push({ type: 'joined' })
  });

  watching.on('live', event => events.push(event));
  onTestFinished(() => {
    seat.stop();
    watching.close();
    training.close();
  });
  await soon(() => heard('joined')).not.toEqual([]);

  return async function expectStillLive() {
    // A reading is not stored, so only the link between the servers can bring it.
    await soon(async () => {
      const beat = { id: randomUUID(), type: 'hr', payload: { bpm: 120 } };

      await training.request('live', { ...key, ...beat }).catch(() => null);

      return heard('hr').length;
    }).toBeGreaterThan(2);
    await retrying(() => writeSet(0));
    await soon(() => heard('set')).not.toEqual([]);
    expect(new Set(heard('hr').map(({ id }) => id)).size).toBe(
      heard('hr').length
    );
  };
}

export async function startLoad(urls: string[]) {
  const [expectStillLive, ...lifters] = await Promise.all([
    startLiveView(urls),
    ...Array.from({ length: LIFTERS }, (_, index) =>
      startLifter(index % 2 ? urls.toReversed() : urls)
    )
  ]);

  return {
    /** Those whose phone is at the first server. */
    lifters: lifters.filter((_, index) => index % 2 === 0),
    async expectRecovery() {
      await Promise.all(lifters.map(lifter => lifter.expectNothingLost()));
      await expectStillLive();
    }
  };
}
