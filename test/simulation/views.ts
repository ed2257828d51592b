import type { Device } from '@test/simulation/device';
import { nameOf, type Version } from '@test/simulation/ledger';
import { describeBest, recountBests } from '@test/simulation/recount';

// One account as a device shows it, and as it should given the server's records.

export const SERVER_WRITTEN = ['assignments', 'comments', 'notifications'];

function byName(versions: Version[], describe: (version: Version) => unknown) {
  return Object.fromEntries(
    versions.filter(({ data }) => data).map(one => [nameOf(one), describe(one)])
  );
}

const stamped = ({ updatedAt, data }: Version) => ({ updatedAt, ...data });

export function liveIn(records: Map<string, Version>, resource: string) {
  return [...records.values()]
    .filter(record => record.resource === resource && record.data)
    .map(({ id, data }) => ({ id, ...data }));
}

export function expectedView(records: Map<string, Version>) {
  const all = [...records.values()];
  const received = all.filter(one => SERVER_WRITTEN.includes(one.resource));
  const sessions = liveIn(records, 'sessions');
  const sets = liveIn(records, 'sets');
  const setsOf = ({ id }) => sets.filter(set => set.sessionId === id);

  return {
    records: byName(
      all.filter(one => !received.includes(one)),
      stamped
    ),
    received: byName(received, ({ id, data }) => ({ id, ...data })),
    sets: sessions
      .flatMap(setsOf)
      .map(({ id }) => id)
      .sort(),
    active: sessions.find(({ state }) => state === 'active')?.id,
    history: sessions
      .filter(({ state }) => state === 'finished')
      .filter(one => !one.autoClosed || setsOf(one).some(set => set.completed))
      .map(({ id }) => id)
      .sort(),
    bests: recountBests(records)
  };
}

export async function viewOf({ app: { store }, disk, account }: Device) {
  const { workouts, history } = store;
  const ids = await workouts.ids();
  const months = await Promise.all((await history.months()).map(history.month));
  const received = {
    assignments: await store.assignments.between('2000-01-01'),
    comments: (await Promise.all(ids.map(store.comments.of))).flat(),
    notifications: await store.notifications.latest(Infinity)
  };

  return {
    records: byName(
      [...disk.records(account.id).values()].filter(({ unsent }) => !unsent),
      stamped
    ),
    received: Object.fromEntries(
      Object.entries(received).flatMap(([resource, items]) =>
        items.map(item => [`${resource}/${item.id}`, item])
      )
    ),
    sets: (await Promise.all(ids.map(workouts.get)))
      .flatMap(workout => workout?.sets ?? [])
      .map(({ id }) => id)
      .sort(),
    active: (await workouts.active())?.session.id,
    history: months
      .flat()
      .map(({ sessionId }) => sessionId)
      .sort(),
    bests: [...(await history.standings()).values()]
      .flatMap(({ bests }) => Object.values(bests).map(describeBest))
      .sort()
  };
}
