import { createLogger } from '@server/lib/logger';
import { startServer } from '@server/server';
import { createChatModel } from '@server/services/chat-model';
import { inboxGateway } from '@server/services/inbox-gateway';
import { readSettings } from '@server/settings';
import { createFakeMailer } from '@test/fakes/mailer';
import { AsyncLocalStorage } from 'node:async_hooks';
import { subscribe } from 'node:diagnostics_channel';

// The real server, with a clock that reads the time from the request. So every
// schedule has a time of its own, and stamps come out the same in a replay.

const time = new AsyncLocalStorage<number>();
const settings = readSettings(process.env);

subscribe('http.server.request.start', ({ request }) => {
  time.enterWith(Number(/simulatedNow=(\d+)/.exec(request.url)?.[1]));
  // Compression only costs time on loopback.
  delete request.headers['accept-encoding'];
});

void startServer(settings, {
  clock: { now: () => new Date(time.getStore() || Date.now()) },
  logger: createLogger('error', process.stderr),
  mailer: createFakeMailer(),
  model: createChatModel(settings),
  push: inboxGateway
}).then(({ url }) => console.log(`Ironcue is at ${url}`));
