import { Router, static as serveStatic } from 'express';
import { join } from 'node:path';

/** Screens live under /app, so that no path of theirs is one of the API's. */
export function serveWebApp(root: string): Router {
  return Router()
    .use(
      '/_expo',
      serveStatic(join(root, '_expo'), { immutable: true, maxAge: '1y' })
    )
    .use(serveStatic(root))
    .get('/app{/*screen}', (_request, response) =>
      response.sendFile('index.html', { root })
    );
}
