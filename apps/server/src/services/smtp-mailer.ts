import { withRetries } from '@server/services/mail-retries';
import type { Mailer } from '@server/services/mailer';
import type { Settings } from '@server/settings';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

const TIMEOUT_MS = 30_000;

export function createSmtpMailer(
  { SMTP_URL, MAIL_FROM }: Settings,
  logger: Logger
): Mailer {
  if (!SMTP_URL) {
    logger.warn(
      'SMTP_URL is not set, so no confirmation, sign-in or reset code is mailed.'
    );

    return { send: () => Promise.resolve() };
  }

  // By default it would wait ten minutes for a server that has gone silent.
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS
  });

  return withRetries(
    mail => transport.sendMail({ ...mail, from: MAIL_FROM }),
    logger
  );
}
