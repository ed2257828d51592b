import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { SetLine } from '@/features/logging/components/set-line';
import { useEditor, type Cutoff } from '@/features/logging/editor-context';
import { useTrackRecord } from '@/features/logging/hooks/use-track-record';
import { appendRow } from '@/features/logging/row-edits';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { matchPrevious } from '@ironcue/domain/training/previous';
import type { BlockWithSets } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

interface Props {
  block: BlockWithSets;
  exercise: Exercise;
  above: BlockWithSets[];
  before: Cutoff | undefined;
  nextSetId: string | undefined;
}

export function BlockCard({
  block,
  exercise,
  above,
  before,
  nextSetId
}: Props): ReactNode {
  const editor = useEditor();
  const { previous, bests } = useTrackRecord(block.exerciseId, above, before);
  const matches = matchPrevious(block.sets, previous);

  return (
    <Card role="group" aria-label={exercise.name} className="gap-1 p-2">
      <Text role="heading" variant="subheading" className="p-2">
        {exercise.name}
      </Text>
      {block.sets.map((set, index) => (
        <SetLine
          key={set.id}
          set={set}
          number={
            block.sets
              .slice(0, index + 1)
              .filter(
                ({ kind }) => (kind === 'warmup') === (set.kind === 'warmup')
              ).length
          }
          exercise={exercise}
          previous={matches[index]}
          bests={bests}
          isNext={set.id === nextSetId}
          isBest={false}
        />
      ))}
      <Button
        compact
        variant="link"
        icon={Plus}
        label={t('logging.addSet')}
        onPress={() =>
          void attempt(() => appendRow(editor, block.id, previous))
        }
      />
    </Card>
  );
}
