import { feedItems } from '@server/db/schema/feed';
import { blockedUsers, friendships } from '@server/db/schema/friendships';
import { sessions } from '@server/db/schema/sessions';
import { sql, type SQL } from 'drizzle-orm';

const { fromId, toId, status } = friendships;

/**
 * The friendships that a user sees. A blocked person's request is stored like
 * any other, so that they cannot tell, and is only kept from whoever blocked them.
 */
export function shownFriendships(userId: string): SQL {
  return sql`(${fromId} = ${userId} or (${toId} = ${userId} and not exists (
    select from ${blockedUsers} where ${blockedUsers.userId} = ${userId} and ${blockedUsers.blockedId} = ${fromId})))`;
}

/** Whose feed items a reader may see and like: their own and their friends'. Friendship opens nothing else. */
export function feedAuthors(readerId: string): SQL {
  return sql`(select ${readerId}::uuid as id
    union all select ${toId} from ${friendships} where ${fromId} = ${readerId} and ${status} = 'accepted'
    union all select ${fromId} from ${friendships} where ${toId} = ${readerId} and ${status} = 'accepted')`;
}

/** Hides an item from the commit that unshares or deletes its workout, even if the review after it fails. */
export const stillShared = sql<boolean>`(select ${sessions.shared} from ${sessions}
  where ${sessions.userId} = ${feedItems.userId} and ${sessions.id} = ${feedItems.sessionId}) is true`;
