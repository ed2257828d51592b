import type { Editor } from '@/features/logging/editor-context';
import { failureText } from '@/lib/failure.utils';
import {
  beginEntry,
  enterValue,
  revertEntry,
  type Entry
} from '@ironcue/domain/logging/entry';
import type { Measure } from '@ironcue/domain/logging/measures';
import { createStore, type StoreApi } from 'zustand';

/** What a field shows in place of the stored value. */
export interface Typed {
  text: string;
  /** Undefined if the text is refused. */
  value?: number | null;
  error?: string;
}

interface Typing extends Partial<Record<Measure, Typed>> {
  /** The field that was found empty when it was needed. */
  asked?: Measure;
  /** Whether 0 reps is a failed attempt and not a blank. */
  zeroMeant: boolean;
  /** Whether a weight of 0 was typed and is not a blank. */
  noWeightMeant?: boolean;
}

export interface RowTyping {
  state: StoreApi<Typing>;
  /** Shows the text and stores its value; refused text puts the earlier value back. */
  type(measure: Measure, typed: Typed): Promise<void>;
  /** Ends the typing. What is shown wins over a change pulled meanwhile, and refused text stays. */
  commit(measure: Measure): Promise<void>;
  /** Ends the typing with the earlier value. */
  cancel(measure: Measure): Promise<void>;
}

/** The text in one row's fields, and its way into the workout. */
export function createRowTyping(
  setId: string,
  editor: Pick<Editor, 'change' | 'now'>,
  zeroMeant: boolean
): RowTyping {
  const state = createStore<Typing>(() => ({ zeroMeant }));
  const entries = new Map<Measure, Entry | undefined>();

  function replace(measure: Measure, from: Typed, to?: Typed): void {
    if (state.getState()[measure] === from) {
      state.setState({ [measure]: to });
    }
  }

  async function type(measure: Measure, typed: Typed): Promise<void> {
    state.setState({ [measure]: typed });

    try {
      await editor.change(workout => {
        const entry =
          entries.get(measure) ?? beginEntry(workout, setId, measure);

        if (!entry) {
          return workout;
        }

        entries.set(measure, entry);

        return typed.value === undefined
          ? revertEntry(workout, entry)
          : enterValue(workout, entry, typed.value, editor.now());
      });
    } catch (error) {
      replace(measure, typed, { ...typed, error: failureText(error) });
    }
  }

  async function endWith(measure: Measure, typed: Typed): Promise<void> {
    await type(measure, typed);

    if (state.getState()[measure] === typed) {
      entries.delete(measure);
      replace(measure, typed);
    }
  }

  return {
    state,
    type,
    cancel: measure =>
      endWith(measure, { text: state.getState()[measure]?.text ?? '' }),
    async commit(measure) {
      const typed = state.getState()[measure];

      if (typed?.value !== undefined) {
        await endWith(
          measure,
          typed.error ? { ...typed, error: undefined } : typed
        );
      }
    }
  };
}
