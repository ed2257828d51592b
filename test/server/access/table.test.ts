import { serveRequests } from '@server/features/realtime/requests.service';
import { leakedTo } from '@test/server/access/marks';
import { routeOf, ROUTES, send } from '@test/server/access/requests';
import { EVERYONE, SIGNED_IN, TABLE } from '@test/server/access/table';
import { it } from '@test/server/access/world';
import { expect, vi } from 'vitest';

vi.mock('@server/features/realtime/requests.service', { spy: true });

const NOT_YOURS = [
  'not_found',
  'forbidden',
  'not_your_client',
  'trainers_assignment'
];
const USABLE = TABLE.filter(({ allowed }) => allowed.length > 0);

it('has a row for every route', () => {
  const covered = new Set(USABLE.map(routeOf));

  expect(
    ROUTES.filter(route => !covered.has(route)).map(
      ({ method, path }) => `${method} ${path}`
    )
  ).toEqual([]);
});

it('has a row for every socket request', async ({ world }) => {
  await send(world, 'owner', { request: 'SOCKET leave' });

  const [, handlers] = vi.mocked(serveRequests).mock.lastCall;

  expect(new Set(Object.keys(handlers))).toEqual(
    new Set(USABLE.flatMap(({ request }) => request.split('SOCKET ').slice(1)))
  );
});

it.for(
  TABLE.map(row => [row.request, row.allowed.join(', ') || 'no one', row])
)('%s is for %s', async ([, , row], { world }) => {
  const { allowed, writesToOwner, refusals = NOT_YOURS } = row;

  await Promise.all(
    EVERYONE.filter(actor => !allowed.includes(actor)).map(async actor => {
      const { outcome, reply } = await send(world, actor, row);

      expect(outcome, actor).toBeOneOf(
        SIGNED_IN.includes(actor) ? refusals : ['unauthorized']
      );
      expect(leakedTo(actor, reply), actor).toEqual([]);
    })
  );
  // A refusal writes nothing, except that a wrong code counts against the caller's own.
  expect(
    (await world.changedRows()).filter(
      each => each.table !== 'mailed_codes' || world.isOwners(each)
    )
  ).toEqual([]);

  for (const actor of allowed) {
    const { outcome, reply } = await send(world, actor, row);
    const changed = await world.changedRows();

    expect(outcome, actor).toBe('ok');
    expect(leakedTo(actor, reply), actor).toEqual([]);

    if (writesToOwner.includes(actor)) {
      expect(changed.filter(world.isOwners), actor).not.toEqual([]);
    } else if (actor !== 'owner') {
      expect(changed.filter(world.isOwners), actor).toEqual([]);
    }

    if (changed.length > 0) {
      await world.reset();
    }
  }
});
