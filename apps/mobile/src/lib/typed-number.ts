import { readNumber } from '@ironcue/domain/units';
import { z } from 'zod';

/** A form's text as a number, or null if blank. Pipe it into the field's schema. */
export function typedNumber(
  convert: (value: number) => number = value => value
): z.ZodType<number | null, string> {
  return z.string().transform(typed => {
    const value = readNumber(typed);

    return value === null ? null : convert(value);
  });
}
