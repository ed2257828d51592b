import type { DecimalMark } from '@ironcue/domain/import/cells/numbers';
import type { DateStyle } from '@ironcue/domain/import/cells/written-dates';
import type { Ids } from '@ironcue/domain/import/ids';
import type { RowNotice } from '@ironcue/domain/import/notices';
import type {
  Answers,
  LoggedExercise,
  Question,
  SourceName
} from '@ironcue/domain/import/reading.types';
import type { Source } from '@ironcue/domain/import/table/sources';

// A draft holds cells as written: their meaning can depend on the rest of the
// file and on the user's answers.

export interface DraftSet {
  line: number;
  id: string;
  /** What marks its kind, such as `W` or `dropset`. */
  label: string;
  weight: string;
  weightUnit: string;
  reps: string;
  seconds: string;
  distance: string;
  distanceUnit: string;
  rpe: string;
}

export interface DraftBlock {
  line: number;
  id: string;
  exercise: Pick<LoggedExercise, 'key' | 'name' | 'category' | 'stated'>;
  superset: string;
  rest: string;
  notes: Set<string>;
  sets: DraftSet[];
  /** The latest set number, or NaN. */
  position: number;
}

export interface DraftWorkout {
  line: number;
  workoutId: string;
  workoutNumber: string;
  date: string;
  start: string;
  end: string;
  duration: string;
  title: string;
  notes: Set<string>;
  blocks: DraftBlock[];
}

/** A file that is open, and can be read with any answers. */
export interface Log {
  source: SourceName;
  questions: Question[];
  format: Source;
  decimalMark: DecimalMark | undefined;
  dates: DateStyle;
  /** Oldest first, if the file was in its app's order. */
  drafts: DraftWorkout[];
  skipped: RowNotice[];
  changed: RowNotice[];
}

/** What the steps of one reading share. */
export interface ReadContext {
  log: Log;
  answers: Answers;
  now: Date;
  sessionIds: Ids;
  setIds: Ids;
  skipped: RowNotice[];
  changed: RowNotice[];
}
