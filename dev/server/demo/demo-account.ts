import type { DemoUser } from '@dev/server/demo/users';
import type { MailCatcher } from '@dev/server/mail-catcher';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import type { Profile } from '@ironcue/domain/accounts/user';
import { LIMITS } from '@ironcue/domain/limits';
import type { PushReply } from '@ironcue/domain/sync/protocol';
import type {
  Resource,
  RESOURCE_SCHEMAS
} from '@ironcue/domain/sync/resources';
import type { Context } from '@server/context';
import type { z } from 'zod';

export interface DemoTarget {
  url: string;
  context: Context;
  mail: MailCatcher;
}

interface Connection {
  url: string;
  token?: string;
}

export type DemoAccount = Connection & SignedIn;

export type DemoRecord = {
  [Name in Resource]: {
    resource: Name;
    id: string;
    data: z.input<(typeof RESOURCE_SCHEMAS)[Name]>;
  };
}[Resource];

export async function send<Reply>(
  { url, token = '' }: Connection,
  method: string,
  path: string,
  body?: object
): Promise<Reply> {
  const response = await fetch(url + path, {
    method,
    body: JSON.stringify(body),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json'
    }
  });
  const reply = await response.text();

  if (!response.ok) {
    throw new Error(`Demo data: ${method} ${path} gave ${reply}`);
  }

  return JSON.parse(reply || 'null');
}

/** Signs up, or signs in where an interrupted run has signed up already. */
async function enter(url: string, user: DemoUser): Promise<SignedIn> {
  try {
    return await send({ url }, 'POST', '/auth/signup', user);
  } catch {
    const signedIn = await send<SignedIn>({ url }, 'POST', '/auth/login', user);

    await send({ url, ...signedIn }, 'POST', '/auth/confirm/resend');

    return signedIn;
  }
}

/** A confirmed account that has been through first run. */
export async function openDemoAccount(
  { url, mail }: DemoTarget,
  demoUser: DemoUser,
  profile: Partial<Profile>
): Promise<DemoAccount> {
  const { token, user } = await enter(url, demoUser);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const account = { url, token, user };

  if (!user.emailConfirmed) {
    const { text } = await mail.take(user.email);

    await send(account, 'POST', '/auth/confirm', {
      code: /\d{6}/.exec(text)?.[0]
    });
  }

  await send(account, 'PATCH', '/users/me', { timeZone, ...profile });

  return account;
}

export async function pushRecords(
  account: Connection,
  records: DemoRecord[]
): Promise<void> {
  const updatedAt = new Date().toISOString();
  const unsent = records.map(record => ({ ...record, updatedAt }));

  while (unsent.length > 0) {
    const { results } = await send<PushReply>(account, 'POST', '/sync/push', {
      changes: unsent.splice(0, LIMITS.pushChanges)
    });
    const rejected = results.find(({ status }) => status === 'rejected');

    if (rejected) {
      throw new Error(`Demo data: ${JSON.stringify(rejected)}`);
    }
  }
}
