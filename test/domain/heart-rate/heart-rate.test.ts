import {
  heartRateChunkSchema,
  packSamples,
  unpackSamples
} from '@ironcue/domain/heart-rate/chunk';
import { effortsOf } from '@ironcue/domain/heart-rate/efforts';
import { parseMeasurement } from '@ironcue/domain/heart-rate/measurement';
import {
  summariseSamples,
  withHeartRate
} from '@ironcue/domain/heart-rate/summary';
import { aWorkout } from '@test/support/records';
import { array, assert, integer, property, tuple } from 'fast-check';
import { describe, expect, it } from 'vitest';

const START = Date.parse('2026-03-02T10:00:00Z');
const iso = second => new Date(START + second * 1000).toISOString();
const at = (second, bpm) => ({ t: START + second * 1000, bpm });
const trace = (length, bpmAt) =>
  Array.from({ length }, (_, second) => at(second, bpmAt(second)));

it.for([
  ['0041', { bpm: 65 }],
  ['0241', { bpm: 65 }],
  ['019600', { bpm: 150 }],
  ['1e7b2000f001e801', { bpm: 123 }],
  ['1055', { bpm: 85 }],
  ['001e', { bpm: 30 }],
  ['00f0', { bpm: 240 }],
  ['001d', { fault: 'outOfRange' }],
  ['00f1', { fault: 'outOfRange' }],
  ['015001', { fault: 'outOfRange' }],
  ['045a', { fault: 'noContact' }],
  ['', { fault: 'truncated' }],
  ['06', { fault: 'truncated' }],
  ['015a', { fault: 'truncated' }],
  ['085a01', { bpm: 90 }],
  ['105af0', { bpm: 90 }]
])('reads the measurement "%s" as %o', ([hex, measurement]) => {
  expect(parseMeasurement(Buffer.from(hex, 'hex'))).toEqual(measurement);
});

describe('chunks', () => {
  it('keep their stored format', () => {
    expect(packSamples('s', [at(0, 120), at(1, 121), at(181, 240)])).toEqual([
      { sessionId: 's', startedAt: iso(0), samples: '03c0ahzqo' }
    ]);
  });

  it('give back any trace', () => {
    const step = tuple(
      integer({ min: 1, max: 400 }),
      integer({ min: 30, max: 240 })
    );

    assert(
      property(array(step), steps => {
        let second = 0;
        const samples = steps.map(([gap, bpm]) => at((second += gap), bpm));
        const chunks = packSamples('s', samples).map(chunk =>
          heartRateChunkSchema.parse(chunk)
        );

        expect(unpackSamples(chunks.reverse())).toEqual(samples);
      })
    );
  });

  it('hold an hour at most', () => {
    const chunks = packSamples(
      's',
      trace(3601, () => 100)
    );

    expect(chunks.map(({ samples }) => samples.length)).toEqual([10_800, 3]);
  });

  it('keep the higher of two readings in a second, and no implausible one', () => {
    const chunks = packSamples('s', [at(0.9, 101), at(0.1, 104), at(1, 300)]);

    expect(unpackSamples(chunks)).toEqual([at(0, 104)]);
  });

  it.for([
    ['empty', '', 'bad_samples'],
    ['cut short', '03c0', 'bad_samples'],
    ['too long', '0ah'.repeat(3601), 'bad_samples'],
    ['out of range', '001', 'bpm_range']
  ])('are refused if %s', ([, samples, problem]) => {
    const { error } = heartRateChunkSchema.safeParse({
      sessionId: 's',
      startedAt: iso(0),
      samples
    });

    expect(error.issues.map(({ message }) => message)).toEqual([problem]);
  });
});

describe('the average', () => {
  it('weighs time, not the number of readings', () => {
    const sparse = [70, 80, 90, 100, 110, 120].map(second => at(second, 100));

    expect(summariseSamples([...trace(61, () => 160), ...sparse])).toEqual({
      hrAvg: 132,
      hrMax: 160
    });
  });

  it('gives a long silence no weight', () => {
    expect(
      summariseSamples([...trace(99, () => 100), at(2000, 200)]).hrAvg
    ).toBe(101);
  });

  it('stops at the end of the workout', () => {
    const workout = aWorkout([], { startedAt: iso(0), endedAt: iso(60) });
    const samples = trace(600, second => (second <= 60 ? 120 : 170));

    expect(withHeartRate(workout, samples).session).toMatchObject({
      hrAvg: 120,
      hrMax: 120
    });
    expect(withHeartRate(workout, [])).toBe(workout);
  });
});

describe("a set's effort", () => {
  const hill = trace(200, second => Math.max(90, 160 - Math.abs(second - 108)));

  function effortsAt(ticks, samples = hill) {
    const { sets } = aWorkout(
      ticks.map(second => ({ completedAt: iso(second) }))
    );
    const efforts = effortsOf(sets, samples);

    return sets.map(({ id }) => efforts.get(id));
  }

  it('peaks after the tick, and recovers for a minute', () => {
    expect(effortsAt([100])).toEqual([{ peak: at(108, 160), recovery: 60 }]);
  });

  it('has no recovery if the next set or the end comes first', () => {
    expect(effortsAt([100, 140])).toEqual([
      { peak: at(108, 160), recovery: null },
      { peak: at(116, 152), recovery: 60 }
    ]);
    expect(effortsAt([100], hill.slice(0, 130))[0].recovery).toBeNull();
  });

  it('is unknown for sets ticked in a burst, or before the monitor was on', () => {
    expect(effortsAt([100, 102])[1]).toBeUndefined();
    expect(effortsAt([100], hill.slice(105))).toEqual([undefined]);
  });
});
