import { LIMITS } from '@ironcue/domain/limits';
import { RESOURCES } from '@ironcue/domain/sync/resources';
import { runNightly } from '@server/jobs';
import { routeOf, send } from '@test/server/access/requests';
import { READS } from '@test/server/access/table';
import { it } from '@test/server/access/world';
import {
  AWKWARD,
  jsonOf,
  mutated,
  pathsIn,
  runs,
  withPart
} from '@test/support/junk';
import { sendRaw } from '@test/server/bad-input/raw-http';
import { FULL } from '@test/support/full-records';
import { aSet, changeOf } from '@test/support/records';
import fc from 'fast-check';
import { expect } from 'vitest';

const BATCH = LIMITS.pushChanges - 1;

/** Each awkward value in each place, then generated pairs. What is accepted lands where the trainer and the friend read. */
function spoiledChanges(resource: string) {
  const good = changeOf(resource, {
    ...FULL[resource],
    id: 'new',
    sessionId: 'recent',
    shared: true
  });

  return [
    ...pathsIn(good).flatMap(path =>
      AWKWARD.map(part => withPart(good, path, part))
    ),
    ...fc.sample(mutated(good), runs(50))
  ].map((change, at) =>
    change?.id === 'new' ? { ...change, id: `new-${at}` } : change
  );
}

it('no change holds up the set behind it, or breaks a later read', async ({
  world
}) => {
  const { server, actors } = world;
  const bad = RESOURCES.flatMap(spoiledChanges);

  while (bad.length > 0) {
    const changes = [
      ...bad.splice(0, BATCH),
      changeOf('sets', aSet({ sessionId: 'live' }))
    ];
    const { body } = await sendRaw(server.url, actors.owner.token, {
      method: 'POST',
      path: '/sync/push',
      payload: jsonOf({ changes })
    });

    expect(world.loggedErrors()).toEqual([]);
    expect(body.results).toHaveLength(changes.length);
    expect(body.results.at(-1).status).toBe('applied');
  }

  await runNightly(server.context);

  for (const actor of ['owner', 'trainer', 'friend']) {
    for (const row of READS.filter(({ allowed }) => allowed.includes(actor))) {
      const { outcome, reply } = await send(world, actor, row);

      expect(world.loggedErrors(), row.request).toEqual([]);
      expect(outcome, row.request).toBe('ok');
      expect(
        routeOf(row)?.reply.safeParse(reply).error,
        row.request
      ).toBeUndefined();
    }
  }
});
