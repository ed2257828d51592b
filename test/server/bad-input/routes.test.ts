import { errorReplySchema } from '@ironcue/domain/api';
import { filled, routeOf, ROUTES } from '@test/server/access/requests';
import { TABLE } from '@test/server/access/table';
import { it } from '@test/server/access/world';
import { jsonOf, junk, junkText, mutated, runs } from '@test/support/junk';
import { sendRaw } from '@test/server/bad-input/raw-http';
import fc from 'fast-check';
import { expect } from 'vitest';

const HEADERS = {
  authorization: ['Bearer', 'Bearer a b', 'Basic YTpi'],
  'content-type': [
    'text/plain',
    'application/json; charset=utf-16',
    'application/json; charset=klingon',
    'application/json;;="'
  ],
  'content-encoding': ['gzip', 'br', 'deflate', 'gzip, gzip'],
  'accept-encoding': ['identity;q=0', ';q=,'],
  'x-forwarded-for': ['::ffff:127.0.0.2', '::1%0', ','],
  origin: ['null'],
  range: ['bytes=9-1']
};

const junkHeader = fc.oneof(
  ...Object.entries(HEADERS).map(([name, values]) =>
    fc.record({
      [name]: fc.oneof(fc.constantFrom(...values, 'ÿ'), fc.string())
    })
  )
);

const junkInUrl = fc.oneof(
  {
    arbitrary: junkText.map(text => encodeURIComponent(text.toWellFormed())),
    weight: 4
  },
  fc.constantFrom(
    '%',
    '%ED%A0%80',
    '%00',
    '..',
    'a&limit=1&limit=2',
    'a&userId[]=b'
  )
);

function cursorsLike(cursor?: string) {
  const position = cursor
    ? mutated(JSON.parse(Buffer.from(cursor, 'base64url')))
    : junk;

  return position.map(each =>
    Buffer.from(jsonOf(each) ?? '')
      .toString('base64url')
      .slice(0, 999)
  );
}

/** A good request, spoiled in one of the ways that its route is open to. */
function spoiled(route, { request, body }, cursor?: string) {
  const [method, target] = request.split(' ');
  const [path, query] = target.split('?');
  const payload = jsonOf(body);

  function withQuery(name: string, value: string) {
    const rest = new URLSearchParams(query);

    rest.delete(name);

    return { path: `${path}?${rest}&${name}=${value}` };
  }

  const inPath = route.path.split('/').flatMap((part, at) =>
    part.startsWith(':')
      ? junkInUrl.filter(Boolean).map(text => ({
          path: `${path.split('/').with(at, text).join('/')}?${query ?? ''}`
        }))
      : []
  );
  const inQuery = Object.keys(route.query?.shape ?? {}).map(name =>
    (name === 'cursor'
      ? fc.oneof(cursorsLike(cursor), junkInUrl)
      : junkInUrl
    ).map(text => withQuery(name, text))
  );

  return fc
    .oneof(
      ...inPath,
      ...inQuery,
      {
        arbitrary: fc.record({ payload: mutated(body).map(jsonOf) }),
        weight: body ? 8 : 0
      },
      fc.record({ headers: junkHeader }),
      fc.record({
        payload: fc.oneof(
          fc.uint8Array(),
          fc.nat(99).map(end => payload?.slice(0, end))
        )
      })
    )
    .map(edit => ({ method, path: target, payload, ...edit }));
}

it.for(ROUTES.map(route => [route.method, route.path, route]))(
  '%s %s gives its reply or a refusal, whatever it is sent',
  async ([, , route], { world }) => {
    const choices = [];

    for (const row of TABLE.filter(
      each => routeOf(each) === route && each.allowed.length > 0
    )) {
      const actor =
        row.allowed.find(each => each === 'owner') ?? row.allowed[0];
      const good = filled(world, actor, row);
      const { token, get } = world.actors[actor];
      const page =
        route.query?.shape.cursor &&
        (await get(`${/ ([^?]+)/.exec(good.request)[1]}?limit=1`)).body;

      choices.push(
        fc.tuple(
          fc.constant(token),
          spoiled(route, good, page?.cursor ?? page?.nextCursor)
        )
      );
    }

    await fc.assert(
      fc.asyncProperty(fc.oneof(...choices), async ([token, request]) => {
        const { status, body } = await sendRaw(
          world.server.url,
          token,
          request
        );

        expect(world.loggedErrors()).toEqual([]);
        expect(status).toBeLessThan(500);
        (status < 400 ? route.reply : errorReplySchema)?.parse(body);

        // So that no later request stops at an ended token or a used-up limit.
        if (status === 429 || (status < 400 && route.method !== 'get')) {
          await world.reset();
        }
      }),
      runs(route.body ? 12 : 6, ROUTES.indexOf(route))
    );
  }
);
