import type { LocalValue, StoreQuery } from '@/db/store.types';
import { localTopic } from '@/db/topics';
import { z } from 'zod';

const pastImportSchema = z.object({
  receipt: z.string(),
  fileName: z.string(),
  fileSize: z.number(),
  date: z.string(),
  workouts: z.number(),
  sets: z.number(),
  /** `adding` and `undoing` outlast a run only if it was cut short. */
  state: z.enum(['adding', 'added', 'undoing'])
});

export type PastImport = z.output<typeof pastImportSchema>;

/** What this device can undo, newest first. */
export const PAST_IMPORTS: LocalValue<PastImport[]> = {
  key: 'past-imports',
  schema: z.array(pastImportSchema),
  initial: []
};

interface ListedImport {
  past: PastImport;
  status: PastImport['state'] | 'undoneElsewhere';
}

export const pastImportsQuery: StoreQuery<ListedImport[]> = {
  key: ['past-imports'],
  topics: [localTopic(PAST_IMPORTS), 'history'],
  read: async ({ local, bulk }) =>
    Promise.all(
      (await local.get(PAST_IMPORTS)).map(async past => ({
        past,
        status:
          past.state === 'added' && (await bulk.isUndone(past.receipt))
            ? 'undoneElsewhere'
            : past.state
      }))
    )
};
