import {
  buildRequestSchema,
  builtProgrammeSchema
} from '@ironcue/domain/ai-build/request';
import type { Context } from '@server/context';
import { buildProgramme } from '@server/features/ai-build/ai-build.service';
import { route, type Route } from '@server/lib/route';

export function aiBuildRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'post',
        path: '/programmes/ai',
        summary: 'Have a model draft a programme, which is not stored',
        body: buildRequestSchema,
        reply: builtProgrammeSchema
      },
      ({ caller, body, whileWaiting }) =>
        buildProgramme(context, caller.userId, body, whileWaiting())
    )
  ];
}
