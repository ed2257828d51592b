import {
  commentReplySchema,
  type CommentReply,
  type CommentRequest
} from '@ironcue/domain/coaching/comment';
import { Refusal } from '@ironcue/domain/problems';
import { sessionSchema } from '@ironcue/domain/records/session';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import { isLinked, scopeOver } from '@server/features/access/access.service';
import type { Person, Scope } from '@server/features/access/access.types';
import { readPerson } from '@server/features/access/people.repository';
import { writeWithTrainers } from '@server/features/links/linked-write.service';
import { notify } from '@server/features/notifications/notifications.service';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import { findRow } from '@server/features/records/records.repository';
import {
  getRecord,
  listRecords
} from '@server/features/records/records.service';
import {
  flatten,
  type FlatRecord
} from '@server/features/records/records.utils';
import type { Page, PageQuery } from '@server/lib/cursor';
import { digest } from '@server/lib/digest';
import { randomUUID } from 'node:crypto';

export async function listComments(
  context: Context,
  scope: Scope,
  sessionId: string,
  { cursor, limit }: PageQuery
): Promise<Page<FlatRecord>> {
  await getRecord(context, scope, 'sessions', sessionId);

  return listRecords(context, scope, 'comments', { sessionId, cursor, limit });
}

/** The other side of the link, if they can see the session. */
async function readerOf(
  db: Executor,
  owner: Person,
  authorId: string,
  sessionId: string
): Promise<string | null> {
  if (authorId !== owner.userId) {
    return owner.userId;
  }

  return isLinked(owner) && (await findRow(db, owner, 'sessions', sessionId))
    ? owner.link.trainerId
    : null;
}

export async function addComment(
  context: Context,
  authorId: string,
  { userId }: Scope,
  sessionId: string,
  { text, key = randomUUID() }: CommentRequest
): Promise<CommentReply> {
  await spend(context, [{ name: 'comment', of: [authorId], perHour: 600 }]);

  return writeWithTrainers(context, [userId], async (write, [owner]) => {
    const { tx } = write;
    const scope = owner && scopeOver(owner, authorId);
    const session = scope && (await findRow(tx, scope, 'sessions', sessionId));

    if (!owner || !session) {
      throw new Refusal('not_found');
    }

    const id = digest(`${authorId} ${sessionId} ${key}`);
    const sent = await findRow(tx, scope, 'comments', id);

    if (sent) {
      return commentReplySchema.parse(flatten('comments', userId, id, sent));
    }

    const from = await readPerson(tx, authorId);
    const to = await readerOf(tx, owner, authorId, sessionId);
    const createdAt = write.now.toISOString();
    const trainerId = owner.link?.trainerId ?? null;
    const comment = {
      id,
      sessionId,
      authorId,
      authorName: from.name,
      trainerId,
      text,
      createdAt
    };

    write.put('comments', userId, comment);

    if (to) {
      const { name, localDate } = sessionSchema.parse(session.data);

      notify(context, write, {
        to,
        from,
        event: {
          kind: 'comment',
          sessionId,
          ownerId: userId,
          name,
          localDate,
          text
        }
      });
    }

    return { ...comment, userId, updatedAt: createdAt };
  });
}
