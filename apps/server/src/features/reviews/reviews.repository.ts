import type { Session, SessionData } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Executor } from '@server/db/prepared';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { unreviewedWorkouts } from '@server/db/schema/unreviewed-workouts';
import type { Scope } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import { dataOf } from '@server/features/records/tables.repository';
import { and, eq, inArray, lt } from 'drizzle-orm';

export async function findUsersToReview(db: Executor): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: unreviewedWorkouts.userId })
    .from(unreviewedWorkouts);

  return rows.map(({ userId }) => userId);
}

/** Clears a user's marks, and returns their session ids. */
export async function takeMarks(
  db: Executor,
  userId: string
): Promise<string[]> {
  const rows = await db
    .delete(unreviewedWorkouts)
    .where(eq(unreviewedWorkouts.userId, userId))
    .returning();

  return rows.map(({ sessionId }) => sessionId);
}

/** The sessions started from these assignments, earliest first. */
export async function findAttempts(
  db: Executor,
  userId: string,
  assignmentIds: string[]
): Promise<Session[]> {
  const rows = await db
    .select({ id: sessions.id, data: dataOf<SessionData>(sessions) })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        inArray(sessions.assignmentId, assignmentIds)
      )
    )
    .orderBy(sessions.startedAt, sessions.id);

  return rows.map(({ id, data }) => ({ id, ...data }));
}

/**
 * One set for each lift that counted before a workout, in its exercises. Only
 * what scores is read; the other fields are borrowed from the workout's first set.
 */
export async function findEarlierLifts(
  db: Executor,
  scope: Scope,
  workout: Workout
): Promise<SetEntry[]> {
  const exerciseIds = [...new Set(workout.sets.map(set => set.exerciseId))];
  const lifts = await db
    .selectDistinct({
      exerciseId: sets.exerciseId,
      weight: sets.weight,
      reps: sets.reps,
      kind: sets.kind,
      completed: sets.completed
    })
    .from(sets)
    .innerJoin(sessions, eq(sessions.id, sets.sessionId))
    .where(
      and(
        eq(sets.userId, scope.userId),
        inArray(sets.exerciseId, exerciseIds),
        inScope('sessions', scope),
        eq(sessions.state, 'finished'),
        lt(sessions.startedAt, new Date(workout.session.startedAt))
      )
    );

  return lifts.map(lift => ({ ...workout.sets[0]!, ...lift }));
}
