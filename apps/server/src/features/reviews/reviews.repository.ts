import type { Executor } from '@server/db/prepared';
import { unreviewedWorkouts } from '@server/db/schema/unreviewed-workouts';
import { eq } from 'drizzle-orm';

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
