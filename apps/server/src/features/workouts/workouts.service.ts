import type { Session } from '@ironcue/domain/records/session';
import { isInHistory, type Workout } from '@ironcue/domain/training/workout';
import type { Executor } from '@server/db/prepared';
import type { Scope } from '@server/features/access/access.types';
import {
  findCompletedSets,
  findFinishedSessions
} from '@server/features/workouts/workouts.repository';

const WORKOUTS_A_PAGE = 100;

/** Each session with its completed sets. */
export async function withSets(
  db: Executor,
  userId: string,
  sessions: Session[]
): Promise<Workout[]> {
  const sets = await findCompletedSets(
    db,
    userId,
    sessions.map(({ id }) => id)
  );

  return sessions.map(session => ({
    session,
    sets: sets.get(session.id) ?? []
  }));
}

/**
 * `reduce` of each finished workout in scope, or of those among `sessionIds`,
 * oldest first. Sets are read a page at a time, so a long history neither fills
 * the heap nor holds up other requests.
 */
export async function mapFinishedWorkouts<Reduced>(
  db: Executor,
  scope: Scope,
  reduce: (workout: Workout) => Reduced,
  sessionIds?: string[]
): Promise<Reduced[]> {
  const unread = await findFinishedSessions(db, scope, sessionIds);
  const pages: Reduced[][] = [];

  async function readPages(): Promise<void> {
    while (unread.length > 0) {
      const index = pages.push([]) - 1;
      const sessions = unread.splice(0, WORKOUTS_A_PAGE);

      pages[index] = (await withSets(db, scope.userId, sessions))
        .filter(isInHistory)
        .map(reduce);
    }
  }

  // Two, so that PostgreSQL reads one page while the other is worked through.
  await Promise.all([readPages(), readPages()]);

  return pages.flat();
}
