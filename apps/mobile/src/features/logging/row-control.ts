import { askToConfirm } from '@/components/ui/question';
import type { Editor } from '@/features/logging/editor-context';
import { refusalText } from '@/features/logging/measure-format.utils';
import {
  createRowTyping,
  type RowTyping
} from '@/features/logging/row-typing.store';
import { showTickFirst } from '@/features/logging/ticking.store';
import { afterPaint } from '@/lib/after-paint';
import { haptic } from '@/lib/haptics';
import { formatWeight } from '@/lib/number-format.utils';
import { bestSetIds } from '@ironcue/domain/logging/best-sets';
import {
  MEASURES,
  missingMeasure,
  type Measure
} from '@ironcue/domain/logging/measures';
import {
  isUnlikelyWeight,
  lacksWeight
} from '@ironcue/domain/logging/plausibility';
import {
  blockOfSet,
  findSet,
  tickSet
} from '@ironcue/domain/logging/set-edits';
import { readMeasure, withColons } from '@ironcue/domain/logging/typed-values';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { t } from 'i18next';
import type { TextInput } from 'react-native';

/** A row as it was last drawn. */
export interface RowFacts {
  set: SetEntry;
  exercise: Exercise;
  bests: Bests;
  units: Units;
}

export interface RowControl extends Pick<RowTyping, 'state'> {
  attach(measure: Measure, input: TextInput | null): void;
  type(row: RowFacts, measure: Measure, text: string): void;
  leave(row: RowFacts, measure: Measure): Promise<boolean>;
  /** Stores what is shown. False, with the field at fault in focus, if it cannot. */
  settle(row: RowFacts): Promise<boolean>;
  tick(row: RowFacts): Promise<void>;
}

/** A row added to a past workout is ticked while still blank; that is no failed attempt. */
function isFailedAttempt({
  completed,
  completedAt,
  weight,
  reps
}: SetEntry): boolean {
  return completed && reps === 0 && (weight > 0 || completedAt !== null);
}

/** The checks and questions between typing in a row and its being done. */
export function createRowControl(first: SetEntry, editor: Editor): RowControl {
  const { id } = first;
  const typing = createRowTyping(id, editor, isFailedAttempt(first));
  const { state } = typing;
  const inputs = new Map<Measure, TextInput | null>();
  const answers = new Map<number, Promise<boolean>>();
  const addedBlank =
    editor.mode === 'past' &&
    !first.completedAt &&
    MEASURES.every(measure => !first[measure]);

  function pointAt(measure: Measure): false {
    inputs.get(measure)?.focus();

    return false;
  }

  function isFilled(
    set: SetEntry,
    workout: Workout,
    { exercise, bests }: RowFacts
  ): boolean {
    const { zeroMeant, noWeightMeant } = state.getState();
    const asked =
      !noWeightMeant && lacksWeight(set, workout, bests, exercise.tracking)
        ? 'weight'
        : missingMeasure(set, exercise);

    if (!asked || (asked === 'reps' && zeroMeant)) {
      return true;
    }

    state.setState({ asked });

    return pointAt(asked);
  }

  async function isWeightRight(
    workout: Workout,
    { exercise, bests, units }: RowFacts
  ): Promise<boolean> {
    const set = findSet(workout, id);

    if (!set || !isUnlikelyWeight(set, workout, bests, exercise.tracking)) {
      return true;
    }

    const answer =
      answers.get(set.weight) ??
      askToConfirm({
        title: t('logging.unlikely.title', {
          weight: formatWeight(set.weight, units)
        }),
        message: t('logging.unlikely.message', {
          exercise: exercise.name,
          best: formatWeight(bests.maxWeight?.value ?? 0, units)
        }),
        confirm: t('logging.unlikely.confirm'),
        cancel: t('logging.unlikely.cancel')
      });

    answers.set(set.weight, answer);

    if (!(await answer)) {
      answers.delete(set.weight);
      // The page takes no focus until it is drawn without the sheet.
      requestAnimationFrame(() => pointAt('weight'));
    }

    return answer;
  }

  async function leave(row: RowFacts, measure: Measure): Promise<boolean> {
    const typed = state.getState()[measure];

    if (typed && typed.value === undefined && !typed.error) {
      state.setState({ asked: measure });
    }

    if (
      measure === 'weight' &&
      typed?.value &&
      row.set.completed &&
      !(await isWeightRight(await editor.change(), row))
    ) {
      await typing.cancel(measure);

      return false;
    }

    await typing.commit(measure);

    return !state.getState()[measure];
  }

  async function settle(row: RowFacts): Promise<boolean> {
    for (const measure of MEASURES) {
      if (inputs.get(measure) && !(await leave(row, measure))) {
        return pointAt(measure);
      }
    }

    if (!addedBlank) {
      return true;
    }

    const workout = await editor.change();
    const set = findSet(workout, id);

    return !set?.completed || isFilled(set, workout, row);
  }

  async function tick(row: RowFacts): Promise<void> {
    if (!(await settle(row))) {
      return;
    }

    const before = await editor.change();
    const set = findSet(before, id);

    if (
      !set ||
      set.completed ||
      !isFilled(set, before, row) ||
      !(await isWeightRight(before, row))
    ) {
      return;
    }

    const after = await showTickFirst(
      id,
      editor.change(workout => tickSet(workout, id, editor.now()))
    );
    const block = blockOfSet(after, id);
    const best =
      editor.mode === 'live' &&
      bestSetIds(after.sets, row.exercise, row.bests).has(id);

    if (block) {
      inputs.forEach(input => input?.blur());
      haptic(best ? 'success' : 'tick');
      afterPaint(() => editor.onSetDone(findSet(after, id)!, block));
    }
  }

  function type(
    { set, exercise, units }: RowFacts,
    measure: Measure,
    keyed: string
  ): void {
    const text = measure === 'seconds' ? withColons(keyed) : keyed;
    const reading = readMeasure(text, measure, exercise.equipment, units);

    state.setState({ asked: undefined });

    if ('problem' in reading) {
      void typing.type(measure, {
        text,
        error: refusalText(reading.problem, measure, units)
      });

      return;
    }

    const typedZero = reading.value === 0 && text.trim() !== '';
    const zeroMeant = measure === 'reps' && typedZero;
    const emptiesDoneSet =
      set.completed &&
      measure !== 'weight' &&
      !zeroMeant &&
      missingMeasure({ ...set, [measure]: reading.value }, exercise);

    if (measure === 'reps') {
      state.setState({ zeroMeant });
    } else if (measure === 'weight') {
      state.setState({ noWeightMeant: typedZero });
    }

    void typing.type(measure, emptiesDoneSet ? { text } : { text, ...reading });
  }

  return {
    state,
    attach: (measure, input) => void inputs.set(measure, input),
    type,
    leave,
    settle,
    tick
  };
}
