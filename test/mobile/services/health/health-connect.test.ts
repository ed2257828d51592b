import { readSwitch } from '@/features/health/health.repository';
import {
  importFromHealth,
  saveToHealth
} from '@/features/health/health.service';
import { createPlatformHealth } from '@/services/health/platform-health';
import { editSession, workoutNamed } from '@test/mobile/db/support';
import {
  at,
  finish,
  phoneWith,
  SAVED_BPM,
  span,
  train
} from '@test/mobile/features/health/support';
import {
  android,
  hold,
  resetAndroid
} from '@test/mobile/services/health/health-connect-double';
import { beforeEach, expect, it, vi } from 'vitest';

vi.mock(
  'react-native-health-connect',
  () => import('@test/mobile/services/health/health-connect-double')
);
vi.mock('expo-application', () => ({ applicationId: 'app.ironcue' }));
vi.mock('expo-linking', () => ({}));

beforeEach(resetAndroid);

const health = createPlatformHealth();

function row(...starts: number[]) {
  for (const start of starts) {
    hold({
      recordType: 'ExerciseSession',
      exerciseType: 54,
      // Java leaves out a fraction of zero.
      startTime: at(start).replace('.000', ''),
      endTime: at(start + 30).replace('.000', ''),
      metadata: { dataOrigin: 'com.example.rower' }
    });
  }
}

it.each([
  [1, 'unsupported'],
  [2, 'needsInstall'],
  [3, 'ready']
])('reads status %i as %s', async (status, availability) => {
  android.status = status;
  expect(await health.availability()).toBe(availability);
});

it('asks for reading apart from writing, and reports each part', async () => {
  android.denies = ['HeartRate'];
  await health.request('read');
  expect(android.asked).toEqual(
    ['ExerciseSession', 'HeartRate', 'ReadHealthDataHistory'].map(
      recordType => ({ accessType: 'read', recordType })
    )
  );
  expect([await health.granted('read'), await health.granted('write')]).toEqual(
    [
      { workouts: true, heartRate: false },
      { workouts: false, heartRate: false }
    ]
  );
});

it('writes strength training with its heart rate, replaces it and deletes it', async () => {
  const phone = await phoneWith(health);

  await train(phone);
  await finish(phone);
  await saveToHealth(phone);
  await editSession(phone.store, 'legs', { name: 'Heavy' });
  await saveToHealth(phone);
  expect(android.records).toMatchObject([
    { exerciseType: 70, title: 'Heavy', startTime: at(1), endTime: at(50) },
    { samples: SAVED_BPM.map(beatsPerMinute => ({ beatsPerMinute })) }
  ]);
  expect((await health.workouts(null)).workouts).toMatchObject([{ own: true }]);
  await phone.store.workouts.remove('legs');
  await saveToHealth(phone);
  expect(android.records).toEqual([]);
});

it('writes and deletes a workout with no length and no heart rate', async () => {
  const phone = await phoneWith(health);

  await phone.store.workouts.create(workoutNamed('brief', [], span(-9, -9)));
  await saveToHealth(phone);
  expect(android.records).toHaveLength(1);
  await phone.store.workouts.remove('brief');
  await saveToHealth(phone);
  expect(android.records).toEqual([]);
  expect(await phone.store.healthQueue.pending()).toEqual([]);
});

it('pages through everything, then the changes, and starts over when they expire', async () => {
  const phone = await phoneWith(health);

  row(-500, -400, -300, -200, -100);
  expect(await importFromHealth(phone)).toBe(5);
  row(-900, -800, -700);
  expect(await importFromHealth(phone)).toBe(3);
  row(-600);
  android.tokensExpired = true;
  expect(await importFromHealth(phone)).toBe(1);
  expect(await phone.store.history.month('2026-03')).toMatchObject(
    Array(9).fill({ name: 'Rowing machine', durationSeconds: 1800 })
  );
});

it('sums up heart rate, and takes 0 for none', async () => {
  await health.request('read');
  hold({
    recordType: 'HeartRate',
    samples: [120, 160].map(beatsPerMinute => ({ time: at(5), beatsPerMinute }))
  });
  expect(await health.heartRate(span(0, 9))).toEqual({
    hrAvg: 140,
    hrMax: 160
  });
  expect(await health.heartRate(span(9, 20))).toEqual({
    hrAvg: null,
    hrMax: null
  });
});

it('knows a spent quota by its message', async () => {
  const phone = await phoneWith(health);

  android.quota = 1;
  await importFromHealth(phone);
  expect(await readSwitch(phone.store, 'read')).toMatchObject({
    on: true,
    trouble: { kind: 'quota' }
  });
});
