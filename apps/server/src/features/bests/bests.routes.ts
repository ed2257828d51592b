import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import { idSchema } from '@ironcue/domain/fields';
import { personalBestSchema } from '@ironcue/domain/training/bests';
import type { Context } from '@server/context';
import {
  ownerQuerySchema,
  readableScope
} from '@server/features/access/access.service';
import { listBests } from '@server/features/bests/bests.service';
import { slicePage } from '@server/lib/cursor';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

export function bestRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/personal-bests',
        summary: 'List personal bests, of one exercise or of all',
        query: pageQuerySchema.extend({
          ...ownerQuerySchema.shape,
          exerciseId: idSchema.optional()
        }),
        reply: pageOf(personalBestSchema.extend({ userId: z.uuid() }))
      },
      async ({ caller, query }) =>
        slicePage(
          await listBests(
            context,
            await readableScope(context, caller, query),
            query.exerciseId
          ),
          query
        )
    )
  ];
}
