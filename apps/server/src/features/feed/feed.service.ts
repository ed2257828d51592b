import { instantSchema } from '@ironcue/domain/fields';
import { Refusal } from '@ironcue/domain/problems';
import type { FeedItem } from '@ironcue/domain/social/feed';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import {
  findFeed,
  findPosted,
  type Posted
} from '@server/features/feed/feed.repository';
import { deleteLike, insertLike } from '@server/features/feed/likes.repository';
import { notifyOnce, withdraw } from '@server/features/friends/notices.service';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import { writeAsServer } from '@server/features/sync/server-write.service';
import {
  readCursor,
  writeCursor,
  type Page,
  type PageQuery
} from '@server/lib/cursor';
import { z } from 'zod';

const placeSchema = z.object({ createdAt: instantSchema, id: z.uuid() });

export async function readFeed(
  { db }: Context,
  readerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<FeedItem>> {
  const rows = await findFeed(
    db,
    readerId,
    limit + 1,
    readCursor(cursor, placeSchema)
  );

  return {
    items: rows
      .slice(0, limit)
      .flatMap(({ shown, ...item }) => (shown ? item : [])),
    nextCursor:
      rows.length > limit
        ? writeCursor(placeSchema.parse(rows[limit - 1]))
        : null
  };
}

async function readPosted(
  db: Executor,
  readerId: string,
  itemId: string
): Promise<Posted> {
  const posted = await findPosted(db, readerId, itemId);

  if (!posted) {
    throw new Refusal('not_found');
  }

  return posted;
}

export async function setLike(
  context: Context,
  userId: string,
  itemId: string,
  liked: boolean
): Promise<void> {
  // Each one wakes the author's devices.
  await spend(context, [{ name: 'like', of: [userId], perHour: 1000 }]);

  const { authorId } = await readPosted(context.db, userId, itemId);

  await writeAsServer(context, [userId, authorId], async write => {
    // Again under both counters, so that no like outlives an unfriending.
    const { workout } = await readPosted(write.tx, userId, itemId);
    const like = { itemId, userId, createdAt: write.now };

    if (
      !(await (liked ? insertLike : deleteLike)(write.tx, like)) ||
      authorId === userId
    ) {
      return;
    }

    const notice = {
      to: authorId,
      fromId: userId,
      event: { kind: 'liked' as const, ...workout }
    };

    write.tell(authorId);
    await (liked
      ? notifyOnce(context, write, notice)
      : withdraw(write, notice));
  });
}
