import { isOwnFinish } from '@ironcue/domain/coaching/assignment';
import type { Session } from '@ironcue/domain/records/session';
import type { Context } from '@server/context';
import { isLinked } from '@server/features/access/access.service';
import { findConcerned } from '@server/features/assignments/assignments.repository';
import { missedNoticeId } from '@server/features/assignments/missed.service';
import { reviewPosts } from '@server/features/feed/posts.service';
import { writeWithTrainers } from '@server/features/links/linked-write.service';
import { findNotifications } from '@server/features/notifications/notifications.repository';
import { withdrawOutOfSight } from '@server/features/notifications/notifications.service';
import { reportFinished } from '@server/features/reviews/reports.service';
import {
  findUsersToReview,
  takeMarks
} from '@server/features/reviews/reviews.repository';
import type { ServerWrite } from '@server/features/sync/sync.types';
import {
  findAttempts,
  findFinishedSessions
} from '@server/features/workouts/workouts.repository';

/** Completes or reopens the assignments that these sessions concern. Returns the ids of those done. */
async function settleAssignments(
  { tx, put }: ServerWrite,
  userId: string,
  sessionIds: string[],
  finished: Session[]
): Promise<string[]> {
  const named = finished.flatMap(({ assignmentId }) => assignmentId ?? []);
  const concerned = await findConcerned(tx, userId, named, sessionIds);
  const finishes = (
    await findAttempts(
      tx,
      userId,
      concerned.map(({ id }) => id)
    )
  ).filter(isOwnFinish);

  for (const assignment of concerned) {
    const sessionId =
      finishes.find(({ assignmentId }) => assignmentId === assignment.id)?.id ??
      null;

    if (sessionId !== assignment.sessionId) {
      put('assignments', userId, {
        ...assignment,
        sessionId,
        status: sessionId ? 'done' : 'pending'
      });
    }
  }

  return finishes.flatMap(({ assignmentId }) => assignmentId ?? []);
}

/**
 * Brings assignments, the feed and the trainer's inbox in line with a user's
 * marked workouts. It never fails the write that made the marks: they stay, and
 * `reviewLeftovers` tries again.
 */
export async function reviewWorkouts(
  context: Context,
  userId: string
): Promise<void> {
  await writeWithTrainers(context, [userId], async (write, people) => {
    const { tx } = write;
    const marks = await takeMarks(tx, userId);
    const sessionIds = marks.map(({ sessionId }) => sessionId);
    const finished = await findFinishedSessions(tx, { userId }, sessionIds);
    const done = await settleAssignments(write, userId, sessionIds, finished);
    const client = people.find(isLinked);

    await reviewPosts(write, userId, marks, finished);

    if (client) {
      const { trainerId } = client.link;

      for (const { id } of await findNotifications(
        tx,
        trainerId,
        done.map(missedNoticeId)
      )) {
        write.remove('notifications', trainerId, id);
      }

      await withdrawOutOfSight(write, client, sessionIds);
      await reportFinished(context, write, client, finished);
    }
  }).catch((err: unknown) =>
    context.logger.error({ err, userId }, 'workouts were not reviewed')
  );
}

/** For marks that a server left behind when it died or lost the database. */
export async function reviewLeftovers(context: Context): Promise<void> {
  for (const userId of await findUsersToReview(context.db)) {
    await reviewWorkouts(context, userId);
  }
}
