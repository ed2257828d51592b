import type { Mail } from '@server/services/mailer';

export function mailsTo({ mailer }, email: string): Mail[] {
  return mailer.sent.filter(({ to }) => to === email);
}

/** The code in the newest mail to an address. */
export function lastCode(server, email: string): string {
  return /\d{6}/.exec(mailsTo(server, email).at(-1)!.text)![0];
}

export function otherThan(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export async function createConfirmedAccount(server, profile = {}) {
  const account = await server.createAccount(profile);

  await account.post('/auth/confirm', {
    code: lastCode(server, account.email)
  });

  return account;
}

/** Asks `/auth/code` or `/auth/reset` for a code and reads it from the mail. */
export async function askForCode(server, path: string, email: string) {
  await server.anonymous.post(path, { email });

  return lastCode(server, email);
}
