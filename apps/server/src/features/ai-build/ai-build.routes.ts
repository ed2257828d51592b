// PLACEHOLDER
import type { Context } from '@server/context';
import type { Route } from '@server/lib/route';

export function aiBuildRoutes(_: Context): Route[] {
  return [];
}
