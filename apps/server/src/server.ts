import { createApp } from '@server/app';
import type { Context, Services } from '@server/context';
import { openDatabase } from '@server/db/client';
import { migrateDatabase } from '@server/db/migrate';
import { createAuthenticator } from '@server/features/auth/sign-in.service';
import { attachRealtime } from '@server/features/realtime/realtime.service';
import { createTotalsCache } from '@server/features/totals/totals-cache.utils';
import { closeHttp } from '@server/lib/shutdown';
import type { Settings } from '@server/settings';
import type { Router } from 'express';
import { EventEmitter, once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath, format } from 'node:url';

// One level up from both src/ and the built dist/.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

export interface RunningServer {
  url: string;
  context: Context;
  /** Drops the sockets, lets requests under way finish, then closes the database. */
  close(): Promise<void>;
}

/** Migrated, but not listening. What it writes still reaches devices, through the servers that are. */
export async function openServer(
  settings: Settings,
  services: Services,
  pages?: Router
): Promise<Omit<RunningServer, 'url'> & { http: Server }> {
  const db = openDatabase(settings, services.logger);
  const context: Context = {
    ...services,
    db,
    settings,
    events: new EventEmitter(),
    totalsCache: createTotalsCache()
  };

  await migrateDatabase(context, MIGRATIONS);

  const authenticate = createAuthenticator(context);
  const http = createServer(createApp(context, authenticate, pages));
  const realtime = await attachRealtime(http, context, authenticate);

  return {
    http,
    context,
    async close() {
      const closed = closeHttp(http);

      realtime.dropSockets();
      await closed;
      await realtime.close();
      await db.$client.end();
    }
  };
}

/** Migrates, then listens. `pages` answers the paths that are not the API's. */
export async function startServer(
  settings: Settings,
  services: Services,
  pages?: Router
): Promise<RunningServer> {
  const { http, ...server } = await openServer(settings, services, pages);

  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  const { port } = http.address() as AddressInfo;

  return {
    ...server,
    url: format({ protocol: 'http', hostname: settings.HOST, port })
  };
}
