import { createLocalPush } from '@dev/server/local-push';
import { startMailCatcher, type MailCatcher } from '@dev/server/mail-catcher';
import { panelApi } from '@dev/server/panel-api';
import { createStandInModel } from '@dev/server/stand-in-model';
import { systemClock } from '@ironcue/domain/clock';
import { createLogger } from '@server/lib/logger';
import { startServer, type RunningServer } from '@server/server';
import { createChatModel } from '@server/services/chat-model';
import { createSmtpMailer } from '@server/services/smtp-mailer';
import { readSettings } from '@server/settings';
import { Router } from 'express';

interface Options {
  env: Record<string, string | undefined>;
  onPush(line: string): void;
  pages?: Router;
}

/** The real server, with stand-ins for the mail server, the model and push. */
export async function startWithStandIns({
  env,
  onPush,
  pages = Router()
}: Options): Promise<RunningServer & { mail: MailCatcher }> {
  const mail = await startMailCatcher();
  const settings = readSettings({
    ...env,
    // The demo logins and the caught mail must stay on this machine.
    HOST: '127.0.0.1',
    SMTP_URL: mail.url
  });
  const logger = createLogger(settings.LOG_LEVEL);
  const model = createStandInModel();
  const server = await startServer(
    settings,
    {
      clock: systemClock,
      logger,
      mailer: createSmtpMailer(settings, logger),
      model: createChatModel(settings) ?? model,
      push: createLocalPush(onPush)
    },
    panelApi(mail, model).use(pages)
  );

  return { ...server, mail, close: () => server.close().then(mail.close) };
}
