import type { Context } from '@server/context';
import { checkHealth } from '@server/features/health/health.service';
import { publicRoute, type Route } from '@server/lib/route';
import { z } from 'zod';

export function healthRoutes(context: Context): Route[] {
  return [
    publicRoute(
      {
        method: 'get',
        path: '/health',
        summary: 'Whether the server can reach its database',
        reply: z.object({ status: z.literal('ok') })
      },
      () => checkHealth(context)
    )
  ];
}
