import { chance } from '@dev/server/demo/chance';
import {
  openDemoAccount,
  pushRecords,
  send,
  type DemoAccount,
  type DemoRecord,
  type DemoTarget
} from '@dev/server/demo/demo-account';
import { UPPER_LOWER } from '@dev/server/demo/upper-lower';
import { DEMO_USERS } from '@dev/server/demo/users';
import { workoutRecords } from '@dev/server/demo/workouts';
import { localDateOf, shiftDate } from '@ironcue/domain/dates';
import type { Session } from '@ironcue/domain/records/session';
import type { FeedItem } from '@ironcue/domain/social/feed';
import { relationOf, type Friendship } from '@ironcue/domain/social/friendship';

const WORKOUTS_EACH = 9;
const FRIENDS = [
  {
    displayName: 'Noor Haddad',
    username: 'noor.haddad',
    email: DEMO_USERS.friend.email
  },
  { displayName: 'Ben Carter', username: 'ben.carter' },
  { displayName: 'Ines Duarte', username: 'ines.duarte' }
];
const ASKER = { displayName: 'Kofi Mensah', username: 'kofi.mensah' };

async function join(
  target: DemoTarget,
  { email, ...profile }: (typeof FRIENDS)[number]
): Promise<DemoAccount> {
  const login = {
    ...DEMO_USERS.friend,
    email: email ?? `${profile.username}@ironcue.test`
  };
  const account = await openDemoAccount(target, login, profile);

  return { ...account, user: { ...account.user, ...profile } };
}

async function list<Item>(account: DemoAccount, path: string): Promise<Item[]> {
  return (await send<{ items: Item[] }>(account, 'GET', path)).items;
}

async function ask(from: DemoAccount, { user }: DemoAccount): Promise<void> {
  const known = (await list<Friendship>(from, '/friendships')).find(
    friendship => friendship.user.id === user.id
  );

  if (!known || relationOf(known, from.user.id) === 'received') {
    await send(from, 'POST', '/friendships', { username: user.username });
  }
}

/** Every third day, and each friend on a different one. */
function sharedWorkouts(place: number): DemoRecord[] {
  return Array.from({ length: WORKOUTS_EACH }, (_, back) =>
    workoutRecords(UPPER_LOWER[(back + place) % UPPER_LOWER.length]!, {
      id: `demo-f${place}-${back}`,
      date: shiftDate(localDateOf(new Date()), -1 - place - 3 * back),
      progress: 8 * place + WORKOUTS_EACH - back,
      phase: 'building'
    })
  )
    .flat()
    .map(record =>
      record.resource === 'sessions'
        ? { ...record, data: { ...record.data, shared: true } }
        : record
    );
}

export async function addFriends(target: DemoTarget): Promise<void> {
  const lifter = await openDemoAccount(target, DEMO_USERS.lifter, {});
  const latest = await list<Session>(lifter, '/sessions?limit=2');
  const circle = [lifter];

  await pushRecords(
    lifter,
    latest.map(({ id, ...data }) => ({
      resource: 'sessions',
      id,
      data: { ...data, shared: true }
    }))
  );

  for (const [place, profile] of FRIENDS.entries()) {
    const friend = await join(target, profile);

    await pushRecords(friend, sharedWorkouts(place));

    for (const other of circle) {
      await ask(friend, other);
      await ask(other, friend);
    }

    circle.push(friend);
  }

  for (const [place, reader] of circle.entries()) {
    for (const { id, userId, sessionId } of await list<FeedItem>(
      reader,
      '/feed-items'
    )) {
      if (userId !== reader.user.id && chance(sessionId, place) < 0.75) {
        await send(reader, 'PUT', `/feed-items/${id}/like`);
      }
    }
  }

  await ask(await join(target, ASKER), lifter);
}
