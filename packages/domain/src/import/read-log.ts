import { compareText } from '@ironcue/domain/collections';
import { Ids } from '@ironcue/domain/import/ids';
import type {
  DraftBlock,
  Log,
  ReadContext
} from '@ironcue/domain/import/log.types';
import type { RowNotice } from '@ironcue/domain/import/notices';
import { fitted, readWorkout } from '@ironcue/domain/import/read-workout';
import type {
  Answers,
  LoggedExercise,
  Pace,
  Reading
} from '@ironcue/domain/import/reading.types';
import { MEASURES } from '@ironcue/domain/logging/measures';
import type { Workout } from '@ironcue/domain/training/workout';

function unused(
  { exercise, line }: DraftBlock,
  context: ReadContext
): LoggedExercise {
  return {
    ...exercise,
    name: fitted(exercise.name, 'name', line, context),
    sets: 0,
    measures: { weight: 0, reps: 0, seconds: 0, metres: 0 }
  };
}

function roundHalfToEven(value: number): number {
  return value % 1 === 0.5 ? 2 * Math.round(value / 2) : Math.round(value);
}

function byLine(a: RowNotice, b: RowNotice): number {
  return a.line - b.line;
}

/** What the file holds, given the answers so far. */
export async function readLog(
  log: Log,
  answers: Answers,
  now: Date,
  pace?: Pace
): Promise<Reading> {
  const context: ReadContext = {
    log,
    answers,
    now,
    sessionIds: new Ids(),
    setIds: new Ids(),
    skipped: [...log.skipped],
    changed: [...log.changed]
  };
  const exercises = new Map<string, LoggedExercise>();
  const workouts: Workout[] = [];
  const sums = { sets: 0, reps: 0, loadKg: 0 };

  for (const [index, draft] of log.drafts.entries()) {
    for (const block of draft.blocks) {
      if (!exercises.has(block.exercise.key)) {
        exercises.set(block.exercise.key, unused(block, context));
      }
    }

    await pace?.(index / log.drafts.length);

    for (const workout of readWorkout(draft, context)) {
      workouts.push(workout);

      for (const set of workout.sets) {
        const exercise = exercises.get(set.exerciseId)!;

        exercise.sets += 1;
        sums.sets += 1;
        sums.reps += set.reps;
        sums.loadKg += set.weight * set.reps;

        for (const measure of MEASURES) {
          exercise.measures[measure] += set[measure] ? 1 : 0;
        }
      }

      await pace?.((index + 1) / log.drafts.length);
    }
  }

  const unanswered = log.questions.filter(({ about }) => !answers[about]);
  const dates = unanswered.some(({ about }) => about === 'dateOrder')
    ? []
    : workouts.map(({ session }) => session.localDate).sort();

  return {
    source: log.source,
    unanswered,
    totals: {
      workouts: workouts.length,
      sets: sums.sets,
      skipped: context.skipped.length,
      reps: sums.reps,
      loadKg: roundHalfToEven(sums.loadKg),
      firstDate: dates[0] ?? null,
      lastDate: dates.at(-1) ?? null
    },
    skipped: context.skipped.sort(byLine),
    changed: context.changed.sort(byLine),
    exercises: [...exercises.values()]
      .filter(({ sets }) => sets > 0)
      .sort((a, b) => b.sets - a.sets),
    workouts: workouts.sort((a, b) =>
      compareText(a.session.startedAt, b.session.startedAt)
    )
  };
}
