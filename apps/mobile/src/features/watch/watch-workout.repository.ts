import type { LocalStore, Topic } from '@/db/store.types';
import { localTopic } from '@/db/topics';
import { DEFAULT_REST, restingQuery } from '@/features/rest/rest.repository';
import { formatSet } from '@/lib/number-format.utils';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import { placeIn } from '@ironcue/domain/live/place';
import { effortOf, missingMeasure } from '@ironcue/domain/logging/measures';
import { roundsToDo } from '@ironcue/domain/logging/next-set';
import {
  isUnlikelyWeight,
  lacksWeight
} from '@ironcue/domain/logging/plausibility';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { blocksOf } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import type { WatchSet, WatchWorkout } from '@ironcue/domain/watch/protocol';
import { t } from 'i18next';

/** With the longest names, this many stay under Apple's 65,536 bytes a message. */
const SETS_AHEAD = 50;

export const SHOWN_TOPICS: Topic[] = [
  ...restingQuery.topics,
  'history',
  localTopic(DEFAULT_REST)
];

export interface Wording {
  units: Units;
  exerciseOf(id: string): Exercise;
}

/** The active workout in words, so that the watch needs no catalogue and no units. */
export async function readWatchWorkout(
  store: LocalStore,
  { units, exerciseOf }: Wording
): Promise<Omit<WatchWorkout, 'pulse'> | null> {
  const workout = await store.workouts.active();

  if (!workout) {
    return null;
  }

  const [resting, defaultRest, standings] = await Promise.all([
    restingQuery.read(store),
    store.local.get(DEFAULT_REST),
    store.history.standings()
  ]);
  const blocks = blocksOf(workout);
  const rounds = roundsToDo(workout);
  const toDo = rounds.flat();

  const sets = toDo.slice(0, SETS_AHEAD).map((set): WatchSet => {
    const { id, exerciseId, kind } = set;
    const exercise = exerciseOf(exerciseId);
    const block = blocks.find(each => each.sets.includes(set))!;
    const { number, of } = placeIn(block, set);
    const bests = standings.get(exerciseId)?.bests ?? {};
    const blank = missingMeasure(set, exercise) && t('watch.blank');
    const unlikely =
      lacksWeight(set, workout, bests, exercise.tracking) ||
      isUnlikelyWeight(set, workout, bests, exercise.tracking);
    const endsRound = rounds.some(round => round.at(-1) === set);

    return {
      id,
      exercise: exercise.name,
      place: t(`watch.place.${kind}`, { number, of }),
      effort: blank ? '' : formatSet(set, exercise, units),
      obstacle: blank ?? (unlikely ? t('watch.unlikely') : null),
      restSeconds: endsRound ? (block.restSeconds ?? defaultRest) : 0,
      entry: { exerciseId, kind, ...effortOf(set) }
    };
  });

  return {
    id: workout.session.id,
    setsDone: tickedSets(workout),
    sets,
    more: toDo.length > sets.length,
    rest: resting?.rest ?? null
  };
}
