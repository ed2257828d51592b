import type { FeedItem } from '@ironcue/domain/social/feed';
import type { Executor } from '@server/db/prepared';
import { feedItems, feedLikes } from '@server/db/schema/feed';
import { sessions } from '@server/db/schema/sessions';
import { users } from '@server/db/schema/users';
import {
  feedAuthors,
  stillShared
} from '@server/features/access/friend-access.repository';
import { memberColumns } from '@server/features/friends/members.repository';
import { valueOf } from '@server/features/records/tables.repository';
import { and, eq, sql, type SQL } from 'drizzle-orm';

type Place = Pick<FeedItem, 'createdAt' | 'id'>;

export interface Posted {
  authorId: string;
  workout: Record<'sessionId' | 'name' | 'localDate', string>;
}

const { id, userId, sessionId, localDate, summary, createdAt } = feedItems;

/**
 * A page can hold only the authors whose newest items are the newest of all. So
 * it takes one item from each author's index, then a page from those few, and
 * reads no more rows however much they have shared.
 */
function pageIds(readerId: string, limit: number, after?: Place): SQL {
  const older = after
    ? sql`and (${createdAt}, ${id}) < (${after.createdAt}, ${after.id})`
    : sql``;
  const newest = (authors: SQL, each: number): SQL => sql`
    from ${authors} author (id), lateral (
      select ${id}, ${createdAt} from ${feedItems}
      where ${userId} = author.id and ${createdAt} is not null ${older}
      order by ${createdAt} desc, ${id} desc limit ${each}) item
    order by item.created_at desc, item.id desc limit ${limit}`;

  return sql`array(select item.id ${newest(sql`(select author.id ${newest(feedAuthors(readerId), 1)})`, limit)})`;
}

/** Newest first. One that is not `shown` only holds its place in the paging. */
export function findFeed(
  db: Executor,
  readerId: string,
  limit: number,
  after?: Place
): Promise<(FeedItem & { shown: boolean })[]> {
  return db
    .select({
      id,
      userId,
      sessionId,
      summary,
      likes: sql<
        string[]
      >`to_json(array(select ${feedLikes.userId} from ${feedLikes}
        where ${feedLikes.itemId} = ${id} order by ${feedLikes.createdAt}, ${feedLikes.userId}))`,
      createdAt: valueOf(createdAt),
      localDate,
      user: memberColumns,
      shown: stillShared
    })
    .from(feedItems)
    .innerJoin(users, eq(users.id, userId))
    .where(sql`${id} = any(${pageIds(readerId, limit, after)})`)
    .orderBy(sql`${createdAt} desc, ${id} desc`);
}

/** The workout behind an item that the reader may see. */
export async function findPosted(
  db: Executor,
  readerId: string,
  itemId: string
): Promise<Posted | undefined> {
  const [posted] = await db
    .select({
      authorId: userId,
      workout: { sessionId, name: sessions.name, localDate }
    })
    .from(feedItems)
    .innerJoin(
      sessions,
      and(eq(sessions.userId, userId), eq(sessions.id, sessionId))
    )
    .where(
      and(
        eq(id, itemId),
        sql`${userId} in ${feedAuthors(readerId)}`,
        stillShared
      )
    );

  return posted;
}

/** Friendship is mutual, so a user's readers are those whom they read. */
export async function findReaderIds(
  db: Executor,
  authorId: string
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(feedAuthors(authorId));

  return rows.map(row => row.id);
}
