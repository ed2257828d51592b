import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import {
  commentReplySchema,
  commentRequestSchema
} from '@ironcue/domain/coaching/comment';
import type { Context } from '@server/context';
import {
  ownerQuerySchema,
  readableScope
} from '@server/features/access/access.service';
import {
  addComment,
  listComments
} from '@server/features/comments/comments.service';
import {
  idParamsSchema,
  recordSchemaOf
} from '@server/features/records/records.schemas';
import { route, type Route } from '@server/lib/route';

export function commentRoutes(context: Context): Route[] {
  const thread = { path: '/sessions/:id/comments', params: idParamsSchema };

  return [
    route(
      {
        ...thread,
        method: 'get',
        summary: 'List a session’s comments, oldest first',
        query: pageQuerySchema.extend(ownerQuerySchema.shape),
        reply: pageOf(recordSchemaOf('comments'))
      },
      async ({ caller, params, query }) =>
        listComments(
          context,
          await readableScope(context, caller, query),
          params.id,
          query
        )
    ),
    route(
      {
        ...thread,
        method: 'post',
        summary: 'Comment on a session',
        query: ownerQuerySchema,
        body: commentRequestSchema,
        reply: commentReplySchema
      },
      async ({ caller, params, query, body }) =>
        addComment(
          context,
          caller.userId,
          await readableScope(context, caller, query),
          params.id,
          body
        )
    )
  ];
}
