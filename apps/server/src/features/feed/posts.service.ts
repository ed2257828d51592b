import type { Session } from '@ironcue/domain/records/session';
import { isPosted, postedAt } from '@ironcue/domain/social/feed';
import { feedSummaries } from '@ironcue/domain/social/summaries';
import { loadExercises } from '@server/features/exercises/exercises.service';
import { findReaderIds } from '@server/features/feed/feed.repository';
import { deletePosts, savePosts } from '@server/features/feed/posts.repository';
import { findLikeNotices } from '@server/features/friends/notices.repository';
import {
  findEarlierLifts,
  type Mark
} from '@server/features/reviews/reviews.repository';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { findFinishedSince } from '@server/features/workouts/workouts.repository';
import { withSets } from '@server/features/workouts/workouts.service';

/** Works out every item from `since` on, as a change can move the bests of any later workout. */
async function postSince(
  { tx, now }: ServerWrite,
  userId: string,
  since: string
): Promise<boolean> {
  const later = await findFinishedSince(tx, userId, since);
  const posted = later.filter(isPosted);
  const [first] = posted;

  if (!first) {
    return false;
  }

  const run = await withSets(
    tx,
    userId,
    later
      .slice(0, later.findLastIndex(isPosted) + 1)
      .filter(({ startedAt }) => startedAt >= first.startedAt)
  );
  const earlier = await findEarlierLifts(
    tx,
    { userId },
    { session: first, sets: run.flatMap(({ sets }) => sets) }
  );
  const { trackingOf } = await loadExercises(tx, { userId });
  const summaries = feedSummaries(run, earlier, trackingOf);

  return savePosts(
    tx,
    userId,
    posted.map(session => ({
      sessionId: session.id,
      localDate: session.localDate,
      summary: summaries.get(session.id)!,
      createdAt: postedAt(session, now)
    }))
  );
}

async function takeDown(
  { tx, remove }: ServerWrite,
  userId: string,
  sessionIds: string[]
): Promise<boolean> {
  const gone = await deletePosts(tx, userId, sessionIds);

  for (const { id } of await findLikeNotices(tx, userId, gone)) {
    remove('notifications', userId, id);
  }

  return gone.length > 0;
}

/** Brings a user's feed items in line with their marked workouts, of which `finished` are the finished ones. */
export async function reviewPosts(
  write: ServerWrite,
  userId: string,
  marks: Mark[],
  finished: Session[]
): Promise<void> {
  const posted = new Set(finished.filter(isPosted).map(({ id }) => id));
  const [since] = [
    ...finished.map(({ startedAt }) => startedAt),
    ...marks.flatMap(mark => mark.since?.toISOString() ?? [])
  ].sort();
  const removed = await takeDown(
    write,
    userId,
    marks.map(({ sessionId }) => sessionId).filter(id => !posted.has(id))
  );
  const saved = since && (await postSince(write, userId, since));

  if (removed || saved) {
    (await findReaderIds(write.tx, userId)).forEach(write.tell);
  }
}
