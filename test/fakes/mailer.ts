import type { Mail } from '@server/services/mailer';

export function createFakeMailer() {
  const sent: Mail[] = [];

  return {
    sent,
    async send(mail: Mail) {
      sent.push(mail);
    }
  };
}
