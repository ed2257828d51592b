import type { BuildRequest } from '@ironcue/domain/ai-build/request';
import { shortlistFor } from '@ironcue/domain/ai-build/shortlist';
import {
  doseKindOf,
  MOST_SETS,
  type DoseKind
} from '@ironcue/domain/ai-build/week-plan';
import { groupBy } from '@ironcue/domain/collections';

const SHAPES: Record<DoseKind, string> = {
  loaded: '{"id", "sets", "reps", "percent": 30 to 95, of the one-rep max}',
  counted: '{"id", "sets", "reps"}',
  timed: '{"id", "sets", "seconds": 10 to 3600}'
};

/** Spells the schema out, since model servers enforce it without showing it to the model. */
export function instructionsFor({ days, equipment }: BuildRequest): string {
  const choices = [...groupBy(shortlistFor(equipment), doseKindOf)].flatMap(
    ([kind, exercises]) => [
      `Write these as ${SHAPES[kind]}:`,
      ...[...groupBy(exercises, ({ primaryMuscle }) => primaryMuscle)].map(
        ([muscle, group]) =>
          `- ${muscle}: ${group.map(({ id }) => id).join(', ')}`
      )
    ]
  );

  return [
    'You are a strength coach. The user gives a goal, training days a week, a number of weeks and their equipment. Plan the first week; later weeks repeat it with more load.',
    'Reply with compact JSON only: {"name", "workouts": [{"name", "exercises": []}], "weeklyStep", "deloadEvery"}.',
    `Give exactly ${days} workouts, in order, balanced over the week. Names are short, and in English.`,
    `A workout has 4 to 6 exercises, the heaviest first, and at most ${MOST_SETS} sets. An exercise has 1 to 8 sets of 1 to 30 reps.`,
    '"weeklyStep" is the percent of load added each week, 0 to 3. "deloadEvery" makes every 3rd to 6th week light; 0 is never.',
    'Use only the exercise ids below.',
    ...choices
  ].join('\n');
}
