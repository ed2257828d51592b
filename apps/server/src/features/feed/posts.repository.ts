import type { Executor } from '@server/db/prepared';
import { rowsByKey } from '@server/db/rows-by-key';
import { feedItems } from '@server/db/schema/feed';
import { and, eq, sql, type SQL } from 'drizzle-orm';

type Post = Pick<
  typeof feedItems.$inferSelect,
  'sessionId' | 'localDate' | 'summary'
> & { createdAt: string };

function ofSessions(userId: string, sessionIds: string[]): SQL {
  const { id, sessionId } = feedItems;

  return sql`${id} = any(array(select ${id} from ${rowsByKey(feedItems, userId, sessionId, sessionIds)}))`;
}

/** An item that is there keeps its id, likes and place. Returns whether anything changed. */
export async function savePosts(
  db: Executor,
  userId: string,
  posts: Post[]
): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    insert into ${feedItems} (user_id, session_id, local_date, summary, created_at)
    select ${userId}, post.* from jsonb_to_recordset(${JSON.stringify(posts)})
      post ("sessionId" text, "localDate" date, summary jsonb, "createdAt" timestamptz)
    on conflict (user_id, session_id) do update set local_date = excluded.local_date, summary = excluded.summary
    where (${feedItems.localDate}, ${feedItems.summary}) <> (excluded.local_date, excluded.summary)`);

  return Boolean(rowCount);
}

/** For the items among `counts`, which is by session id. Returns whether any changed. */
export async function saveBestCounts(
  db: Executor,
  userId: string,
  counts: Record<string, number>
): Promise<boolean> {
  const { summary, sessionId } = feedItems;
  const count = sql`${JSON.stringify(counts)}::jsonb -> ${sessionId}`;
  const { rowCount } = await db
    .update(feedItems)
    .set({ summary: sql`jsonb_set(${summary}, '{pbCount}', ${count})` })
    .where(
      and(
        ofSessions(userId, Object.keys(counts)),
        sql`${summary} -> 'pbCount' <> ${count}`
      )
    );

  return Boolean(rowCount);
}

/** All of a user's items, or those of `sessionIds`. Returns the session ids that had one. */
export async function deletePosts(
  db: Executor,
  userId: string,
  sessionIds?: string[]
): Promise<string[]> {
  const rows = await db
    .delete(feedItems)
    .where(
      sessionIds ? ofSessions(userId, sessionIds) : eq(feedItems.userId, userId)
    )
    .returning({ sessionId: feedItems.sessionId });

  return rows.map(({ sessionId }) => sessionId);
}
