import type * as Readers from '@/features/import/readers/open-file';
import { Unreachable } from '@/services/api/api';

/** The only way into `readers/`, which keeps the parsers out of the first load. */
export async function loadReaders(): Promise<typeof Readers> {
  try {
    return await import('@/features/import/readers/open-file');
  } catch (cause) {
    throw new Unreachable('The file readers did not load.', { cause });
  }
}
