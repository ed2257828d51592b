import {
  readQuantity,
  type DecimalMark
} from '@ironcue/domain/import/cells/numbers';

const SECONDS_IN: [RegExp, number][] = [
  [/^(d|j|g|tag|д)/, 86_400],
  [/^(h|st|u|or|t|ч)/, 3600],
  [/^(m|м)/, 60],
  [/^(s|с)/, 1]
];

const PART = /(\d{1,9}(?:[.,]\d{1,2})?) ?([a-zа-яí]+)[., ]*/g;

function readParts(text: string): number {
  let total = 0;
  // `1h30` leaves its minutes unnamed.
  const rest = text
    .replace(/h ?\d\d$/, '$&m')
    .replace(PART, (_, amount: string, unit: string) => {
      const [, seconds = NaN] =
        SECONDS_IN.find(([name]) => name.test(unit)) ?? [];

      total += Number(amount.replace(',', '.')) * seconds;

      return '';
    });

  return rest === '' ? total : NaN;
}

/**
 * Whole seconds from `90`, `2h 18m` or `0:32:10`; blank is 0, anything else
 * NaN. `1:05` is a minute and a bit for a set, an hour and a bit for a workout.
 */
export function readDuration(
  cell: string,
  of: 'set' | 'workout',
  mark: DecimalMark | undefined
): number {
  const quantity = readQuantity(cell, mark, true);

  if ('value' in quantity && quantity.unit === '') {
    return quantity.value < 0 ? NaN : Math.round(quantity.value);
  }

  if (!/^\d{1,4}(:[0-5]\d){1,2}(\.\d+)?$/.test(cell)) {
    return Math.round(readParts(cell.normalize('NFKC').toLowerCase()));
  }

  const parts = cell.split(':').map(Number);
  const total = parts.reduce((sum, part) => sum * 60 + part);

  return Math.round(
    of === 'workout' && parts.length === 2 ? total * 60 : total
  );
}
