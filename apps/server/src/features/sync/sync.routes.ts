import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import {
  heartRatePullSchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema
} from '@ironcue/domain/sync/protocol';
import type { Context } from '@server/context';
import { pullChanges } from '@server/features/sync/pull.service';
import { pushChanges } from '@server/features/sync/push.service';
import { fullPageQuerySchema } from '@server/lib/cursor';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

// Even a change of the wrong shape gets through, to be rejected alone.
const pushBodySchema = z.object({
  changes: z
    .array(pushRequestSchema.shape.changes.element.or(z.unknown()))
    .max(LIMITS.pushChanges, because('too_many_changes'))
});

export function syncRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'post',
        path: '/sync/push',
        summary: 'Write a batch of changes',
        body: pushBodySchema,
        reply: pushReplySchema
      },
      ({ caller, body }) => pushChanges(context, caller, body.changes)
    ),
    route(
      {
        method: 'get',
        path: '/sync/pull',
        summary: 'Read the changes made since a cursor',
        query: fullPageQuerySchema.extend({ heartRate: heartRatePullSchema }),
        reply: pullReplySchema
      },
      ({ caller, query }) => pullChanges(context, caller.userId, query)
    )
  ];
}
