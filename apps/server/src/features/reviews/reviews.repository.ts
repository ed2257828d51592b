import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Executor } from '@server/db/prepared';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { unreviewedWorkouts } from '@server/db/schema/unreviewed-workouts';
import type { Scope } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm';

export async function findUsersToReview(db: Executor): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: unreviewedWorkouts.userId })
    .from(unreviewedWorkouts);

  return rows.map(({ userId }) => userId);
}

export type Mark = typeof unreviewedWorkouts.$inferSelect;

/** Clears a user's marks, and returns them. */
export function takeMarks(db: Executor, userId: string): Promise<Mark[]> {
  return db
    .delete(unreviewedWorkouts)
    .where(eq(unreviewedWorkouts.userId, userId))
    .returning();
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
  const earlier = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        inScope('sessions', scope),
        eq(sessions.state, 'finished'),
        ne(sessions.origin, 'external'),
        lt(sessions.startedAt, new Date(workout.session.startedAt))
      )
    );
  const lifts = await db
    .selectDistinct({
      exerciseId: sets.exerciseId,
      weight: sets.weight,
      reps: sets.reps,
      kind: sets.kind,
      completed: sets.completed
    })
    .from(sets)
    .where(
      and(
        eq(sets.userId, scope.userId),
        inArray(sets.exerciseId, exerciseIds),
        // `is true` makes this one hashed look-up. For a user whom the statistics
        // have not met, a join would read every session for each set.
        sql`(${inArray(sets.sessionId, earlier)}) is true`
      )
    );

  return lifts.map(lift => ({ ...workout.sets[0]!, ...lift }));
}
