// PLACEHOLDER
import type { Context } from '@server/context';
import type { Route } from '@server/lib/route';

export function friendRoutes(_: Context): Route[] {
  return [];
}
