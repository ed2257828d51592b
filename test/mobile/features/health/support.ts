import { switchOn } from '@/features/health/health.service';
import { packSamples } from '@ironcue/domain/heart-rate/chunk';
import { finished } from '@ironcue/domain/lifecycle/finish';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeHealthStore } from '@test/fakes/health-store';
import { createFakeStorage } from '@test/fakes/storage';
import { openTestStore, started, tick } from '@test/mobile/db/support';

const START = Date.parse('2026-03-02T10:00:00Z');

/** An instant, in minutes after the switches were turned on. */
export function at(minutes: number) {
  return new Date(START + minutes * 60_000).toISOString();
}

export function span(from: number, to: number) {
  return { startedAt: at(from), endedAt: at(to) };
}

export const DAY = 1440;
export const WHOLE = { whole: true };

export function run(daysAgo: number, fields = {}) {
  const start = -daysAgo * DAY;

  return { ...span(start, start + 40), hrAvg: 141.6, hrMax: 170, ...fields };
}

export function storeOf(workouts: object[], options = {}) {
  const health = createFakeHealthStore(options);

  health.record(...workouts);

  return health;
}

export async function sessionsOf({ store: { history, workouts } }) {
  const months = await Promise.all((await history.months()).map(history.month));

  return Promise.all(
    months
      .flat()
      .map(async ({ sessionId }) => (await workouts.get(sessionId)).session)
  );
}

export async function reopen({ health, storage, clock }) {
  return {
    health,
    sync: { async syncNow() {} },
    ...(await openTestStore(storage, clock))
  };
}

export async function phoneWith(health, switches = ['read', 'write']) {
  const clock = createFakeClock();

  clock.set(at(0));

  const phone = await reopen({ health, storage: createFakeStorage(), clock });

  for (const access of switches) {
    await switchOn(phone, access);
  }

  return phone;
}

/** A reading a second for 20 s from minute 2, rising from 100 bpm. */
export function chunksOf(id: string) {
  const samples = Array.from({ length: 20 }, (_, second) => ({
    t: Date.parse(at(2)) + second * 1000,
    bpm: 100 + second
  }));

  return packSamples(id, samples).map(chunk => ({ ...chunk, id: `${id}.hr` }));
}

export const SAVED_BPM = [100, 105, 110, 119];

export async function train({ store }, id = 'legs') {
  await store.workouts.create(started(id, { name: id, startedAt: at(1) }));
  await tick(store, `${id}.0`);
  await store.heartRate.put(chunksOf(id));
}

export function finish({ store }, id = 'legs') {
  return store.workouts.update(id, workout =>
    finished(workout, new Date(at(50)))
  );
}
