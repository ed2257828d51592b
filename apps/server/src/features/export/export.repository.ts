import type {
  AccountPages,
  TrainingPages
} from '@ironcue/domain/export/backup-format';
import type { Database, Transaction } from '@server/db/client';
import { feedItems, feedLikes } from '@server/db/schema/feed';
import { blockedUsers, friendships } from '@server/db/schema/friendships';
import { users } from '@server/db/schema/users';
import { shownFriendships } from '@server/features/access/friend-access.repository';
import {
  dataOf,
  TABLES,
  valueOf,
  type AnyResource
} from '@server/features/records/tables.repository';
import { sql, type SQL } from 'drizzle-orm';

/** Rows to a page. A session or a template can be 200 KB, and a set is 400 bytes. */
const ROWS = { large: 50, small: 1000 };

export interface Snapshot {
  training: TrainingPages;
  account: AccountPages;
}

/** `query` selects one JSON value as `data`, and perhaps an `id`. */
async function* pagesOf<Item>(
  tx: Transaction,
  query: SQL,
  size = ROWS.small
): AsyncGenerator<Item[]> {
  let rows: { id?: string; data: Item }[];

  await tx.execute(sql`declare pages no scroll cursor for ${query}`);

  do {
    ({ rows } = await tx.execute<(typeof rows)[number]>(
      sql.raw(`fetch ${size} from pages`)
    ));

    yield rows.map(({ id, data }) => ({ id, ...data }));
  } while (rows.length === size);

  await tx.execute(sql`close pages`);
}

function listsOf(tx: Transaction, userId: string): Snapshot {
  const { comments } = TABLES;

  function records<Item>(
    resource: AnyResource,
    size: number
  ): AsyncGenerator<Item[]> {
    const table = TABLES[resource];

    return pagesOf(
      tx,
      sql`select ${table.id}, ${dataOf(table)} as data from ${table}
        where ${table.userId} = ${userId} and ${table.revision} >= 0
        order by ${table.revision}`,
      size
    );
  }

  return {
    training: {
      exercises: records('exercises', ROWS.small),
      templates: records('templates', ROWS.large),
      programmes: records('programmes', ROWS.large),
      bodyStats: records('body-stats', ROWS.small),
      sessions: records('sessions', ROWS.large),
      sets: records('sets', ROWS.small),
      heartRateChunks: records('heart-rate-chunks', ROWS.large)
    },
    // Of other people, these give a name and never their training.
    account: {
      assignments: records('assignments', ROWS.large),
      comments: records('comments', ROWS.small),
      commentsToClients: pagesOf(
        tx,
        sql`select json_build_object(
            'text', ${comments.text},
            'createdAt', ${valueOf(comments.createdAt)}
          ) as data
          from ${comments}
          where ${comments.authorId} = ${userId} and ${comments.userId} <> ${userId}
          order by ${comments.createdAt}`
      ),
      friendships: pagesOf(
        tx,
        sql`select json_build_object(
            'username', ${users.username},
            'status', ${friendships.status},
            'askedByYou', ${friendships.fromId} = ${userId},
            'createdAt', ${valueOf(friendships.createdAt)}
          ) as data
          from ${friendships}
          join ${users} on ${users.id} in (${friendships.fromId}, ${friendships.toId})
          where ${shownFriendships(userId)} and ${users.id} <> ${userId}
          order by ${friendships.createdAt}`
      ),
      blockedUsers: pagesOf(
        tx,
        sql`select json_build_object('username', ${users.username}) as data
          from ${blockedUsers}
          join ${users} on ${users.id} = ${blockedUsers.blockedId}
          where ${blockedUsers.userId} = ${userId} and ${users.username} is not null
          order by ${users.username}`
      ),
      likes: pagesOf(
        tx,
        sql`select json_build_object(
            'username', ${users.username},
            'createdAt', ${valueOf(feedLikes.createdAt)}
          ) as data
          from ${feedLikes}
          join ${feedItems} on ${feedItems.id} = ${feedLikes.itemId}
          join ${users} on ${users.id} = ${feedItems.userId}
          where ${feedLikes.userId} = ${userId}
          order by ${feedLikes.createdAt}`
      )
    }
  };
}

/** The user's lists as of one moment. `read` must finish each before the next. */
export function inSnapshot<Result>(
  db: Database,
  userId: string,
  read: (snapshot: Snapshot) => Promise<Result>
): Promise<Result> {
  return db.transaction(tx => read(listsOf(tx, userId)), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only'
  });
}
