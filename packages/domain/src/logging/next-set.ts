import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { isWorkingSet } from '@ironcue/domain/training/scores';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';

/** Sets done back to back: one of each exercise of a superset, with their drop sets. */
type Round = SetEntry[];

function roundsOf(workout: Workout): Round[] {
  const blocks = blocksOf(workout);
  const rounds: Round[] = [];
  let working: Round[] = [];

  blocks.forEach(({ sets }, index) => {
    const warmedUp = sets.some(isWorkingSet);
    let turn = -1;

    for (const set of sets) {
      if (set.kind !== 'warmup') {
        turn = set.kind === 'drop' ? Math.max(turn, 0) : turn + 1;
        (working[turn] ??= []).push(set);
      } else if (set.completed || !warmedUp) {
        rounds.push([set]);
      }
    }

    if (!isLinkedToNext(blocks, index)) {
      rounds.push(...working);
      working = [];
    }
  });

  return rounds;
}

/** The set to do now: onwards from the latest tick, then whatever was passed over. */
export function nextSet(workout: Workout): SetEntry | undefined {
  const rounds = roundsOf(workout);
  let latest = { at: '', round: 0 };

  rounds.forEach((sets, round) => {
    for (const { completed, completedAt } of sets) {
      if (completed && (completedAt ?? '') >= latest.at) {
        latest = { at: completedAt ?? '', round };
      }
    }
  });

  return [...rounds.slice(latest.round), ...rounds.slice(0, latest.round)]
    .flat()
    .find(set => !set.completed);
}

/** False in the middle of a superset's round and before a drop set. */
export function restsAfter(workout: Workout, setId: string): boolean {
  const round = roundsOf(workout).find(sets =>
    sets.some(({ id }) => id === setId)
  );

  return round?.every(set => set.completed || set.id === setId) ?? true;
}
