import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject
} from '@asteasolutions/zod-to-openapi';
import { errorReplySchema } from '@ironcue/domain/api';
import { successStatus, type Route } from '@server/lib/route';
import { STATUS_CODES } from 'node:http';
import type { z } from 'zod';

const namedErrorSchema = errorReplySchema.meta({ id: 'Error' });

function asJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, signedIn, params, query, body, reply } = route;
  const status = successStatus(route);

  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    tags: path.split('/').slice(1, 2),
    security: signedIn ? [{ token: [] }] : [],
    request: {
      params: params as z.ZodObject | undefined,
      query: query as z.ZodObject | undefined,
      body: body && {
        required: !body.safeParse(undefined).success,
        content: asJson(body)
      }
    },
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: reply && asJson(reply)
      },
      default: { description: 'A refusal', content: asJson(namedErrorSchema) }
    }
  };
}

export function describeApi(routes: Route[]): object {
  const registry = new OpenAPIRegistry();

  registry.registerComponent('securitySchemes', 'token', {
    type: 'http',
    scheme: 'bearer'
  });

  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Ironcue',
      version: '1',
      description:
        'Weights are kg, instants are ISO 8601 and dates are YYYY-MM-DD.'
    }
  });
}
