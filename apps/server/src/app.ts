import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import { checkHealth } from '@server/features/health/health.service';
import { withOpenApi } from '@server/features/openapi/openapi.routes';
import { serveAppLinks } from '@server/lib/app-links';
import { CONTENT_POLICY } from '@server/lib/content-policy';
import { handleErrors } from '@server/lib/errors';
import { readJsonBody } from '@server/lib/json-body';
import { logRequests } from '@server/lib/logger';
import { successStatus, type Authenticate } from '@server/lib/route';
import { allRoutes } from '@server/routes';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import { pipeline, Readable } from 'node:stream';
import { constants } from 'node:zlib';

// Replies are mostly ids, which more effort packs no smaller.
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };

export function createApp(
  context: Context,
  authenticate: Authenticate,
  pages?: Router
): Express {
  const { settings, logger } = context;
  const app = express();

  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(
    logRequests(logger),
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY }
    }),
    cors({
      origin: settings.CORS_ORIGINS,
      exposedHeaders: 'Retry-After',
      maxAge: 7200
    }),
    compression({ brotli: QUICK_BROTLI }),
    readJsonBody()
  );

  for (const route of withOpenApi(allRoutes(context))) {
    app[route.method](route.path, async (request, response) => {
      const reply = await route.run(request, authenticate);

      response.status(successStatus(route)).set('Cache-Control', 'no-store');

      if (reply instanceof Readable) {
        pipeline(reply, response.type('json'), err => {
          if (err) {
            logger.warn({ err }, 'a download was cut short');
          }
        });
      } else {
        response.send(reply);
      }
    });
  }

  app.use(serveAppLinks(settings));

  if (pages) {
    app.use(pages);
  }

  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(handleErrors(() => checkHealth(context)));

  return app;
}
