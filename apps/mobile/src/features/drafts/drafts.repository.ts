import type { LocalStore, LocalValue } from '@/db/store.types';
import type { z } from 'zod';

export type DraftSlot<Draft> = LocalValue<Draft | null>;

/** One for each record of a kind, and one (null) for the record not yet saved. */
export function draftSlot<Draft>(
  kind: 'template' | 'programme',
  schema: z.ZodType<Draft>,
  id: string | null
): DraftSlot<Draft> {
  return {
    key: `${kind}-draft/${id ?? ''}`,
    schema: schema.nullable(),
    initial: null
  };
}

export function keepDraft<Draft>(
  { local }: LocalStore,
  slot: DraftSlot<Draft>,
  draft: Draft | null
): Promise<void> {
  return local.set(slot, draft);
}
