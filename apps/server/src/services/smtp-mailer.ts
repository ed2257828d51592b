import type { Mailer } from '@server/services/mailer';
import type { Settings } from '@server/settings';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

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

  const transport = createTransport(SMTP_URL);

  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    }
  };
}
