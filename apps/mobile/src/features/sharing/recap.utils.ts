import { formatDate } from '@/lib/date-format.utils';
import {
  formatNumber,
  formatSet,
  formatTimeSpan,
  formatWeight,
  joinDetails
} from '@/lib/number-format.utils';
import { workoutName } from '@/lib/workout-name.utils';
import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import {
  musclesWorked,
  setsByExercise,
  topSetOf,
  type MusclesWorked
} from '@ironcue/domain/export/shared-workout';
import { runsOf, type SetRun } from '@ironcue/domain/history/review';
import type { SetRecord } from '@ironcue/domain/lifecycle/records-set';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { summarise } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { t } from 'i18next';

/** All that is shown outside the app, as text. Notes and heart rate stay private. */
export interface Recap {
  name: string;
  date: string;
  /** The most telling first, and none that is zero. */
  totals: { label: string; value: string }[];
  bests: string | null;
  exercises: {
    name: string;
    count: string;
    topSet: string;
    /** Equal sets in a row share a line. */
    lines: string[];
    best: boolean;
  }[];
  muscles: MusclesWorked;
}

interface Sources {
  index: ExerciseIndex & { exerciseOf(id: string): Exercise };
  records: SetRecord[];
  units: Units;
}

function lineOf(
  { set, first, last }: SetRun,
  exercise: Exercise,
  units: Units
): string {
  return joinDetails(
    formatSet(set, exercise, units),
    last > first && t('counts.sets', { count: last - first + 1 }),
    set.kind !== 'normal' && t(`logging.kinds.${set.kind}.name`),
    set.rpe !== null && t('sharing.rpe', { rpe: formatNumber(set.rpe) })
  );
}

export function recapOf(
  workout: Workout,
  { index, records, units }: Sources
): Recap {
  const { volumeKg, durationSeconds, sets } = summarise(
    workout,
    index.trackingOf
  );
  const beaten = records.filter(({ change }) => change !== null);
  const done = [...setsByExercise(workout)];

  return {
    name: workoutName(workout.session),
    date: formatDate(workout.session.localDate, 'full'),
    totals: [
      volumeKg > 0 && {
        label: t('summary.volume'),
        value: formatWeight(volumeKg, units, 0)
      },
      durationSeconds > 0 && {
        label: t('summary.duration'),
        value: formatTimeSpan(durationSeconds)
      },
      sets > 0 && { label: t('summary.sets'), value: formatNumber(sets) }
    ].filter(total => total !== false),
    bests:
      beaten.length > 0 ? t('sharing.bests', { count: beaten.length }) : null,
    exercises: done.map(([id, own]) => {
      const exercise = index.exerciseOf(id);

      return {
        name: exercise.name,
        count: t('counts.sets', { count: own.length }),
        topSet: formatSet(topSetOf(own, exercise.tracking), exercise, units),
        lines: runsOf(own).map(run => lineOf(run, exercise, units)),
        best: beaten.some(({ exerciseId }) => exerciseId === id)
      };
    }),
    muscles: musclesWorked(done.flatMap(([id]) => index.get(id) ?? []))
  };
}

export function recapText({
  name,
  date,
  totals,
  bests,
  exercises
}: Recap): string {
  const figures = totals.map(({ label, value }) => `${label} ${value}`);

  return [
    [name, date, joinDetails(...figures), bests],
    ...exercises.map(({ name, best, lines }) => [
      best ? t('sharing.withBest', { name }) : name,
      ...lines
    ]),
    [t('sharing.signature')]
  ]
    .map(lines => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
