import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import type { Pages } from '@ironcue/domain/export/backup-format';
import { CSV_COLUMNS, guardText } from '@ironcue/domain/export/csv-format';
import {
  blocksOf,
  endOf,
  type Workout
} from '@ironcue/domain/training/workout';
import { fromKg } from '@ironcue/domain/units';

type Column = keyof typeof CSV_COLUMNS;
type Row = Record<Column, string | number | null>;

const COLUMNS = Object.keys(CSV_COLUMNS) as Column[];

// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

function rowsOf(workout: Workout, exercises: ExerciseIndex): Row[] {
  const { session } = workout;
  const endedAt = endOf(workout);

  return blocksOf(workout).flatMap(block => {
    const exercise = exercises.get(block.exerciseId);

    return block.sets
      .filter(set => set.completed)
      .map((set, index) => ({
        date: session.localDate,
        workout: guardText(session.name),
        exercise: guardText(exercise?.name ?? block.exerciseId),
        set: index + 1,
        kind: set.kind,
        weightKg: set.weight,
        weightLb: fromKg(set.weight, 'lb'),
        reps: set.reps,
        rpe: set.rpe,
        seconds: set.seconds,
        metres: set.metres,
        superset: block.supersetGroup,
        restSeconds: block.restSeconds,
        exerciseNote: guardText(block.note),
        workoutNote: guardText(session.note),
        startedAt: session.startedAt,
        endedAt,
        muscle: exercise?.primaryMuscle ?? null,
        equipment: exercise?.equipment ?? null,
        tracking: exercises.trackingOf(block.exerciseId),
        workoutId: guardText(session.id),
        blockId: guardText(block.id),
        exerciseId: guardText(block.exerciseId),
        setId: guardText(set.id)
      }));
  });
}

// Not Papa Parse: shared with the importer's chunk, it would join the first load.
// All text is quoted, as some spreadsheets split at a semicolon or a tab too.
function cellOf(value: Row[Column]): string {
  return value && typeof value === 'string'
    ? `"${value.replaceAll('"', '""')}"`
    : String(value ?? '');
}

function linesOf(rows: Row[]): string {
  return rows
    .map(row => `${COLUMNS.map(column => cellOf(row[column])).join()}\r\n`)
    .join('');
}

/** A health store's workout stays out: imported from a CSV, it would count for bests. */
export function isInCsv({ session, sets }: Workout): boolean {
  return (
    session.state !== 'discarded' &&
    session.origin !== 'external' &&
    sets.some(set => set.completed)
  );
}

/** Every ticked set, in a piece for each page. */
export async function* writeCsv(
  pages: Pages<Workout>,
  exercises: ExerciseIndex
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + linesOf([CSV_COLUMNS]);

  for await (const workouts of pages) {
    yield linesOf(
      workouts.filter(isInCsv).flatMap(workout => rowsOf(workout, exercises))
    );
  }
}
