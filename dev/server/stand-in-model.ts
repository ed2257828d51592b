import type { BuildRequest } from '@ironcue/domain/ai-build/request';
import { shortlistFor } from '@ironcue/domain/ai-build/shortlist';
import {
  doseKindOf,
  type PlannedExercise,
  type WeekPlan
} from '@ironcue/domain/ai-build/week-plan';
import type { Exercise, Muscle } from '@ironcue/domain/records/exercise';
import type { ProgrammeModel } from '@server/services/programme-model';
import { setTimeout as wait } from 'node:timers/promises';

type Split = [name: string, muscles: Muscle[]][];

const FULL_BODY: Split = [
  ['Full body', ['quads', 'chest', 'upperBack', 'hamstrings', 'abs']],
  ['Full body', ['glutes', 'shoulders', 'lats', 'quads', 'triceps']]
];
const UPPER_LOWER: Split = [
  ['Upper', ['chest', 'upperBack', 'shoulders', 'lats', 'biceps']],
  ['Lower', ['quads', 'hamstrings', 'glutes', 'calves', 'abs']]
];

/** Long enough to see the app's progress bar, and longer than any deadline. */
const THINKING_MS = { answering: 1500, timingOut: 600_000 };

export interface StandInModel extends ProgrammeModel {
  timesOut: boolean;
}

function doseOf(exercise: Exercise, place: number): PlannedExercise {
  const doses = {
    loaded: place < 2 ? { reps: 5, percent: 70 } : { reps: 10, percent: 60 },
    counted: { reps: 10 },
    timed: { seconds: 45 }
  };

  return { id: exercise.id, sets: 3, ...doses[doseKindOf(exercise)] };
}

export function fixedPlan({ days, equipment }: BuildRequest): WeekPlan {
  const shortlist = shortlistFor(equipment);
  const split = days < 4 ? FULL_BODY : UPPER_LOWER;
  const workouts = Array.from({ length: days }, (_, day) => {
    const [name, muscles] = split[day % 2]!;
    const round = Math.floor(day / 2);
    const chosen = muscles.flatMap(muscle => {
      const choices = shortlist.filter(
        ({ primaryMuscle }) => primaryMuscle === muscle
      );

      return choices[round % choices.length] ?? [];
    });

    return {
      name: `${name} ${'ABCD'[split === FULL_BODY ? day : round]}`,
      exercises: [...new Set([...chosen, ...shortlist])]
        .slice(0, muscles.length)
        .map(doseOf)
    };
  });

  return {
    name: `${days}-day strength`,
    workouts,
    weeklyStep: 2,
    deloadEvery: 4
  };
}

export function createStandInModel(): StandInModel {
  const model: StandInModel = {
    timesOut: false,
    planWeek: (request, signal) =>
      wait(
        THINKING_MS[model.timesOut ? 'timingOut' : 'answering'],
        fixedPlan(request),
        { signal }
      )
  };

  return model;
}
