import type { Context } from '@server/context';
import { healthRoutes } from '@server/features/health/health.routes';
import type { Route } from '@server/lib/route';

export function allRoutes(context: Context): Route[] {
  return [healthRoutes].flatMap(routesOf => routesOf(context));
}
