import type { Mail, Mailer } from '@server/services/mailer';
import type { Logger } from 'pino';

/** A code that arrives by then still has five minutes to live. */
const GIVE_UP_MS = 10 * 60_000;
const LONGEST_WAIT_MS = 15_000;

/** In SMTP, a 5xx reply means that trying again will not help. */
function isFinal(error: unknown): boolean {
  return ((error as { responseCode?: number }).responseCode ?? 0) >= 500;
}

/**
 * A mail waits in memory, since its code must never be stored. A newer one with
 * the same address and subject takes its place, as its code does.
 */
export function withRetries(
  deliver: (mail: Mail) => Promise<unknown>,
  logger: Logger
): Mailer {
  const newest = new Map<string, Mail>();

  async function keepTrying(key: string, mail: Mail): Promise<void> {
    const deadline = Date.now() + GIVE_UP_MS;

    for (let tries = 0; newest.get(key) === mail; tries++) {
      try {
        await deliver(mail);

        return;
      } catch (err) {
        if (isFinal(err) || Date.now() > deadline) {
          throw err;
        }

        if (tries === 0) {
          logger.warn({ err }, 'mail was not sent yet');
        }
      }

      await new Promise(resolve =>
        setTimeout(
          resolve,
          Math.min(1000 * 2 ** tries, LONGEST_WAIT_MS)
        ).unref()
      );
    }
  }

  return {
    send(mail) {
      const key = JSON.stringify([mail.to, mail.subject]);

      newest.set(key, mail);

      return keepTrying(key, mail).finally(
        () => newest.get(key) === mail && newest.delete(key)
      );
    }
  };
}
