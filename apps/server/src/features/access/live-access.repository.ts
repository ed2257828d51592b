import { sessions } from '@server/db/schema/sessions';
import { signIns } from '@server/db/schema/sign-ins';
import { users } from '@server/db/schema/users';
import { sharedSessions } from '@server/features/access/visibility.repository';
import { sql, type SQL } from 'drizzle-orm';

/**
 * Who may be in a session's live room, for a query that joins the session to
 * its owner: the owner, and their trainer while the owner consents and is
 * signed in somewhere. A socket outlasts its handshake, so the viewer's own
 * sign-in is checked again too.
 */
export function admittedLive(viewerId: unknown, signInId: unknown): SQL {
  return sql`(exists (select from ${signIns} where ${signIns.id} = ${signInId})
    and (${users.id} = ${viewerId} or (${users.trainerId} = ${viewerId}
      and ${users.allowLive} and ${sessions.liveEnabled} and ${sharedSessions(users)}
      and (select true from ${signIns} where ${signIns.userId} = ${users.id} limit 1))))`;
}
