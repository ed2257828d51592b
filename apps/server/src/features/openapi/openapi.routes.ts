import { describeApi } from '@server/features/openapi/openapi.service';
import { publicRoute, type Route } from '@server/lib/route';
import { z } from 'zod';

/** The routes, and one more that describes them all. */
export function withOpenApi(routes: Route[]): Route[] {
  let document: object | undefined;

  const all: Route[] = [
    ...routes,
    publicRoute(
      {
        method: 'get',
        path: '/openapi.json',
        summary: 'This document',
        reply: z.looseObject({})
      },
      async () => ({ ...(document ??= describeApi(all)) })
    )
  ];

  return all;
}
