import {
  decimalMarkIn,
  type DecimalMark
} from '@ironcue/domain/import/cells/numbers';
import { kindOf } from '@ironcue/domain/import/cells/set-kinds';
import type {
  DraftBlock,
  DraftSet,
  DraftWorkout
} from '@ironcue/domain/import/log.types';
import type { RowNotice } from '@ironcue/domain/import/notices';
import type { Question } from '@ironcue/domain/import/reading.types';
import type { Layout } from '@ironcue/domain/import/table/layout';
import type { RowSink } from '@ironcue/domain/import/table/read-table';
import { Row } from '@ironcue/domain/import/table/row';

const IDENTITY = [
  'date',
  'title',
  'duration',
  'start',
  'end',
  'workoutNumber',
  'workoutId'
] as const;
// A superset's rows take turns among a few exercises.
const BLOCKS_IN_TURN = 10;

/** Strong's rest timers and notes have a word, in any language, for a number. */
function isAside({ label, weight, reps, distance }: DraftSet): boolean {
  return (
    label.length > 1 &&
    !kindOf(label) &&
    !/[1-9]/.test(weight + reps + distance)
  );
}

/** Gathers rows into workouts and blocks, and notes what the file leaves open. */
export class Drafts implements RowSink {
  readonly layout: Layout;
  readonly workouts = new Map<string, DraftWorkout>();
  readonly skipped: RowNotice[] = [];
  readonly changed: RowNotice[] = [];
  readonly decimalMarks = new Set<DecimalMark | undefined>();
  readonly examples = new Map<Question['about'], string>();
  private readonly exercises = new Map<string, DraftBlock['exercise']>();
  private readonly unreported: Set<number>;
  private latest: DraftWorkout | undefined;

  constructor(layout: Layout) {
    this.layout = layout;
    this.unreported = new Set(layout.unknown);
  }

  add(cells: string[], line: number): void {
    const row = new Row(this.layout, cells, line);

    if (row.isFurniture()) {
      return;
    }

    const exercise = row.linesUp() && this.exerciseOf(row);

    if (!exercise) {
      this.skipped.push({ line, reason: 'cell_count', value: '' });
    } else if (exercise.name === '') {
      this.skipped.push({ line, reason: 'no_exercise', value: '' });
    } else if (row.cell('date') === '') {
      this.skipped.push({ line, reason: 'no_date', value: '' });
    } else {
      this.place(row, exercise);
      this.reportUnknown(cells, line);
    }
  }

  /** Once for each column, where it first holds something. */
  private reportUnknown(cells: string[], line: number): void {
    for (const index of this.unreported) {
      if (cells[index]?.trim()) {
        const value = this.layout.header[index] || `#${index + 1}`;

        this.changed.push({ line, reason: 'unknown_column', value });
        this.unreported.delete(index);
      }
    }
  }

  private place(row: Row, exercise: DraftBlock['exercise']): void {
    const set = row.set();
    const aside = !this.layout.columns.kind && isAside(set);
    const workout = this.workoutOf(row);
    const block = this.blockOf(row, workout, exercise, aside);
    const note = row.cell('note');

    if (!aside) {
      block.sets.push(set);
      this.survey(set, exercise.name);
    } else if (/[1-9]/.test(set.seconds)) {
      block.rest = set.seconds;
    }

    if (!Number.isNaN(row.position())) {
      block.position = row.position();
    }

    if (note !== '') {
      block.notes.add(
        this.layout.source.setNotes ? `#${block.sets.length} ${note}` : note
      );
    }

    workout.notes.add(row.cell('workoutNote'));
  }

  private survey(set: DraftSet, name: string): void {
    for (const cell of [set.weight, set.distance, set.reps, set.rpe]) {
      this.decimalMarks.add(decimalMarkIn(cell));
    }

    for (const field of ['weight', 'distance'] as const) {
      const about = field === 'weight' ? 'weightUnit' : 'distanceUnit';

      if (
        set[about] === '' &&
        !this.examples.has(about) &&
        /[1-9１-９]/.test(set[field]) &&
        /[\d.,０-９]$/.test(set[field])
      ) {
        this.examples.set(about, `${name}: ${set[field]}`);
      }
    }
  }

  private exerciseOf(row: Row): DraftBlock['exercise'] {
    const written = row.cell('exerciseId') + row.cell('exercise');
    let exercise = this.exercises.get(written);

    if (!exercise) {
      exercise = row.exercise();
      this.exercises.set(written, exercise);
    }

    return exercise;
  }

  private workoutOf(row: Row): DraftWorkout {
    const { latest } = this;
    const repeats = (field: (typeof IDENTITY)[number]): boolean =>
      row.cell(field) === latest?.[field] || row.cell(field) === '';

    if (latest && IDENTITY.every(repeats)) {
      return latest;
    }

    const key = IDENTITY.map(field => row.cell(field)).join('\n');

    this.latest = this.workouts.get(key) ?? {
      line: row.line,
      date: row.cell('date'),
      title: row.cell('title'),
      duration: row.cell('duration'),
      start: row.cell('start'),
      end: row.cell('end'),
      workoutNumber: row.cell('workoutNumber'),
      workoutId: row.cell('workoutId'),
      notes: new Set(),
      blocks: []
    };
    this.workouts.set(key, this.latest);

    return this.latest;
  }

  private blockOf(
    row: Row,
    { blocks }: DraftWorkout,
    exercise: DraftBlock['exercise'],
    aside: boolean
  ): DraftBlock {
    const id = row.cell('blockId');
    const position = row.position();
    const earlier = blocks
      .slice(-BLOCKS_IN_TURN)
      .findLast(each => each.exercise.key === exercise.key && each.id === id);

    if (earlier) {
      const startsOver = position <= 1 && position < earlier.position;
      const goesOn =
        earlier === blocks.at(-1)
          ? !startsOver
          : position === earlier.position + 1;

      if (goesOn || aside) {
        return earlier;
      }
    }

    const block: DraftBlock = {
      line: row.line,
      id,
      exercise,
      superset: row.cell('superset'),
      rest: row.cell('rest'),
      notes: new Set(),
      sets: [],
      position: NaN
    };

    blocks.push(block);

    return block;
  }
}
