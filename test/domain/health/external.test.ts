import { believable, externalSession } from '@ironcue/domain/health/external';
import { expect, it } from 'vitest';

const RUN = {
  own: false,
  activity: 'RUNNING',
  startedAt: '2026-03-02T23:30:00Z',
  endedAt: '2026-03-03T00:10:00Z'
};

it.each([
  [{ activity: 'ROWING_MACHINE', title: ' ' }, 'Rowing machine'],
  [{ activity: 'TrackAndField', title: null }, 'Track and field'],
  [{ title: ' Park\0run ' }, 'Parkrun'],
  [{ title: `${'a'.repeat(119)}🏃` }, 'a'.repeat(119)]
])('names %o', (fields, name) => {
  expect(externalSession({ ...RUN, ...fields }).name).toBe(name);
});

it('gives one id however a store writes the start', () => {
  const ids = [
    '2026-03-02T23:30:00.123456789Z',
    '2026-03-03T00:30:00+01:00'
  ].map(startedAt => externalSession({ ...RUN, startedAt }).id);

  expect(ids).toEqual(['health-1772494200', 'health-1772494200']);
});

it.each([
  [9 * 3600, '2026-03-03'],
  [0, '2026-03-02']
])('dates a workout at the offset %i', (utcOffsetSeconds, date) => {
  expect(externalSession({ ...RUN, utcOffsetSeconds }).localDate).toBe(date);
});

it.each([
  { own: true },
  { startedAt: 'soon' },
  { startedAt: '0001-01-01T00:00:00Z' },
  { endedAt: '2026-03-01T00:00:00Z' }
])('leaves out %o', fields => {
  expect(externalSession({ ...RUN, ...fields })).toBeNull();
});

it('keeps an average beside an impossible maximum', () => {
  expect(believable({ hrAvg: 130.4, hrMax: 255 })).toEqual({
    hrAvg: 130,
    hrMax: null
  });
});
