import { Refusal } from '@ironcue/domain/problems';
import { z } from 'zod';

const MOST_LISTED_FAULTS = 5000;

/**
 * `schema.parse` for the records of one push, which can hold half a million
 * faults. Listing them all would take seconds and most of a small heap.
 */
export function createBatchParser<Data>(
  schema: z.ZodType<Data>
): (data: unknown) => Data {
  let faults = 0;

  return data => {
    if (faults > MOST_LISTED_FAULTS && !z.validate(schema, data)) {
      throw new Refusal('invalid');
    }

    const result = schema.safeParse(data);

    if (!result.success) {
      faults += result.error.issues.length;

      throw result.error;
    }

    return result.data;
  };
}
