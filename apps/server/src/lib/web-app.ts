import { Router, type RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';
import { join } from 'node:path';

const FOR_GOOD = 'public, max-age=31536000, immutable';
// The service worker checks these against their hashes, so a proxy must not rewrite them.
const CHECKED_ANEW = 'public, max-age=0, no-transform';

/** Sends the build's Brotli or gzip copy of a file to a browser that takes it. */
function serveFolder(folder: string, caching: string): RequestHandler {
  return serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: response => response.setHeader('Cache-Control', caching)
    }
  });
}

/** Screens live under /app, so that no path of theirs is one of the API's. */
export function serveWebApp(root: string): Router {
  return Router()
    .use('/_expo', serveFolder(join(root, '_expo'), FOR_GOOD))
    .use('/assets', serveFolder(join(root, 'assets'), FOR_GOOD))
    .use(serveFolder(root, CHECKED_ANEW))
    .get('/app{/*screen}', (_request, response) =>
      response.sendFile('index.html', { root })
    );
}
