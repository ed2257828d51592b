import type { SessionData } from '@ironcue/domain/records/session';
import { lastActivityAt, type Workout } from '@ironcue/domain/training/workout';

// Twice the longest rest.
const LEFT_OPEN_MS = 2 * 3_600_000;

export interface FinishReview {
  ticked: number;
  unticked: number;
  /** When the last set was ticked, if that was hours ago. */
  idleSince: string | null;
}

export function reviewFinish(workout: Workout, now: Date): FinishReview {
  const ticked = tickedSets(workout);
  const lastSetAt = lastActivityAt(workout);

  return {
    ticked,
    unticked: workout.sets.length - ticked,
    idleSince:
      now.getTime() - Date.parse(lastSetAt) >= LEFT_OPEN_MS ? lastSetAt : null
  };
}

export function tickedSets({ sets }: Workout): number {
  return sets.filter(set => set.completed).length;
}

export function withSession(
  workout: Workout,
  changes: Partial<SessionData>
): Workout {
  return { ...workout, session: { ...workout.session, ...changes } };
}

/**
 * The owner's Finish: at `at` or else at the last set, and never before that
 * set, whose clock may be another device's. It touches no set.
 *
 * Start has set `shared` already, so it is a new choice here only if the
 * default has changed since: a stale Finish cannot undo an unsharing.
 */
export function finished(
  workout: Workout,
  at?: Date,
  shared = workout.session.shared
): Workout {
  const { state, autoClosed } = workout.session;

  if (state === 'finished' && !autoClosed) {
    return workout;
  }

  const end = Math.max(at?.getTime() ?? 0, Date.parse(lastActivityAt(workout)));

  return withSession(workout, {
    state: 'finished',
    autoClosed: false,
    shared,
    endedAt: new Date(end).toISOString()
  });
}

/** Leaves alone a workout that ended elsewhere while the question was open. */
export function discarded(workout: Workout): Workout {
  return workout.session.state === 'active'
    ? withSession(workout, { state: 'discarded' })
    : workout;
}

/** Takes a Discard back. A workout that was finished elsewhere since stays so. */
export function resumed(workout: Workout): Workout {
  return workout.session.state === 'discarded'
    ? withSession(workout, { state: 'active' })
    : workout;
}
