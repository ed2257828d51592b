import { LIMITS } from '@ironcue/domain/limits';

// As with PROBLEMS, the app uses these tables as its English text.

/** Why a whole file is refused. */
export const FILE_REFUSALS = {
  too_large: `This file is larger than ${LIMITS.csvImportBytes / 1024 / 1024} MB, the most that a CSV import can be.`,
  empty: 'This file is empty.',
  not_utf8:
    'This file isn’t UTF-8 text. Choose the CSV that your app exported, or save it again as “CSV UTF-8”.',
  not_a_log:
    'This isn’t a training log from Strong, Hevy, FitNotes or Ironcue: it has none of their columns.',
  missing_column:
    'This looks like a log from {{source}}, but it has no “{{column}}” column.',
  repeated_column:
    'The “{{column}}” column repeats another. Delete one of them, then try again.',
  broken_quotes:
    'The row on line {{line}} has no clear end, as when a quotation mark is missing. Correct it, or export the file again.',
  no_sets: 'This log has no sets in it.',
  unanswered: 'Answer the questions about this file first.'
} as const;

/** Why a row is skipped or changed. `value` is the cell at fault. */
export const ROW_REASONS = {
  no_values: 'No weight, reps, time or distance.',
  no_exercise: 'No exercise name.',
  no_date: 'No date.',
  bad_date: '“{{value}}” isn’t a date.',
  future_date: '{{value}} is in the future.',
  bad_number: '“{{value}}” isn’t a number.',
  unclear_number: '“{{value}}” could be thousands or a decimal.',
  bad_measure: '“{{value}}” isn’t a time or distance that a set can have.',
  bad_unit: '“{{value}}” isn’t a known unit.',
  weight_range: `A weight of {{value}} is outside 0 to ${LIMITS.weightKg} kg.`,
  reps_range: `{{value}} reps is outside 0 to ${LIMITS.reps}.`,
  cell_count: 'Its cells don’t line up with the header.',

  moved_to_note:
    '“{{value}}” doesn’t fit a set, so it’s in the exercise’s note.',
  text_cut: 'A name or note was too long. This end is left off: “{{value}}”',
  bad_duration: 'The workout’s length, “{{value}}”, couldn’t be read.',
  left_open:
    'The workout was left running (“{{value}}”), so it has no duration here.',
  unknown_column: 'The “{{value}}” column isn’t a known one, so it’s left out.',
  workout_split: `A workout holds ${LIMITS.sessionExercises} exercises and ${LIMITS.sessionSets} sets, so another starts here.`
} as const;

export interface RowNotice {
  /** As a text editor counts them, from 1. */
  line: number;
  reason: keyof typeof ROW_REASONS;
  value: string;
}

type Values = Record<string, string | number>;

export function sentenceOf(template: string, values: Values): string {
  return template.replace(/{{(\w+)}}/g, (_, name: string) => `${values[name]}`);
}

export class FileRefusal extends Error {
  readonly code: keyof typeof FILE_REFUSALS;
  readonly values: Values;

  constructor(code: keyof typeof FILE_REFUSALS, values: Values = {}) {
    super(sentenceOf(FILE_REFUSALS[code], values));
    this.code = code;
    this.values = values;
  }
}
