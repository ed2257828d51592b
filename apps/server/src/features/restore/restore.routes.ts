import { lostAccountSchema } from '@ironcue/domain/accounts/lost-account';
import { idSchema, instantSchema } from '@ironcue/domain/fields';
import type { Context } from '@server/context';
import { wasLost } from '@server/features/restore/restore.service';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

export function restoreRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/lost-accounts/:id',
        summary: 'Whether a restore from a backup lost this account',
        params: z.object({ id: idSchema }),
        query: z.object({ createdAt: instantSchema }),
        reply: lostAccountSchema
      },
      async ({ params, query }) => ({
        lost: await wasLost(context, params.id, new Date(query.createdAt))
      })
    )
  ];
}
