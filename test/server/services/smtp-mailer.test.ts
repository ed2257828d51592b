import { startMailCatcher } from '@dev/server/mail-catcher';
import { createSmtpMailer } from '@server/services/smtp-mailer';
import { readSettings } from '@server/settings';
import { createCapturingLogger } from '@test/fakes/logger';
import { freePort } from '@test/support/entry-point';
import { startTestServer } from '@test/support/server';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

const MAIL = { to: 'sam@example.com', subject: 'Olá', text: 'It’s 012345' };

function mailerFor(SMTP_URL) {
  const { logger, lines } = createCapturingLogger();
  const settings = readSettings({
    DATABASE_URL: 'postgres://unused',
    SMTP_URL
  });

  return { mailer: createSmtpMailer(settings, logger), logger, lines };
}

async function signUpAndReset(services) {
  const server = await startTestServer({ services });

  onTestFinished(server.close);

  const { email } = await server.createAccount();

  return server.anonymous.post('/auth/reset', { email });
}

test('mail reaches the SMTP server as written', async () => {
  const catcher = await startMailCatcher();

  onTestFinished(catcher.close);
  await mailerFor(catcher.url).mailer.send(MAIL);

  expect(catcher.inbox).toMatchObject([MAIL]);
});

test.each([undefined, ''])('with SMTP_URL %j it warns once', async url => {
  const { mailer, lines } = mailerFor(url);

  await mailer.send(MAIL);
  await mailer.send(MAIL);

  expect(lines).toMatchObject([{ msg: expect.stringContaining('SMTP_URL') }]);
});

test('a mail server that never answers holds up no request', async () => {
  const mailer = { send: () => new Promise(() => undefined) };

  expect((await signUpAndReset({ mailer })).status).toBe(202);
});

test('an absent mail server is logged and fails no request', async () => {
  const { lines, ...services } = mailerFor(
    `smtp://127.0.0.1:${await freePort()}`
  );

  expect((await signUpAndReset(services)).status).toBe(202);
  await expect
    .poll(() => JSON.stringify(lines), { timeout: 30_000 })
    .toContain('mail was not sent');
});

test('a refused recipient is logged without the address', async () => {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(new Error(`<${address}> is unknown`))
  }).listen(0, '127.0.0.1');

  await once(smtp, 'listening');
  onTestFinished(() => void smtp.close());

  const { lines, ...services } = mailerFor(
    `smtp://127.0.0.1:${smtp.address().port}`
  );

  await signUpAndReset(services);
  await expect
    .poll(() => JSON.stringify(lines), { timeout: 30_000 })
    .toContain('is unknown');
  expect(JSON.stringify(lines)).not.toContain('example.com');
});
