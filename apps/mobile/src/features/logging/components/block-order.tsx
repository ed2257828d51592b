import { SortableList } from '@/components/ui/sortable-list';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import type { Editor } from '@/features/logging/editor-context';
import { moveBlock } from '@ironcue/domain/logging/block-edits';
import { moveSlot } from '@ironcue/domain/training/supersets';
import type { BlockWithSets } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  editor: Editor;
  initial: BlockWithSets[];
}

export function BlockOrder({ editor, initial }: Props): ReactNode {
  const { exerciseOf } = useExerciseIndex();
  const [blocks, setBlocks] = useState(initial);

  async function move(from: number, to: number): Promise<void> {
    setBlocks(moveSlot(blocks, from, to));

    if (
      !(await attempt(() =>
        editor.change(workout => moveBlock(workout, blocks[from]!.id, to))
      ))
    ) {
      setBlocks(blocks);
    }
  }

  return (
    <SortableList
      items={blocks}
      keyOf={({ id }) => id}
      onMove={(from, to) => void move(from, to)}
      renderRow={({ exerciseId, sets }, _, grip) => (
        <View className="flex-row items-center border-b border-line bg-surface pr-1 pl-4">
          <View className="flex-1 py-2.5">
            <Text weight="semibold">{exerciseOf(exerciseId).name}</Text>
            <Text variant="small" tone="quiet">
              {t('counts.sets', { count: sets.length })}
            </Text>
          </View>
          {grip}
        </View>
      )}
    />
  );
}
