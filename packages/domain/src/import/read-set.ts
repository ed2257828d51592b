import { readDuration } from '@ironcue/domain/import/cells/durations';
import { readQuantity } from '@ironcue/domain/import/cells/numbers';
import { kindOf } from '@ironcue/domain/import/cells/set-kinds';
import { keyOf } from '@ironcue/domain/import/cells/text';
import {
  DISTANCE_UNITS,
  WEIGHT_UNITS
} from '@ironcue/domain/import/cells/unit-names';
import type { DraftSet, ReadContext } from '@ironcue/domain/import/log.types';
import type { RowNotice } from '@ironcue/domain/import/notices';
import { LIMITS } from '@ironcue/domain/limits';
import type { Effort } from '@ironcue/domain/logging/measures';
import type { SetData } from '@ironcue/domain/records/set-entry';
import { toKg, toMetres } from '@ironcue/domain/units';

type Reason = RowNotice['reason'];

export interface ReadSet extends Effort, Pick<SetData, 'kind' | 'rpe'> {
  /** Cells that a set cannot hold, as text for the exercise's note. */
  leftovers: string[];
}

function unitNamed<Unit>(
  units: Map<string, Unit>,
  name: string
): Unit | undefined {
  return units.get(name) ?? units.get(keyOf(name));
}

// While a unit is unanswered, the smaller one keeps the most rows in the counts.

function kilogramsOf(
  draft: DraftSet,
  assisted: boolean,
  { log, answers }: ReadContext
): number | Reason {
  const read = readQuantity(draft.weight, log.decimalMark);

  if ('fault' in read || read.value === 0) {
    return 'fault' in read ? read.fault : 0;
  }

  const unit = unitNamed(
    WEIGHT_UNITS,
    read.unit || draft.weightUnit || (answers.weightUnit ?? 'lb')
  );

  if (!unit) {
    return read.unit ? 'bad_number' : 'bad_unit';
  }

  // Some people write help as a negative load.
  const kg = toKg(assisted ? Math.abs(read.value) : read.value, unit);

  return kg > 0 && kg <= LIMITS.weightKg ? kg : 'weight_range';
}

function countOf(cell: string, { log }: ReadContext): number {
  const read = readQuantity(cell, log.decimalMark);

  return 'value' in read && /^(reps?|x|×)?$/.test(read.unit) ? read.value : NaN;
}

function metresOf(draft: DraftSet, { log, answers }: ReadContext): number {
  const stated = draft.distanceUnit || (answers.distanceUnit ?? 'm');
  // `5.000` metres is a run, and `100.584` is 110 yards.
  const small =
    !/^(k|mi)/i.test(stated) && !/\.\d\d[1-9]$/.test(draft.distance);
  const read = readQuantity(draft.distance, log.decimalMark, small);

  if ('fault' in read || read.value === 0) {
    return 'fault' in read ? NaN : 0;
  }

  const unit = unitNamed(DISTANCE_UNITS, read.unit || stated);

  if (unit === 'ft') {
    return toMetres(read.value / 3, 'yd');
  }

  return unit ? toMetres(read.value, unit) : NaN;
}

/**
 * Null if the row is skipped. Only its weight or reps can cost a row its place:
 * any other cell that makes no sense is kept as text.
 */
export function readSet(
  draft: DraftSet,
  assisted: boolean,
  context: ReadContext
): ReadSet | null {
  const { line } = draft;
  const leftovers: string[] = [];
  const weight = kilogramsOf(draft, assisted, context);
  const reps = countOf(draft.reps, context);

  function skip(reason: Reason, value: string): null {
    context.skipped.push({ line, reason, value });

    return null;
  }

  function within(value: number, max: number, text: string): number | null {
    if (value >= 0 && value <= max) {
      return value || null;
    }

    leftovers.push(text.trim());

    return null;
  }

  if (typeof weight === 'string') {
    return skip(
      weight,
      weight === 'bad_unit' ? draft.weightUnit : draft.weight
    );
  }

  if (!(reps >= 0 && reps <= LIMITS.reps)) {
    return skip(Number.isNaN(reps) ? 'bad_number' : 'reps_range', draft.reps);
  }

  const seconds = within(
    readDuration(draft.seconds, 'set', context.log.decimalMark),
    LIMITS.seconds,
    draft.seconds
  );
  const metres = within(
    metresOf(draft, context),
    LIMITS.metres,
    `${draft.distance} ${draft.distanceUnit}`
  );

  if (!(weight || reps || seconds || metres || context.log.format.emptySets)) {
    return leftovers.length > 0
      ? skip('bad_measure', leftovers.join(', '))
      : skip('no_values', '');
  }

  const effort = countOf(draft.rpe, context);
  const rpe = within(
    effort && effort < 1 ? NaN : effort,
    10,
    `RPE ${draft.rpe}`
  );
  const kind = kindOf(draft.label);

  if (!kind) {
    leftovers.push(draft.label);
  }

  if (!Number.isInteger(reps)) {
    leftovers.push(`× ${draft.reps}`);
  }

  for (const value of leftovers) {
    context.changed.push({ line, reason: 'moved_to_note', value });
  }

  return {
    weight,
    reps: Math.abs(Math.floor(reps)),
    seconds,
    metres,
    rpe,
    kind: kind ?? 'normal',
    leftovers
  };
}
