import { readNumber } from '@ironcue/domain/units';

export type DecimalMark = '.' | ',';

/** `unit` is what was typed after the number, as in `80 kg`. */
export type Quantity =
  { value: number; unit: string } | { fault: 'bad_number' | 'unclear_number' };

const PLAIN = /^\d*(\.\d\d?)?$/;
const WITH_UNIT = /^([-+]?[\d.,]+)(?:e([-+]?\d+))?\s*([^\d\s]*)$/;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST = 40;

/** The decimal mark that a cell proves its file to use. `1,250` proves none. */
export function decimalMarkIn(cell: string): DecimalMark | undefined {
  const match = /^0([.,])|([.,])(?:\d\d?|\d{4,20})(?: ?[a-z]+)?$/.exec(cell);

  return (match?.[1] ?? match?.[2]) as DecimalMark | undefined;
}

/**
 * Blank is 0. `1.250` follows the file's decimal mark. Failing that it is
 * thousands where the column counts something `small`, such as seconds.
 */
export function readQuantity(
  cell: string,
  mark: DecimalMark | undefined,
  small = false
): Quantity {
  if (PLAIN.test(cell)) {
    return { value: Number(cell), unit: '' };
  }

  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^[-–—]$/, '0')
    .replace(/(\d)[ '’](?=\d{3}(\D|$))/g, '$1');
  const [, signed = '', exponent = '0', unit = ''] =
    (text.length <= LONGEST && WITH_UNIT.exec(text)) || [];
  const digits = signed.replace(/^[-+]/, '');
  const grouping = GROUPED.exec(digits)?.[1];
  const unclear = EITHER_WAY.test(digits);
  const grouped = grouping && (!unclear || (mark ? mark !== grouping : small));
  const plain = grouped ? signed.replaceAll(grouping, '') : signed;
  const value = Number(`${plain.replace(',', '.')}e${exponent}`);

  if (unclear && !grouped && !mark && Number.isNaN(readNumber(digits))) {
    return { fault: 'unclear_number' };
  }

  return Number.isNaN(value) ? { fault: 'bad_number' } : { value, unit };
}
