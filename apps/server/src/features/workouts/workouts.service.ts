import type { Session } from '@ironcue/domain/records/session';
import type { TrackingOf } from '@ironcue/domain/training/performance';
import { isInHistory, type Workout } from '@ironcue/domain/training/workout';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import type { Scope } from '@server/features/access/access.types';
import { loadExercises } from '@server/features/exercises/exercises.service';
import {
  findCompletedSets,
  findFinishedSessions
} from '@server/features/workouts/workouts.repository';

/** Each session with its completed sets. */
export async function withSets(
  db: Executor,
  userId: string,
  sessions: Session[]
): Promise<Workout[]> {
  const sets = await findCompletedSets(db, userId, {
    sessionIds: sessions.map(({ id }) => id)
  });

  return sessions.map(session => ({
    session,
    sets: sets.get(session.id) ?? []
  }));
}

/** The finished workouts in scope, or only those among `sessionIds`, with their completed sets. Oldest first. */
export async function loadFinishedWorkouts(
  context: Context,
  scope: Scope,
  sessionIds?: string[]
): Promise<{ workouts: Workout[]; trackingOf: TrackingOf }> {
  const { db } = context;
  const { userId } = scope;
  const [{ trackingOf }, sets, sessions] = await Promise.all([
    loadExercises(db, { userId }),
    findCompletedSets(db, userId, { sessionIds }),
    findFinishedSessions(db, scope, sessionIds)
  ]);
  const workouts = sessions
    .map(session => ({ session, sets: sets.get(session.id) ?? [] }))
    .filter(isInHistory);

  return { workouts, trackingOf };
}
