import { attempt } from '@/components/ui/toast';
import { useEditor } from '@/features/logging/editor-context';
import type { Stopwatches } from '@/features/logging/hooks/use-stopwatches';
import { fieldText } from '@/features/logging/measure-format.utils';
import {
  createRowControl,
  type RowFacts
} from '@/features/logging/row-control';
import { rowsJustShifted } from '@/features/logging/row-shift.store';
import { useTicking } from '@/features/logging/ticking.store';
import { watchRow } from '@/features/logging/unsaved-entries.store';
import { formatClock } from '@ironcue/domain/clock';
import { measuresOf, type Measure } from '@ironcue/domain/logging/measures';
import { untickSet } from '@ironcue/domain/logging/set-edits';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

export interface FieldHandlers {
  attach(measure: Measure, input: TextInput | null): void;
  type(measure: Measure, text: string): void;
  leave(measure: Measure): void;
}

interface SetRow {
  completed: boolean;
  fields: { measure: Measure; text: string; error: string | undefined }[];
  handlers: FieldHandlers;
  /** Ticks or unticks. A running stopwatch is stopped and its time entered first. */
  toggle(): void;
}

export function useSetRow(
  { set, exercise, bests }: Omit<RowFacts, 'units'>,
  stopwatches: Stopwatches | undefined
): SetRow {
  const editor = useEditor();
  const { units } = editor;
  const [control] = useState(() => createRowControl(set, editor));
  const typing = useStore(control.state);
  const justTicked = useTicking(ticking => ticking?.storedId === set.id);
  const completed = set.completed || justTicked;
  const row = { set, exercise, bests, units };
  const showsZero: Partial<Record<Measure, boolean>> = {
    weight: typing.noWeightMeant,
    reps: typing.zeroMeant || set.completedAt !== null
  };

  useEffect(
    () =>
      watchRow({
        sessionId: set.sessionId,
        settle: () => control.settle({ set, exercise, bests, units })
      }),
    [control, set, exercise, bests, units]
  );

  async function toggle(): Promise<void> {
    if (completed) {
      // Just after a shift, the tap was meant for the row that lay here.
      if (!rowsJustShifted()) {
        await editor.change(workout => untickSet(workout, set.id));
      }

      return;
    }

    const seconds = stopwatches?.read(set.id, new Date(editor.now()));

    if (seconds !== undefined) {
      control.type(row, 'seconds', formatClock(Math.max(seconds, 1)));

      if (await control.leave(row, 'seconds')) {
        await stopwatches?.clear(set.id);
      }
    }

    await control.tick(row);
  }

  return {
    completed,
    fields: measuresOf(exercise).map(measure => {
      const stored = fieldText(set[measure], measure, exercise, units);
      const typed = typing[measure];
      const asked = typing.asked === measure && (typed || !stored);

      return {
        measure,
        text: typed?.text ?? (stored || (showsZero[measure] ? '0' : '')),
        error: asked ? t(`logging.missing.${measure}`) : typed?.error
      };
    }),
    handlers: {
      attach: control.attach,
      type: (measure, text) => control.type(row, measure, text),
      leave: measure => void attempt(() => control.leave(row, measure))
    },
    toggle: () => void attempt(toggle)
  };
}
