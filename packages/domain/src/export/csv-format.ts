/** The header of each column of Ironcue's CSV, in order. A row is one set. */
export const CSV_COLUMNS = {
  date: 'Date',
  workout: 'Workout',
  exercise: 'Exercise',
  set: 'Set',
  kind: 'Set kind',
  weightKg: 'Weight (kg)',
  /** Rounded, for people to read. An import takes the kilograms. */
  weightLb: 'Weight (lb)',
  reps: 'Reps',
  rpe: 'RPE',
  seconds: 'Time (s)',
  metres: 'Distance (m)',
  superset: 'Superset',
  restSeconds: 'Rest (s)',
  exerciseNote: 'Exercise note',
  workoutNote: 'Workout note',
  startedAt: 'Start (UTC)',
  endedAt: 'End (UTC)',
  muscle: 'Muscle',
  equipment: 'Equipment',
  tracking: 'Tracking',
  workoutId: 'Workout ID',
  blockId: 'Block ID',
  exerciseId: 'Exercise ID',
  setId: 'Set ID'
} as const;

const FORMULA = /^'*[=+\-@＝＋－＠\t\r]/;
// A spreadsheet reads "5/3/1" as a date and "007" as 7.
const FIGURES = /^'*\d[\d\s.,:/%e-]*$/i;

function needsGuard(text: string): boolean {
  return FORMULA.test(text) || FIGURES.test(text);
}

/** A leading apostrophe keeps a user's text from being run or converted. */
export function guardText(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

/** Exact, since text that already looks guarded is guarded again. */
export function unguardText(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;
}
