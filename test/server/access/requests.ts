import { withOpenApi } from '@server/features/openapi/openapi.routes';
import { allRoutes } from '@server/routes';
import { ROOM } from '@test/server/access/table';
import { openSocket } from '@test/support/live';

/** Only their handlers need a context. */
export const ROUTES = withOpenApi(allRoutes({}));

/** The route that Express would give a row to. */
export function routeOf({ request }) {
  return ROUTES.find(({ method, path }) =>
    new RegExp(
      `^${method} ${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`,
      'i'
    ).test(request)
  );
}

/** A copy with each `{name}` filled in. */
export function filled({ values, actors }, actor: string, template: object) {
  const all = {
    ...values,
    self: actors[actor].user?.id ?? values.owner,
    now: new Date().toISOString()
  };

  return JSON.parse(
    JSON.stringify(template).replace(
      /{(\w+)}/g,
      (text, name) => all[name] ?? text
    )
  );
}

async function overSocket(world, actor: string, name: string, body: object) {
  const device = await openSocket(world.server.url, world.actors[actor]).catch(
    refusal => refusal.data
  );

  if (device.error) {
    return device;
  }

  const reply = await device.ask(name, body);

  // Closing would leave the room too, but at a moment that no one can await.
  await device.ask('leave', filled(world, actor, ROOM));
  device.socket.close();

  return reply;
}

/** Sends a row as one of the world's actors. The outcome is `ok` or the refusal's code. */
export async function send(world, actor: string, row) {
  const { request, body } = filled(world, actor, row);
  const [method, target] = request.split(' ');
  const reply =
    method === 'SOCKET'
      ? await overSocket(world, actor, target, body)
      : (await world.actors[actor].request(method, target, body)).body;

  return { outcome: reply?.error?.code ?? 'ok', reply };
}
