import { Card } from '@/components/ui/card';
import { BlockHeading } from '@/features/logging/components/block-heading';
import { ProgressionHint } from '@/features/logging/components/progression-hint';
import { SetTable } from '@/features/logging/components/set-table';
import { useEditor, type Cutoff } from '@/features/logging/editor-context';
import { useBlockMenu } from '@/features/logging/hooks/use-block-menu';
import { useTrackRecord } from '@/features/logging/hooks/use-track-record';
import { classes } from '@/lib/classes.utils';
import { bestSetIds } from '@ironcue/domain/logging/best-sets';
import type { PlacedBlock } from '@ironcue/domain/logging/outline';
import { progressionOf } from '@ironcue/domain/logging/progression';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { ReactNode } from 'react';

interface Props {
  placed: PlacedBlock;
  exercise: Exercise;
  before: Cutoff | undefined;
}

export function BlockCard({ placed, exercise, before }: Props): ReactNode {
  const { block, earlier, later, linkedAbove, linkedBelow, nextSetId } = placed;
  const { mode, units } = useEditor();
  const { previous, bests } = useTrackRecord(exercise.id, earlier, before);
  const openMenu = useBlockMenu(block.id, exercise, previous);
  const live = mode === 'live';
  const bestIds = live
    ? bestSetIds([...earlier, block.sets, ...later].flat(), exercise, bests)
    : undefined;
  const progression = live && progressionOf(block, previous, exercise, units);

  return (
    <Card
      role="group"
      aria-label={exercise.name}
      className={classes(
        'gap-1 px-2 py-1.5',
        // The cards of a superset close the gap between them and read as one.
        linkedAbove && '-mt-3 rounded-t-none border-t-0',
        linkedBelow && 'rounded-b-none'
      )}
    >
      <BlockHeading
        block={block}
        exercise={exercise}
        hasBest={block.sets.some(({ id }) => bestIds?.has(id))}
        onMenu={openMenu}
      />
      <SetTable
        block={block}
        exercise={exercise}
        previous={previous}
        bests={bests}
        bestIds={bestIds}
        nextSetId={live ? nextSetId : undefined}
      >
        {progression && (
          <ProgressionHint
            progression={progression}
            assisted={exercise.tracking === 'assisted'}
          />
        )}
      </SetTable>
    </Card>
  );
}
