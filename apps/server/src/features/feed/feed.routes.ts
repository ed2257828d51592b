import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import { feedItemSchema } from '@ironcue/domain/social/feed';
import { issuedIdSchema } from '@ironcue/domain/social/friendship';
import type { Context } from '@server/context';
import { readFeed, setLike } from '@server/features/feed/feed.service';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

const like = {
  path: '/feed-items/:id/like',
  params: z.object({ id: issuedIdSchema })
};

export function feedRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/feed-items',
        summary: 'List what you and your friends have shared, newest first',
        query: pageQuerySchema,
        reply: pageOf(feedItemSchema)
      },
      ({ caller, query }) => readFeed(context, caller.userId, query)
    ),
    route(
      { ...like, method: 'put', summary: 'Like a shared workout' },
      ({ caller, params }) => setLike(context, caller.userId, params.id, true)
    ),
    route(
      { ...like, method: 'delete', summary: 'Take a like back' },
      ({ caller, params }) => setLike(context, caller.userId, params.id, false)
    )
  ];
}
