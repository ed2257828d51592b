// PLACEHOLDER
import type { Context } from '@server/context';
import type { Route } from '@server/lib/route';

export function feedRoutes(_: Context): Route[] {
  return [];
}
