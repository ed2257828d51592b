import { LIMITS } from '@ironcue/domain/limits';
import { randomBytes } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export function apiClient(url: string, token?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers = {}
  ) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers
      },
      body: body === undefined ? undefined : JSON.stringify(body)
    });
    const text = await response.text();

    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined
    };
  }

  return {
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string, body?: unknown) => request('DELETE', path, body)
  };
}

/** A new account that has been through first run. */
export async function createAccount(url: string, profile = {}) {
  const username = `lifter${randomBytes(5).toString('hex')}`;
  const credentials = { email: `${username}@example.com`, password: PASSWORD };
  // Behind a trusted proxy, a long run then stays under the sign-up limit.
  const from = { 'x-forwarded-for': `127.${randomBytes(3).join('.')}` };
  const { token } = (
    await apiClient(url).request('POST', '/auth/signup', credentials, from)
  ).body;
  const api = apiClient(url, token);
  const { status, body: user } = await api.patch('/users/me', {
    displayName: 'Sam',
    username,
    ...profile
  });

  if (status !== 200) {
    throw new Error(`Could not create an account: ${JSON.stringify(user)}`);
  }

  return { ...api, ...credentials, token, user };
}

/** Pushes any number of changes, and fails if one is rejected. */
export async function pushAll(
  account: ReturnType<typeof apiClient>,
  changes: object[]
) {
  for (let start = 0; start < changes.length; start += LIMITS.pushChanges) {
    const { body } = await account.post('/sync/push', {
      changes: changes.slice(start, start + LIMITS.pushChanges)
    });
    const error =
      body.error ?? body.results.find(result => result.error)?.error;

    if (error) {
      throw new Error(`Push refused: ${JSON.stringify(error)}`);
    }
  }
}
