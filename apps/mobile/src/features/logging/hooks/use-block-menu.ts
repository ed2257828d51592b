import { offerUndo } from '@/components/ui/offer-undo';
import { showActions } from '@/components/ui/menu';
import { askToConfirm } from '@/components/ui/question';
import { attempt } from '@/components/ui/toast';
import { openBlockNote } from '@/features/logging/components/block-note-sheet';
import { useEditor, type Editor } from '@/features/logging/editor-context';
import { useSwap } from '@/features/logging/hooks/use-swap';
import { orderActions } from '@/features/logging/order-actions';
import { addWarmup } from '@/features/logging/row-edits';
import { chooseRest, formatRest } from '@/features/rest/components/choose-rest';
import {
  existingBlock,
  patchBlock,
  removeBlock,
  restoreBlock
} from '@ironcue/domain/logging/block-edits';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Block } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';

async function changeRest(editor: Editor, block: Block): Promise<void> {
  const restSeconds = await chooseRest(block.restSeconds);

  if (restSeconds !== undefined) {
    await editor.change(workout =>
      patchBlock(workout, block.id, { restSeconds })
    );
  }
}

async function remove(
  editor: Editor,
  blockId: string,
  exercise: string
): Promise<void> {
  const { sets } = existingBlock(await editor.change(), blockId);
  const count = sets.filter(set => set.completed).length;
  const agreed =
    count === 0 ||
    (await askToConfirm({
      title: t('logging.exercise.removeTitle', { exercise }),
      message: t('logging.exercise.removeSets', { count }),
      confirm: t('logging.exercise.removeConfirm'),
      danger: true
    }));

  if (!agreed) {
    return;
  }

  let before: Workout;

  await editor.change(workout => {
    before = workout;

    return removeBlock(workout, blockId);
  });

  offerUndo(t('logging.exercise.removed', { exercise }), () =>
    editor.change(workout => restoreBlock(workout, before, blockId))
  );
}

/** Opens an exercise's menu. */
export function useBlockMenu(
  blockId: string,
  exercise: Exercise,
  previous: SetEntry[]
): () => void {
  const editor = useEditor();
  const navigation = useNavigation();
  const swap = useSwap(blockId, exercise);

  async function open(): Promise<void> {
    const current = await editor.change();
    const block = existingBlock(current, blockId);

    await showActions(exercise.name, [
      {
        label: t(`logging.exercise.${block.note ? 'editNote' : 'addNote'}`),
        icon: StickyNote,
        run: () =>
          openBlockNote(exercise.name, {
            note: block.note,
            save: note =>
              editor.change(workout => patchBlock(workout, blockId, { note }))
          })
      },
      editor.mode === 'live' && {
        label: t('logging.exercise.rest'),
        detail: formatRest(block.restSeconds),
        icon: Timer,
        run: () => changeRest(editor, block)
      },
      {
        label: t('logging.exercise.addWarmup'),
        icon: Flame,
        run: () => addWarmup(editor, blockId, previous, exercise.tracking)
      },
      ...orderActions(editor, blocksOf(current), blockId),
      { label: t('logging.exercise.swap'), icon: ArrowLeftRight, run: swap },
      {
        label: t('logging.exercise.about'),
        icon: Info,
        run: () =>
          navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })
      },
      {
        label: t('logging.exercise.remove'),
        icon: Trash,
        danger: true,
        run: () => remove(editor, blockId, exercise.name)
      }
    ]);
  }

  return () => void attempt(open);
}
