import type { StoreQuery } from '@/db/store.types';
import type { ServerQuery } from '@/providers/server-query';
import type { Api } from '@/services/api/api';
import { readAllPages } from '@/services/api/read-all-pages';
import {
  commentReplySchema,
  type Comment,
  type CommentRequest
} from '@ironcue/domain/coaching/comment';

/** `clientId` is the session's owner, when that is not the user. */
export interface Thread {
  sessionId: string;
  clientId?: string;
}

function pathOf(sessionId: string): string {
  return `/sessions/${encodeURIComponent(sessionId)}/comments`;
}

export function ownCommentsQuery(sessionId: string): StoreQuery<Comment[]> {
  return {
    key: ['comments', sessionId],
    topics: ['comments'],
    read: ({ comments }) => comments.of(sessionId)
  };
}

export function clientCommentsQuery({
  sessionId,
  clientId
}: Required<Thread>): ServerQuery<Comment[]> {
  return {
    key: ['client', clientId, 'comments', sessionId],
    read: api =>
      readAllPages(api, pathOf(sessionId), commentReplySchema, {
        userId: clientId
      })
  };
}

export function postComment(
  api: Api,
  { sessionId, clientId }: Thread,
  body: CommentRequest
): Promise<Comment> {
  return api.request({
    method: 'POST',
    path: pathOf(sessionId),
    query: { userId: clientId },
    body,
    reply: commentReplySchema
  });
}
