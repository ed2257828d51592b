import type { LocalValue } from '@/db/store.types';
import { z } from 'zod';

const schema = z.array(
  z.object({ setId: z.string(), startedAtMs: z.number() })
);

/** Kept as start times, so that they run on through a restart. */
export const STOPWATCHES: LocalValue<z.output<typeof schema>> = {
  key: 'stopwatches',
  schema,
  initial: []
};
