import {
  importFromHealth,
  saveToHealth
} from '@/features/health/health.service';
import { createPlatformHealth } from '@/services/health/platform-health.ios';
import {
  at,
  finish,
  phoneWith,
  reopen,
  SAVED_BPM,
  train
} from '@test/mobile/features/health/support';
import {
  iphone,
  resetIphone
} from '@test/mobile/services/health/health-kit-double';
import { beforeEach, expect, it, vi } from 'vitest';

vi.mock('react-native-health', async () => {
  const { loadHealthKit } =
    await import('@test/mobile/services/health/health-kit-double');

  return loadHealthKit();
});
vi.mock('expo-application', () => ({ applicationId: 'app.ironcue' }));
vi.mock('expo-linking', () => ({}));

beforeEach(resetIphone);

const health = createPlatformHealth();

function walk(minute: number, sourceId = 'com.apple.health') {
  const times = { start: at(minute), end: at(minute + 30) };

  return { ...times, sourceId, activityName: 'StairClimbing' };
}

it('knows a device without HealthKit', async () => {
  expect(await health.availability()).toBe('ready');
  iphone.available = false;
  expect(await health.availability()).toBe('unsupported');
});

it('reports each denied write, and cannot see a denied read', async () => {
  iphone.denies = ['write HeartRate', 'read Workout'];
  iphone.workouts.push(walk(-60));
  await health.request('write');
  expect([...iphone.answers.keys()]).toEqual([
    'write Workout',
    'write HeartRate'
  ]);
  await health.request('read');
  expect([await health.granted('write'), await health.granted('read')]).toEqual(
    [
      { workouts: true, heartRate: false },
      { workouts: true, heartRate: true }
    ]
  );
  expect((await health.workouts(null)).workouts).toEqual([]);
});

it('writes strength training and dated readings once, across a kill and a locked phone', async () => {
  const killed = await phoneWith(health);

  await train(killed);
  await finish(killed);
  killed.storage.dieAt(2);
  await expect(saveToHealth(killed)).rejects.toThrow();

  const phone = await reopen(killed);

  for (const locked of [true, false]) {
    iphone.locked = locked;
    await saveToHealth(phone);
    expect(await phone.store.healthQueue.pending()).toHaveLength(+locked);
  }

  expect(iphone.workouts).toMatchObject([
    { activityName: 'TraditionalStrengthTraining', start: at(1), end: at(50) }
  ]);
  expect(iphone.samples.map(({ value }) => value)).toEqual(SAVED_BPM);
  expect(iphone.samples[0].start).toBe(at(2));
});

it('imports more than a page, with heart rate and without its own', async () => {
  const phone = await phoneWith(health);

  iphone.workouts.push(
    walk(-40, 'app.ironcue'),
    ...Array.from({ length: 501 }, (_, nth) => walk(-100 - nth * 600))
  );
  iphone.samples.push(
    ...[120, 400, 150].map((value, nth) => ({ value, start: at(nth - 90) }))
  );
  expect(await importFromHealth(phone)).toBe(501);

  const { sessionId } = (await phone.store.history.month('2026-03')).at(-1);

  expect((await phone.store.workouts.get(sessionId)).session).toMatchObject({
    name: 'Stair climbing',
    startedAt: at(-100),
    hrAvg: 135,
    hrMax: 150
  });
});
