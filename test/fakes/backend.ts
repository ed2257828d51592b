import { ApiError, Unreachable, type Api } from '@/services/api/api';
import { PROBLEMS } from '@ironcue/domain/problems';
import { resolveWrite } from '@ironcue/domain/sync/conflicts';

const NEW_USER = {
  id: 'user',
  email: 'sam@example.com',
  emailConfirmed: true,
  role: 'lifter',
  displayName: 'Sam',
  username: 'sam',
  units: 'kg',
  timeZone: 'UTC',
  trainerId: null,
  allowLive: false,
  shareHistory: false,
  shareBodyStats: false,
  shareByDefault: false,
  createdAt: '2026-01-01T00:00:00.000Z'
};

function emptyList() {
  return { items: [], nextCursor: null };
}

function refusal(status: number, code: keyof typeof PROBLEMS) {
  return new ApiError(status, { code, message: PROBLEMS[code] });
}

/**
 * One account, in memory, for screen tests. Its replies pass the same schemas
 * as the real server's; rules and refusals are tested on the real server.
 */
export function createFakeBackend({ network, profile = {}, changes = [] }) {
  const user = { ...NEW_USER, ...profile };
  const log = [...changes];
  let token = 'token';

  function write(change) {
    const { resource, id } = change;
    const stored = log.findLast(
      entry => entry.resource === resource && entry.id === id
    );
    const winner = resolveWrite(resource, stored, change);

    log.push({ resource, id, ...winner });

    return {
      id,
      status: winner === stored ? 'superseded' : 'applied',
      record: {
        id,
        updatedAt: winner.updatedAt,
        ...(winner.data ?? { deleted: true })
      }
    };
  }

  const routes = {
    'POST /auth/signup': ({ body }) => ({
      token,
      user: Object.assign(user, {
        email: body.email,
        displayName: null,
        username: null
      })
    }),
    'POST /auth/login': () => ({ token, user }),
    'GET /users/me': () => user,
    'PATCH /users/me': ({ body }) => Object.assign(user, body),
    'GET /friendships': emptyList,
    'GET /blocked-users': emptyList,
    'GET /feed-items': emptyList,
    'POST /sync/push': ({ body }) => ({
      results: body.changes.map(write),
      serverTime: new Date()
    }),
    'GET /sync/pull': ({ query }) => ({
      changes: log.slice(Number(query?.cursor ?? 0)),
      cursor: String(log.length),
      epoch: 'first',
      hasMore: false,
      serverTime: new Date()
    })
  };

  const api: Api = {
    async request(request) {
      const route = routes[`${request.method} ${request.path}`];

      if (!network.isOnline()) {
        throw new Unreachable();
      }

      if (request.token && request.token !== token) {
        throw refusal(401, 'unauthorized');
      }

      if (!route) {
        throw refusal(404, 'not_found');
      }

      const reply = JSON.stringify(route(request));

      return request.reply?.parse(JSON.parse(reply));
    }
  };

  return {
    api,
    user,
    /** A test may add the routes that its screens call. */
    routes,
    signedIn: () => ({ token, user }),
    endSignIns() {
      token += '+';
    },
    /** The latest data of each record of a kind. */
    stored(resource: string) {
      const latest = new Map(
        log
          .filter(entry => entry.resource === resource)
          .map(({ id, data }) => [id, data])
      );

      return [...latest.values()].filter(Boolean);
    }
  };
}
