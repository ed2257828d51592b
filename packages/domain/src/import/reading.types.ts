import type { RowNotice } from '@ironcue/domain/import/notices';
import type { Measure } from '@ironcue/domain/logging/measures';
import type { Exercise, ExerciseData } from '@ironcue/domain/records/exercise';
import type { Workout } from '@ironcue/domain/training/workout';
import type { DistanceUnit, Units } from '@ironcue/domain/units';

export type SourceName = 'Strong' | 'Hevy' | 'FitNotes' | 'Ironcue';

/**
 * Awaited between slices of work, with the share done (0 to 1). The caller
 * gives the screen its turn here, or throws to cancel.
 */
export type Pace = (done: number) => Promise<void> | void;

/** What a file may leave unsaid. None of it is ever guessed. */
export interface Answers {
  weightUnit?: Units;
  distanceUnit?: DistanceUnit;
  dateOrder?: 'dayFirst' | 'monthFirst';
}

export interface Question {
  about: keyof Answers;
  /** From the file, to show beside the question: `Squat: 135` or `03/04/2025`. */
  example: string;
}

/** An exercise as the file names and uses it. */
export interface LoggedExercise {
  /** The same however the name is cased or spaced. */
  key: string;
  name: string;
  sets: number;
  /** How many of its sets have each value. */
  measures: Record<Measure, number>;
  /** A muscle or body part, where the file gives one. */
  category: string;
  /** What Ironcue's own CSV says of it. */
  stated: Partial<Pick<Exercise, 'id' | 'equipment' | 'tracking'>>;
}

export interface Totals {
  workouts: number;
  sets: number;
  skipped: number;
  reps: number;
  loadKg: number;
  /** Null with no workouts, or while the order of day and month is open. */
  firstDate: string | null;
  lastDate: string | null;
}

export interface Reading {
  source: SourceName;
  /** While any is open, the counts are provisional and nothing can be stored. */
  unanswered: Question[];
  totals: Totals;
  /** Rows left out, in the file's order. */
  skipped: RowNotice[];
  /** Rows imported with a change, in the file's order. */
  changed: RowNotice[];
  /** Most sets first. */
  exercises: LoggedExercise[];
  /** Oldest first. Each `exerciseId` is still a key of `exercises`. */
  workouts: Workout[];
}

export interface ExerciseMatch {
  logged: LoggedExercise;
  /** A catalogue or own exercise. Null creates `custom`. */
  match: Exercise | null;
  custom: ExerciseData & { id: string };
}

export interface ImportRecords {
  /** Only those that no match replaced. */
  exercises: { id: string; updatedAt: string; data: ExerciseData }[];
  /** Oldest first. `updatedAt` is the stamp of the session and of its sets. */
  workouts: (Workout & { updatedAt: string })[];
}
