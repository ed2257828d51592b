import { LIMITS } from '@ironcue/domain/limits';
import { because, type Problem } from '@ironcue/domain/problems';
import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w.:-]{1,100}$/, because('bad_id'));

function inCalendar(value: string): boolean {
  return /^(19|2\d)/.test(value);
}

function inUtc(value: string): string {
  // Nearly all are already, and a first sync reads hundreds of thousands.
  return /\.\d{3}Z$/.test(value) ? value : (new Date(value).toJSON() ?? value);
}

/** Normalised to UTC with milliseconds, so instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, ...because('bad_instant') })
  .overwrite(inUtc)
  .refine(inCalendar, because('bad_instant'));

export const dateSchema = z.iso
  .date({ abort: true, ...because('bad_date') })
  .refine(inCalendar, because('bad_date'));

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(max: number, problem: Problem): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, because(problem))
    .refine(value => !UNSTORABLE.test(value), because('bad_text'));
}

export function between(
  { min = 0, max }: { min?: number; max: number },
  problem: Problem
): z.ZodNumber {
  return z
    .number(because('not_a_number'))
    .min(min, because(problem))
    .max(max, because(problem));
}

export function wholeBetween(
  range: { min?: number; max: number },
  problem: Problem
): z.ZodNumber {
  return between(range, problem).int(because('not_whole'));
}

/** May be left out on the wire; always present, perhaps as null, once parsed. */
export function maybe<Schema extends z.ZodType>(
  schema: Schema
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const nameSchema = text(LIMITS.name, 'name_length');
export const noteSchema = text(LIMITS.note, 'note_length');
export const orderSchema = z.int32().min(0);
export const weightSchema = between({ max: LIMITS.weightKg }, 'weight_range');
export const repsSchema = wholeBetween({ max: LIMITS.reps }, 'reps_range');
export const rpeSchema = between({ min: 1, max: 10 }, 'rpe_range');
export const secondsSchema = wholeBetween(
  { max: LIMITS.seconds },
  'seconds_range'
);
export const metresSchema = between({ max: LIMITS.metres }, 'metres_range');
