import {
  metresSchema,
  repsSchema,
  secondsSchema,
  weightSchema
} from '@ironcue/domain/fields';
import { effortOf, type Measure } from '@ironcue/domain/logging/measures';
import type { Equipment } from '@ironcue/domain/records/exercise';
import {
  distanceUnitOf,
  readNumber,
  toKg,
  toMetres,
  type Units
} from '@ironcue/domain/units';

const SCHEMAS = {
  weight: weightSchema,
  reps: repsSchema,
  seconds: secondsSchema,
  metres: metresSchema
};

/** A value as it is stored, or the code of the reason why it cannot be. */
export type Reading = { value: number | null } | { problem: string };

/** A number pad has no colon, so digits fill a clock from the right: 130 is 1:30. */
export function withColons(typed: string): string {
  if (!/^[\d:]+$/.test(typed)) {
    return typed;
  }

  return typed
    .replaceAll(':', '')
    .replace(/^0+(?=\d{3})/, '')
    .replace(/\B(?=(\d\d){1,2}$)/g, ':');
}

function readClock(typed: string): number {
  return /^\d+(:\d\d){0,2}$/.test(typed)
    ? typed.split(':').reduce((total, part) => total * 60 + Number(part), 0)
    : NaN;
}

export function readMeasure(
  typed: string,
  measure: Measure,
  equipment: Equipment,
  units: Units
): Reading {
  const number = readNumber(typed);

  if (number === null) {
    return { value: effortOf(undefined)[measure] };
  }

  const { data, error } = SCHEMAS[measure].safeParse(
    {
      weight: toKg(number, units),
      reps: number,
      seconds: readClock(typed.trim()),
      metres: toMetres(number, distanceUnitOf(equipment, units))
    }[measure]
  );

  return error ? { problem: error.issues[0]!.message } : { value: data };
}
