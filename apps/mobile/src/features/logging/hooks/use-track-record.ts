import type { Cutoff } from '@/features/logging/editor-context';
import { trackRecordQuery } from '@/features/logging/logging.repository';
import { useStoreQuery } from '@/providers/store-query';
import { lastTimeAfter } from '@ironcue/domain/logging/prefill';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';

const NO_BESTS: Bests = {};

/** An exercise's bests, and last time's sets for the block that follows `earlier`. */
export function useTrackRecord(
  exerciseId: string,
  earlier: SetEntry[][],
  before: Cutoff | undefined
): { previous: SetEntry[]; bests: Bests } {
  const record = useStoreQuery(trackRecordQuery(exerciseId, before), {
    keepPrevious: true
  });

  return {
    previous: lastTimeAfter(earlier, record?.lastTime ?? []).flat(),
    bests: record?.bests ?? NO_BESTS
  };
}
