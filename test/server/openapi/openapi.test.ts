import { allRoutes } from '@server/routes';
import { startTestServer } from '@test/support/server';
import { beforeAll, expect, test } from 'vitest';

let server;
let paths;

beforeAll(async () => {
  server = await startTestServer();
  ({ paths } = (await server.anonymous.get('/openapi.json')).body);

  return server.close;
});

test('every route appears, with its path parameters and whether it needs a token', () => {
  expect(paths['/openapi.json'].get.security).toEqual([]);

  for (const { method, path, summary, signedIn } of allRoutes(server.context)) {
    const { parameters = [], ...operation } =
      paths[path.replace(/:(\w+)/g, '{$1}')][method];

    expect(operation).toMatchObject({
      summary,
      security: signedIn ? [{ token: [] }] : []
    });
    expect(
      parameters
        .filter(each => each.in === 'path')
        .map(({ name }) => `:${name}`)
    ).toEqual(path.match(/:\w+/g) ?? []);
  }
});

test('bodies, queries, replies and errors come from the schemas', () => {
  const { requestBody, responses } = paths['/auth/signup'].post;
  const schemaOf = ({ content }) => content['application/json'].schema;

  expect(schemaOf(requestBody)).toMatchObject({
    required: ['email', 'password'],
    properties: {
      email: { format: 'email' },
      password: { minLength: 8, maxLength: 200 }
    }
  });
  expect(schemaOf(responses[200]).required).toEqual(['token', 'user']);
  expect(schemaOf(responses.default).$ref).toBe('#/components/schemas/Error');
  expect(paths['/sync/pull'].get.parameters).toContainEqual(
    expect.objectContaining({ in: 'query', name: 'cursor', required: false })
  );
  expect(paths['/auth/code'].post.responses[202]).toEqual({
    description: 'Accepted'
  });
});
