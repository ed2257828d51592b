import { ErrorText } from '@/components/ui/field';
import { DoneTick } from '@/features/logging/components/done-tick';
import { MeasureField } from '@/features/logging/components/measure-field';
import { SetLabel } from '@/features/logging/components/set-label';
import { SetStopwatch } from '@/features/logging/components/set-stopwatch';
import { SwipeActions } from '@/features/logging/components/swipe-actions';
import { useEditor } from '@/features/logging/editor-context';
import { useSetRow } from '@/features/logging/hooks/use-set-row';
import type { Stopwatches } from '@/features/logging/hooks/use-stopwatches';
import { copyRow, deleteRow } from '@/features/logging/row-edits';
import { showSetMenu } from '@/features/logging/set-menu';
import { classes } from '@/lib/classes.utils';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  set: SetEntry;
  number: number;
  exercise: Exercise;
  last: string | undefined;
  bests: Bests;
  isNext: boolean;
  isBest: boolean;
  /** Only where a set can be timed. */
  stopwatches: Stopwatches | undefined;
}

export function SetLine({
  set,
  number,
  exercise,
  last,
  bests,
  isNext,
  isBest,
  stopwatches
}: Props): ReactNode {
  const editor = useEditor();
  const { fields, handlers, toggle } = useSetRow(
    { set, exercise, bests },
    stopwatches
  );
  const { id, kind, completed } = set;
  const row = t(`logging.row.${kind === 'warmup' ? 'warmup' : 'set'}`, {
    exercise: exercise.name,
    number
  });
  const waiting = isNext ? 'next' : 'waiting';
  const status = completed ? 'done' : waiting;
  const error = fields.find(field => field.error)?.error;

  return (
    <>
      <SwipeActions
        onCopy={() => copyRow(editor, id)}
        onDelete={() => deleteRow(editor, id, row)}
      >
        <View
          className={classes(
            'flex-row items-center gap-1.5 rounded-input p-0.5',
            completed ? 'bg-done-tint' : 'bg-surface'
          )}
        >
          <SetLabel
            row={row}
            kind={kind}
            number={number}
            last={last}
            rpe={set.rpe}
            isBest={isBest}
            onPress={() =>
              void showSetMenu(editor, set, row, exercise.equipment)
            }
          />
          {fields.map(field => (
            <MeasureField
              key={field.measure}
              label={t(`logging.row.${field.measure}`, { row })}
              measure={field.measure}
              text={field.text}
              status={status}
              invalid={Boolean(field.error)}
              handlers={handlers}
            />
          ))}
          <DoneTick
            label={t('logging.row.done', { row })}
            status={status}
            onPress={toggle}
          />
        </View>
      </SwipeActions>
      {error ? (
        <View className="px-2 pb-1">
          <ErrorText>{error}</ErrorText>
        </View>
      ) : null}
      {!completed && stopwatches?.isRunning(id) && (
        <SetStopwatch setId={id} stopwatches={stopwatches} onStop={toggle} />
      )}
    </>
  );
}
