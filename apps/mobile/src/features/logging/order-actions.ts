import type { showActions } from '@/components/ui/menu';
import { openBlockOrder } from '@/features/logging/components/block-order-sheet';
import type { Editor } from '@/features/logging/editor-context';
import { moveBlock, toggleSuperset } from '@ironcue/domain/logging/block-edits';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import type { BlockWithSets } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';

/** The part of an exercise's menu that concerns its neighbours. */
export function orderActions(
  editor: Editor,
  blocks: BlockWithSets[],
  blockId: string
): Parameters<typeof showActions>[1] {
  const index = blocks.findIndex(({ id }) => id === blockId);
  const hasNext = index < blocks.length - 1;
  const linked = isLinkedToNext(blocks, index);

  return [
    hasNext && {
      label: t(`logging.exercise.${linked ? 'unlink' : 'link'}`),
      icon: linked ? Unlink : Link,
      run: () => editor.change(workout => toggleSuperset(workout, blockId))
    },
    isLinkedToNext(blocks, index - 1) && {
      label: t('logging.exercise.unlinkPrevious'),
      icon: Unlink,
      run: () =>
        editor.change(workout => toggleSuperset(workout, blocks[index - 1]!.id))
    },
    index > 0 && {
      label: t('logging.exercise.moveUp'),
      icon: ArrowUp,
      run: () =>
        editor.change(workout => moveBlock(workout, blockId, index - 1))
    },
    hasNext && {
      label: t('logging.exercise.moveDown'),
      icon: ArrowDown,
      run: () =>
        editor.change(workout => moveBlock(workout, blockId, index + 1))
    },
    blocks.length > 2 && {
      label: t('logging.exercise.reorder'),
      icon: ArrowUpDown,
      run: () => openBlockOrder(editor, blocks)
    }
  ];
}
