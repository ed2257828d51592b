import type { Mail } from '@server/services/mailer';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const WAIT_MS = 30_000;

export interface MailCatcher {
  /** For `SMTP_URL`. */
  url: string;
  /** Newest first. */
  inbox: (Mail & { at: string })[];
  /** Waits for a mail to an address and takes it out of the inbox. */
  take(to: string): Promise<Mail>;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that delivers nothing. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const inbox: MailCatcher['inbox'] = [];
  const arrivals = new EventEmitter();

  async function keep(message: Readable, to: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(
      await buffer(message)
    );

    inbox.unshift({
      to,
      subject,
      text: text.trim(),
      at: new Date().toISOString()
    });
    arrivals.emit('mail');
  }

  const smtp = new SMTPServer({
    authOptional: true,
    // Its built-in certificate has expired, and nodemailer would refuse it.
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(message, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');

      keep(message, to).then(() => done(), done);
    }
  });
  const listener = smtp.listen(0, '127.0.0.1');

  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    async take(to) {
      const signal = AbortSignal.timeout(WAIT_MS);
      const position = (): number => inbox.findIndex(mail => mail.to === to);

      while (position() < 0) {
        await once(arrivals, 'mail', { signal });
      }

      return inbox.splice(position(), 1)[0]!;
    },
    close: () => new Promise(resolve => smtp.close(resolve))
  };
}
