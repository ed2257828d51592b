import { createLogger } from '@server/lib/logger';
import { startServer } from '@server/server';
import { createChatModel } from '@server/services/chat-model';
import { inboxGateway } from '@server/services/inbox-gateway';
import { readSettings } from '@server/settings';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeMailer } from '@test/fakes/mailer';
import { apiClient, createAccount } from '@test/support/api-client';
import { createTestDatabase } from '@test/support/database';

/** The real server on a database of its own, on a free loopback port. */
export async function startTestServer({ env = {}, services = {} } = {}) {
  const database = await createTestDatabase();
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const settings = readSettings({
    DATABASE_URL: database.url,
    PORT: '0',
    ...env
  });
  const server = await startServer(settings, {
    clock,
    mailer,
    model: createChatModel(settings),
    push: inboxGateway,
    logger: createLogger('error'),
    ...services
  });

  return {
    url: server.url,
    context: server.context,
    clock,
    mailer,
    anonymous: apiClient(server.url),
    createAccount: (profile = {}) => createAccount(server.url, profile),
    async close() {
      await server.close();
      await database.drop();
    }
  };
}
