import type { Cutoff } from '@/features/logging/editor-context';
import { trackRecordQuery } from '@/features/logging/logging.repository';
import { useStoreQuery } from '@/providers/store-query';
import { lastTimeAfter, setsByBlock } from '@ironcue/domain/logging/prefill';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import type { BlockWithSets } from '@ironcue/domain/training/workout';

const NO_BESTS: Bests = {};

/** An exercise's bests, and last time's sets for its block under the blocks `above`. */
export function useTrackRecord(
  exerciseId: string,
  above: BlockWithSets[],
  before: Cutoff | undefined
): { previous: SetEntry[]; bests: Bests } {
  const record = useStoreQuery(trackRecordQuery(exerciseId, before), {
    keepPrevious: true
  });

  return {
    previous: lastTimeAfter(
      setsByBlock(above, exerciseId),
      record?.lastTime ?? []
    ).flat(),
    bests: record?.bests ?? NO_BESTS
  };
}
