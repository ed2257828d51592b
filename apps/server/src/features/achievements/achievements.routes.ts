import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import { ACHIEVEMENT_CODES } from '@ironcue/domain/progress/milestones';
import type { Context } from '@server/context';
import {
  ownerQuerySchema,
  readableScope
} from '@server/features/access/access.service';
import { listAchievements } from '@server/features/achievements/achievements.service';
import { slicePage } from '@server/lib/cursor';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

const achievementSchema = z.object({
  userId: z.uuid(),
  code: z.enum(ACHIEVEMENT_CODES),
  unlockedAt: z.iso.datetime()
});

export function achievementRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/achievements',
        summary: 'List unlocked achievements',
        query: pageQuerySchema.extend(ownerQuerySchema.shape),
        reply: pageOf(achievementSchema)
      },
      async ({ caller, query }) =>
        slicePage(
          await listAchievements(
            context,
            await readableScope(context, caller, query)
          ),
          query
        )
    )
  ];
}
