import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { isWorkingSet } from '@ironcue/domain/training/scores';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';

/** Sets done back to back: one of each exercise of a superset, with their drop sets. */
type Round = SetEntry[];

/** One exercise's part in each round. */
function turnsOf(sets: SetEntry[]): Round[] {
  const turns: Round[] = [];

  for (const set of sets.filter(({ kind }) => kind !== 'warmup')) {
    const turn = turns.at(-1);

    if (turn && set.kind === 'drop') {
      turn.push(set);
    } else {
      turns.push([set]);
    }
  }

  return turns;
}

function endedBefore(first: Round[], second: Round[]): boolean {
  const begun = second.flat().filter(set => set.completed);

  return first
    .flat()
    .every(
      ({ completed, completedAt }) =>
        completed &&
        begun.every(set => (set.completedAt ?? '') > (completedAt ?? ''))
    );
}

/** An exercise swapped in part-way takes the rounds that the one above it left. */
function interleave(members: Round[][]): Round[] {
  const count = Math.max(...members.map(turns => turns.length));
  const rounds = Array.from({ length: count }, (): Round => []);
  let taken = 0;

  members.forEach((turns, index) => {
    const carriesOn =
      taken + turns.length <= count &&
      endedBefore(members[index - 1] ?? [], turns);
    const from = carriesOn ? taken : 0;

    turns.forEach((turn, at) => rounds[from + at]!.push(...turn));
    taken = from + turns.length;
  });

  return rounds;
}

function roundsOf(workout: Workout): Round[] {
  const blocks = blocksOf(workout);
  const rounds: Round[] = [];
  let members: Round[][] = [];

  blocks.forEach(({ sets }, index) => {
    const warmedUp = sets.some(isWorkingSet);

    for (const set of sets) {
      if (set.kind === 'warmup' && (set.completed || !warmedUp)) {
        rounds.push([set]);
      }
    }

    members.push(turnsOf(sets));

    if (!isLinkedToNext(blocks, index)) {
      rounds.push(...interleave(members));
      members = [];
    }
  });

  return rounds;
}

/** What is left of each round: onwards from the latest tick, then whatever was passed over. */
export function roundsToDo(workout: Workout): Round[] {
  const rounds = roundsOf(workout);
  let latest = { at: '', round: 0 };

  rounds.forEach((sets, round) => {
    for (const { completed, completedAt } of sets) {
      if (completed && (completedAt ?? '') >= latest.at) {
        latest = { at: completedAt ?? '', round };
      }
    }
  });

  return [...rounds.slice(latest.round), ...rounds.slice(0, latest.round)].map(
    sets => sets.filter(set => !set.completed)
  );
}

/** The set to do now. */
export function nextSet(workout: Workout): SetEntry | undefined {
  return roundsToDo(workout).flat()[0];
}

/** False in the middle of a superset's round and before a drop set. */
export function restsAfter(workout: Workout, setId: string): boolean {
  const round = roundsOf(workout).find(sets =>
    sets.some(({ id }) => id === setId)
  );

  return round?.every(set => set.completed || set.id === setId) ?? true;
}
