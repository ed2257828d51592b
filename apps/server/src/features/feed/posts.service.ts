import type { Session } from '@ironcue/domain/records/session';
import { isPosted, postedAt } from '@ironcue/domain/social/feed';
import { countBests, feedSummaryOf } from '@ironcue/domain/social/summaries';
import {
  findContenders,
  findEarlierLifts
} from '@server/features/bests/lifts.repository';
import { loadExercises } from '@server/features/exercises/exercises.service';
import { findReaderIds } from '@server/features/feed/feed.repository';
import {
  deletePosts,
  saveBestCounts,
  savePosts
} from '@server/features/feed/posts.repository';
import { findLikeNotices } from '@server/features/friends/notices.repository';
import type { Mark } from '@server/features/reviews/reviews.repository';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { findSharedIds } from '@server/features/workouts/workouts.repository';
import { withSets } from '@server/features/workouts/workouts.service';

/** Posts the changed workouts, and recounts the bests of every item from `since` on. */
async function post(
  { tx, now }: ServerWrite,
  userId: string,
  changed: Session[],
  since: string
): Promise<boolean> {
  const laterIds = await findSharedIds(tx, userId, since);

  if (laterIds.length === 0) {
    return false;
  }

  const { trackingOf } = await loadExercises(tx, { userId });
  const later = await findContenders(tx, userId, since);
  const earlier = await findEarlierLifts(
    tx,
    { userId },
    later.map(({ exerciseId }) => exerciseId),
    since
  );
  const bests = countBests([...earlier, ...later], trackingOf);
  const counts = Object.fromEntries(
    laterIds.map(id => [id, bests.get(id) ?? 0])
  );
  const posts = (await withSets(tx, userId, changed)).map(workout => {
    const { session } = workout;

    return {
      sessionId: session.id,
      localDate: session.localDate,
      summary: feedSummaryOf(workout, counts[session.id]!, trackingOf),
      createdAt: postedAt(session, now)
    };
  });
  const saved = await savePosts(tx, userId, posts);

  return (await saveBestCounts(tx, userId, counts)) || saved;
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
  const posted = finished.filter(isPosted);
  const postedIds = new Set(posted.map(({ id }) => id));
  const [since] = [
    ...finished.map(({ startedAt }) => startedAt),
    ...marks.flatMap(mark => mark.since?.toISOString() ?? [])
  ].sort();
  const removed = await takeDown(
    write,
    userId,
    marks.map(({ sessionId }) => sessionId).filter(id => !postedIds.has(id))
  );
  const saved = since && (await post(write, userId, posted, since));

  if (removed || saved) {
    (await findReaderIds(write.tx, userId)).forEach(write.tell);
  }
}
