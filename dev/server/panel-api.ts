import { DEMO_USERS } from '@dev/server/demo/users';
import type { MailCatcher } from '@dev/server/mail-catcher';
import type { Settings } from '@server/settings';
import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';

/** What the dev panel reads, on the port after the server's. */
export async function startPanelApi(
  { PORT, HOST, CORS_ORIGINS }: Settings,
  { inbox }: MailCatcher
): Promise<Server> {
  const server = express()
    .use(cors({ origin: CORS_ORIGINS }))
    .get('/mail', (_request, response) => response.json(inbox))
    .get('/demo-users', (_request, response) =>
      response.json(Object.values(DEMO_USERS))
    )
    .listen(PORT + 1, HOST);

  await once(server, 'listening');

  return server;
}
