import { ErrorText } from '@/components/ui/field';
import { DoneTick } from '@/features/logging/components/done-tick';
import { MeasureField } from '@/features/logging/components/measure-field';
import { SetHints } from '@/features/logging/components/set-hints';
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
  last: SetEntry | undefined;
  bests: Bests;
  isNext: boolean;
  isBest: boolean;
  /** Puts the hints under the row. */
  cramped: boolean;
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
  cramped,
  stopwatches
}: Props): ReactNode {
  const editor = useEditor();
  const { completed, fields, handlers, toggle } = useSetRow(
    { set, exercise, bests },
    stopwatches
  );
  const { id, kind } = set;
  const row = t(`logging.row.${kind === 'warmup' ? 'warmup' : 'set'}`, {
    exercise: exercise.name,
    number
  });
  const waiting = isNext ? 'next' : 'waiting';
  const status = completed ? 'done' : waiting;
  const error = fields.find(field => field.error)?.error;
  const hints = (
    <SetHints
      row={row}
      exercise={exercise}
      last={last}
      rpe={set.rpe}
      isBest={isBest}
    />
  );

  function openMenu(): void {
    void showSetMenu(editor, set, row, exercise.equipment);
  }

  return (
    <>
      <SwipeActions
        onCopy={() => copyRow(editor, id)}
        onDelete={() => deleteRow(editor, id, row)}
      >
        {swiped => (
          <View
            className={classes(
              'rounded-input p-0.5',
              completed ? 'bg-done-tint' : 'bg-surface'
            )}
          >
            <View className="flex-row items-center gap-1.5">
              <SetLabel
                row={row}
                kind={kind}
                number={number}
                onPress={swiped ? undefined : openMenu}
              >
                {!cramped && hints}
              </SetLabel>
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
                onPress={swiped ? undefined : toggle}
              />
            </View>
            {cramped && <View className="pl-2.5">{hints}</View>}
          </View>
        )}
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
