import { setSchema } from '@ironcue/domain/records/set-entry';
import {
  fromKg,
  fromMetres,
  readNumber,
  toKg,
  toMetres
} from '@ironcue/domain/units';
import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';

function throughJson(value) {
  return JSON.parse(JSON.stringify(value));
}

test.each([
  [225, 'lb'],
  [233, 'lb'],
  [1.25, 'kg'],
  [61.125, 'kg'],
  [20.625, 'lb']
])('%d %s reads back as typed', (typed, units) => {
  expect(fromKg(throughJson(toKg(typed, units)), units)).toBe(typed);
});

test('any weight or distance with two decimals reads back as typed', () => {
  const typed = integer({ min: 0, max: 220_400 }).map(
    hundredths => hundredths / 100
  );

  assert(
    property(
      typed,
      constantFrom('kg', 'lb'),
      constantFrom('m', 'km', 'yd', 'mi'),
      (value, units, unit) => {
        expect(fromKg(throughJson(toKg(value, units)), units)).toBe(value);
        expect(fromMetres(throughJson(toMetres(value, unit)), unit)).toBe(
          value
        );
      }
    ),
    { seed: 7, numRuns: 2000 }
  );
});

test.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 65 ', 65],
  ['65.', 65],
  [',5', 0.5],
  ['', null]
])('"%s" is read as %s', (typed, value) => {
  expect(readNumber(typed)).toBe(value);
});

test.each(['6o', '1.2.3', '1e3', '0x10', '6 0', '.', '1,000.5', '1,500'])(
  '"%s" is refused, not cut to a number',
  typed => {
    expect(
      setSchema.shape.weight.safeParse(readNumber(typed)).error.issues[0]
        .message
    ).toBe('not_a_number');
  }
);
