import { idSchema } from '@ironcue/domain/fields';
import {
  BODY_MEASURES,
  bodyStatId,
  bodyTrend,
  newestFirst,
  shownMeasure,
  storedMeasure
} from '@ironcue/domain/history/body-measures';
import { UNITS } from '@ironcue/domain/units';
import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, it } from 'vitest';

it('reads every measure back as typed', () => {
  assert(
    property(
      integer({ min: 200, max: 110_000 }),
      constantFrom(...BODY_MEASURES),
      constantFrom(...UNITS),
      (hundredths, measure, units) => {
        expect(
          shownMeasure(
            storedMeasure(hundredths / 100, measure, units),
            measure,
            units
          )
        ).toBe(hundredths / 100);
      }
    ),
    { seed: 4, numRuns: 2000 }
  );
});

it('charts a measure by date, then in the order entered, without the entries that lack it', () => {
  const entry = (id, date, waistCm) => ({
    id: idSchema.parse(id),
    date,
    waistCm,
    weightKg: 80,
    bodyFatPct: null
  });
  const stats = newestFirst([
    entry(bodyStatId(new Date('2026-03-02T20:00Z'), 'a'), '2026-03-02', 76.2),
    entry('first-run', '2026-03-02', 81.28),
    entry(bodyStatId(new Date('2026-03-02T08:00Z'), 'z'), '2026-03-02', 78.74),
    entry('none', '2026-03-03', null),
    entry('older', '2026-02-01', 83.82)
  ]);

  expect(bodyTrend(stats, 'waistCm', 'lb').map(({ value }) => value)).toEqual([
    33, 32, 31, 30
  ]);
});
