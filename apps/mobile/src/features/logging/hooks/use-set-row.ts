import { attempt } from '@/components/ui/toast';
import { useEditor } from '@/features/logging/editor-context';
import { fieldText } from '@/features/logging/measure-format.utils';
import {
  createRowControl,
  type RowFacts
} from '@/features/logging/row-control';
import { watchRow } from '@/features/logging/unsaved-entries.store';
import { formatClock } from '@/lib/number-format.utils';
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
  fields: { measure: Measure; text: string; error: string | undefined }[];
  handlers: FieldHandlers;
  toggle(): void;
  /** Enters a time and ticks the row. False if the time was not stored. */
  logTime(seconds: number): Promise<boolean>;
}

export function useSetRow({
  set,
  exercise,
  bests
}: Omit<RowFacts, 'units'>): SetRow {
  const editor = useEditor();
  const { units } = editor;
  const [control] = useState(() => createRowControl(set, editor));
  const typing = useStore(control.state);
  const row = { set, exercise, bests, units };
  const showsZero = typing.zeroMeant || set.completedAt !== null;

  useEffect(
    () =>
      watchRow({
        sessionId: set.sessionId,
        settle: () => control.settle({ set, exercise, bests, units })
      }),
    [control, set, exercise, bests, units]
  );

  return {
    fields: measuresOf(exercise).map(measure => {
      const stored = fieldText(set[measure], measure, exercise, units);
      const typed = typing[measure];
      const asked = typing.asked === measure && (typed || !stored);

      return {
        measure,
        text:
          typed?.text ??
          (stored || (measure === 'reps' && showsZero ? '0' : '')),
        error: asked ? t(`logging.missing.${measure}`) : typed?.error
      };
    }),
    handlers: {
      attach: control.attach,
      type: (measure, text) => control.type(row, measure, text),
      leave: measure => void attempt(() => control.leave(row, measure))
    },
    toggle: () =>
      void attempt(() =>
        set.completed
          ? editor.change(workout => untickSet(workout, set.id))
          : control.tick(row)
      ),
    logTime: async seconds => {
      control.type(row, 'seconds', formatClock(seconds));

      const stored = await control.leave(row, 'seconds');

      await control.tick(row);

      return stored;
    }
  };
}
