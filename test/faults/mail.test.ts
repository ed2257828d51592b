import { startMailCatcher } from '@dev/server/mail-catcher';
import { withRetries } from '@server/services/mail-retries';
import { createSmtpMailer } from '@server/services/smtp-mailer';
import { createCapturingLogger } from '@test/fakes/logger';
import { soon } from '@test/faults/load';
import { startProxy } from '@test/faults/proxy';
import { startTestServer } from '@test/support/server';
import { expect, onTestFinished, test, vi } from 'vitest';

test('a code asked for while the mail server is away arrives once it is back', async () => {
  const catcher = await startMailCatcher();
  const proxy = await startProxy(catcher.url);
  const { logger, lines } = createCapturingLogger();
  const mailer = createSmtpMailer(
    { SMTP_URL: proxy.url, MAIL_FROM: 'ironcue@example.com' },
    logger
  );
  const server = await startTestServer({ services: { mailer, logger } });

  onTestFinished(async () => {
    proxy.close();
    await Promise.all([server.close(), catcher.close()]);
  });
  proxy.refuse();

  const account = await server.createAccount();

  await soon(() => lines.map(({ msg }) => msg)).toContain(
    'mail was not sent yet'
  );
  await proxy.mend();

  const [code] = /\d{6}/.exec((await catcher.take(account.email)).text);

  expect(JSON.stringify(lines)).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect((await account.post('/auth/confirm', { code })).status).toBe(200);
});

function failingMailer(error = {}) {
  const deliver = vi.fn().mockRejectedValue(error);
  const { send } = withRetries(deliver, createCapturingLogger().logger);

  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  return {
    deliver,
    send: (text, subject = 'Code') =>
      send({ to: 'sam@example.com', subject, text })
  };
}

test('only the newest code of each kind is delivered', async () => {
  const { deliver, send } = failingMailer({ responseCode: 451 });
  const sent = Promise.all([send('old'), send('new'), send('other', 'Reset')]);

  await vi.advanceTimersByTimeAsync(9 * 60_000);
  deliver.mockReset();
  await vi.advanceTimersByTimeAsync(15_000);
  await sent;

  expect(deliver.mock.calls.map(([{ text }]) => text)).toEqual([
    'new',
    'other'
  ]);
});

test.each([
  ['at once when it is refused for good', { responseCode: 550 }, 0],
  ['before its code expires', { code: 'ETIMEDOUT' }, 11 * 60_000]
])('a mail is given up %s', async (_, error, ms) => {
  const outcome = failingMailer(error)
    .send('code')
    .catch(reason => reason);

  await vi.advanceTimersByTimeAsync(ms);

  expect(vi.getTimerCount()).toBe(0);
  expect(await outcome).toBe(error);
});
