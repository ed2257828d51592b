import { logWorkout } from '@test/support/coaching';
import { feedOf } from '@test/support/friends';
import { it as base, createLifter } from '@test/support/sync';

/** `it`, with two people who have not met. */
export const it = base.extend({
  ana: async ({ server }, provide) =>
    provide(await createLifter(server, { displayName: 'Ana' })),
  ben: async ({ server }, provide) =>
    provide(await createLifter(server, { displayName: 'Ben' }))
});

/** A shared workout, with the path that likes it. */
export async function post(account, sets = [{}], session = {}) {
  const workout = await logWorkout(account, sets, { shared: true, ...session });
  const item = (await feedOf(account)).find(
    ({ sessionId }) => sessionId === workout.session.id
  );

  return { ...workout, like: `/feed-items/${item.id}/like` };
}

export function block(account, other) {
  return account.post('/blocked-users', { username: other.user.username });
}

export function onDay(day: number) {
  return { startedAt: new Date(Date.UTC(2026, 2, day, 17)).toISOString() };
}
