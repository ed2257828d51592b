import type { Answer, EventOf } from '@ironcue/domain/live/events';
import { addBlocks, type NewBlocks } from '@ironcue/domain/logging/block-edits';
import { findSet, patchSet } from '@ironcue/domain/logging/set-edits';
import { Refusal } from '@ironcue/domain/problems';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Workout } from '@ironcue/domain/training/workout';

type Stored<Event> = Required<Event> & {
  /** Null until answered. An accepted message is one that was read. */
  accepted: boolean | null;
};

export type Message = Stored<EventOf<'message'>>;
export type Adjustment = Stored<EventOf<'adjust'>>;
export type Addition = Stored<EventOf<'addExercise'>> & {
  /** From the server, so that every device that accepts writes the same records. */
  blockId: string;
  exercise: Pick<Exercise, 'name' | 'tracking' | 'equipment'>;
};
export type Proposal = Adjustment | Addition;

/** What a trainer sent during a workout. */
export type Cue = Message | Proposal;
export type CueStatus = 'pending' | 'accepted' | 'declined' | 'expired';

function isAdded({ blockId }: Addition, { session, sets }: Workout): boolean {
  return (
    session.blocks.some(({ id }) => id === blockId) ||
    sets.some(set => set.blockId === blockId)
  );
}

/** `cues` are the session's, oldest first: a later proposal for a set replaces an earlier one. */
export function statusOf(
  cue: Cue,
  workout: Workout,
  cues: Cue[] = [cue]
): CueStatus {
  if (cue.accepted !== null) {
    return cue.accepted ? 'accepted' : 'declined';
  }

  if (cue.type === 'message') {
    return 'pending';
  }

  if (cue.type === 'addExercise' && isAdded(cue, workout)) {
    return 'accepted';
  }

  const open =
    cue.type === 'addExercise' ||
    (findSet(workout, cue.payload.setId)?.completed === false &&
      latestAdjustment(cues, cue.payload.setId)?.id === cue.id);

  return open && workout.session.state === 'active' ? 'pending' : 'expired';
}

export function latestAdjustment(
  cues: Cue[],
  setId: string
): Adjustment | undefined {
  return cues
    .filter(cue => cue.type === 'adjust')
    .findLast(({ payload }) => payload.setId === setId);
}

/** Accepting changes the workout, so it outranks another device's decline. */
export function withAnswer(cues: Cue[], answer: Answer): Cue[] {
  return cues.map(cue =>
    cue.id === answer.eventId && cue.sessionId === answer.sessionId
      ? { ...cue, accepted: cue.accepted || answer.accepted }
      : cue
  );
}

/** Hearing of a cue again neither repeats it nor forgets its answer. */
export function withCue(cues: Cue[], cue: Cue): Cue[] {
  const { id: eventId, sessionId, accepted } = cue;

  if (!cues.some(held => held.id === eventId && held.sessionId === sessionId)) {
    return [...cues, cue];
  }

  return accepted === null
    ? cues
    : withAnswer(cues, { eventId, sessionId, accepted });
}

/** The set as the proposal would leave it. */
export function adjusted(set: SetEntry, { payload }: Adjustment): SetEntry {
  const { weight = set.weight, reps = set.reps } = payload;

  return { ...set, weight, reps };
}

export function acceptAdjustment(workout: Workout, cue: Adjustment): Workout {
  const set = findSet(workout, cue.payload.setId);

  if (!set || statusOf(cue, workout) === 'expired') {
    throw new Refusal('proposal_expired');
  }

  return patchSet(workout, set.id, adjusted(set, cue));
}

/** `prefilled` is the block made from the proposal's targets. Its warm-ups were not proposed. */
export function acceptAddition(
  workout: Workout,
  cue: Addition,
  prefilled: NewBlocks
): Workout {
  const { blockId } = cue;

  if (statusOf(cue, workout) === 'expired') {
    throw new Refusal('proposal_expired');
  }

  return isAdded(cue, workout)
    ? workout
    : addBlocks(workout, {
        blocks: prefilled.blocks.map(block => ({ ...block, id: blockId })),
        sets: prefilled.sets
          .filter(({ kind }) => kind !== 'warmup')
          .map((set, order) => ({
            ...set,
            id: `${blockId}:${order}`,
            blockId,
            order
          }))
      });
}
