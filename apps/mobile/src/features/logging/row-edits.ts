import { offerUndo } from '@/components/ui/offer-undo';
import type { Editor } from '@/features/logging/editor-context';
import { existingBlock } from '@ironcue/domain/logging/block-edits';
import {
  extraRow,
  extraWarmup,
  type Row
} from '@ironcue/domain/logging/prefill';
import {
  blockOfSet,
  findSet,
  insertRow,
  withoutSets,
  withSets
} from '@ironcue/domain/logging/set-edits';
import type { Tracking } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { wasAchieved } from '@ironcue/domain/training/scores';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

function fresh(
  { mode }: Editor,
  row: Row
): Row & Pick<SetEntry, 'id' | 'completed'> {
  // Ticked, a load that has no reps yet would be saved as a failed attempt.
  const loadOnly = row.weight > 0 && !wasAchieved(row);

  return { ...row, id: randomUUID(), completed: mode === 'past' && !loadOnly };
}

export async function appendRow(
  editor: Editor,
  blockId: string,
  previous: SetEntry[]
): Promise<void> {
  await editor.change(workout => {
    const block = existingBlock(workout, blockId);

    return insertRow(
      workout,
      block,
      block.sets.length,
      fresh(editor, extraRow(block.sets, previous))
    );
  });
}

export async function addWarmup(
  editor: Editor,
  blockId: string,
  previous: SetEntry[],
  tracking: Tracking
): Promise<void> {
  await editor.change(workout => {
    const block = existingBlock(workout, blockId);
    const row = extraWarmup(block.sets, previous, {
      assisted: tracking === 'assisted',
      units: editor.units
    });

    return insertRow(
      workout,
      block,
      block.sets.findLastIndex(({ kind }) => kind === 'warmup') + 1,
      fresh(editor, row)
    );
  });
}

export async function copyRow(editor: Editor, setId: string): Promise<void> {
  await editor.change(workout => {
    const block = blockOfSet(workout, setId);
    const set = findSet(workout, setId);

    return block && set
      ? insertRow(
          workout,
          block,
          block.sets.indexOf(set) + 1,
          fresh(editor, set)
        )
      : workout;
  });
}

export async function deleteRow(
  editor: Editor,
  setId: string,
  name: string
): Promise<void> {
  let deleted: SetEntry[] = [];

  await editor.change(workout => {
    deleted = workout.sets.filter(({ id }) => id === setId);

    return withoutSets(workout, deleted);
  });

  offerUndo(t('logging.set.deleted', { row: name }), () =>
    editor.change(workout => withSets(workout, deleted))
  );
}
