import { linkedPersonSchema } from '@ironcue/domain/coaching/client';
import type { Context } from '@server/context';
import { readableClient } from '@server/features/access/access.service';
import { readTrainer, unlink } from '@server/features/links/links.service';
import { idParamsSchema } from '@server/features/records/records.schemas';
import { route, type Route } from '@server/lib/route';

export function linkRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/users/me/trainer',
        summary: 'Your trainer',
        reply: linkedPersonSchema
      },
      ({ caller }) => readTrainer(context, caller.userId)
    ),
    route(
      {
        method: 'delete',
        path: '/users/me/trainer',
        summary: 'Unlink from your trainer'
      },
      ({ caller }) => unlink(context, caller.userId, caller.userId)
    ),
    route(
      {
        method: 'delete',
        path: '/clients/:id',
        summary: 'Unlink from a client',
        params: idParamsSchema
      },
      async ({ caller, params }) => {
        const client = await readableClient(context, caller, params.id);

        await unlink(context, caller.userId, client.userId);
      }
    )
  ];
}
