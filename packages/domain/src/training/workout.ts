import { compareText, groupBy } from '@ironcue/domain/collections';
import type { Block, Session } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';

/** A session with all of its sets, in no particular order. */
export interface Workout {
  session: Session;
  sets: SetEntry[];
}

export interface BlockWithSets extends Block {
  sets: SetEntry[];
}

/**
 * Finish deletes nothing, so that a tick from another device still counts:
 * a finished session's uncompleted sets are only left out.
 */
export function visibleSets({ session, sets }: Workout): SetEntry[] {
  return session.state === 'active' ? sets : sets.filter(set => set.completed);
}

/** History lists finished sessions, except those auto-closed while empty. */
export function isInHistory({ session, sets }: Workout): boolean {
  return (
    session.state === 'finished' &&
    (!session.autoClosed || sets.some(set => set.completed))
  );
}

export function newBlock(id: string, exerciseId: string): Block {
  return {
    id,
    exerciseId,
    restSeconds: null,
    supersetGroup: null,
    note: '',
    plan: null
  };
}

/**
 * The workout as it is shown. A set whose block is unknown joins the first
 * block of its exercise, or one made for it under the exercise's id.
 */
export function blocksOf(workout: Workout): BlockWithSets[] {
  const blocks = [...workout.session.blocks];
  const ordered = [...visibleSets(workout)].sort(
    (a, b) => a.order - b.order || compareText(a.id, b.id)
  );

  const setsByBlock = groupBy(ordered, ({ blockId, exerciseId }) => {
    const candidates = blocks.filter(block => block.exerciseId === exerciseId);
    let home = candidates.find(({ id }) => id === blockId) ?? candidates[0];

    if (!home) {
      home = newBlock(exerciseId, exerciseId);
      blocks.push(home);
    }

    return home;
  });

  return blocks
    .map(block => ({ ...block, sets: setsByBlock.get(block) ?? [] }))
    .filter(
      ({ sets }) => workout.session.state === 'active' || sets.length > 0
    );
}

/** One exercise's completed sets, in the order shown. */
export function completedSetsOf(
  workout: Workout,
  exerciseId: string
): SetEntry[] {
  return blocksOf(workout)
    .filter(block => block.exerciseId === exerciseId)
    .flatMap(({ sets }) => sets.filter(set => set.completed));
}

/** When the last set was ticked; the start if none was. */
export function lastActivityAt({ session, sets }: Workout): string {
  return sets.reduce(
    (latest, { completed, completedAt }) =>
      completed && completedAt && completedAt > latest ? completedAt : latest,
    session.startedAt
  );
}

/** Sets can still arrive after a session was auto-closed, and move its end. */
export function endOf(workout: Workout): string {
  const { endedAt, autoClosed } = workout.session;
  const lastSet = lastActivityAt(workout);

  return !endedAt || (autoClosed && lastSet > endedAt) ? lastSet : endedAt;
}
