import { editSession, refusalOf, remove } from '@test/server/coaching/support';
import { it, onDay, post } from '@test/server/social/support';
import { logWorkout } from '@test/support/coaching';
import { befriend, feedOf } from '@test/support/friends';
import { aSet, aWorkout, changeOf, changesOf } from '@test/support/records';
import { createLifter } from '@test/support/sync';
import { expect, vi } from 'vitest';

async function summariesOf(account) {
  return (await feedOf(account)).map(({ summary }) => summary);
}

it('posts only a shared workout that its owner finished', async ({ ana }) => {
  for (const session of [
    { shared: false },
    { origin: 'imported' },
    { origin: 'external' },
    { autoClosed: true },
    { state: 'discarded' }
  ]) {
    await logWorkout(ana, [{}], { shared: true, ...session });
  }

  const active = await logWorkout(ana, [{}], { shared: true, state: 'active' });

  expect(await feedOf(ana)).toEqual([]);
  await editSession(ana, active, { state: 'finished' });
  expect(await feedOf(ana)).toMatchObject([{ sessionId: active.session.id }]);
});

it('follows late, edited and deleted sets, and keeps the likes', async ({
  ana,
  ben
}) => {
  const workout = await post(
    ana,
    [{}, { kind: 'warmup' }, { completed: false }],
    onDay(2)
  );
  const [set] = workout.sets;

  await befriend(ana, ben);
  await ben.put(workout.like);
  expect(await summariesOf(ben)).toMatchObject([{ volumeKg: 500, sets: 2 }]);
  await ana.push(changeOf('sets', aSet({ sessionId: set.sessionId, reps: 3 })));
  expect(await summariesOf(ben)).toMatchObject([{ volumeKg: 800, sets: 3 }]);
  await ana.push(changeOf('sets', { ...set, weight: 110 }));
  expect(await summariesOf(ben)).toMatchObject([{ volumeKg: 850 }]);
  await remove(ana, 'sets', set.id);
  expect(await summariesOf(ben)).toMatchObject([{ volumeKg: 300, sets: 2 }]);
  await editSession(ana, workout, { endedAt: '2026-03-02T17:45:00.000Z' });
  expect(await feedOf(ben)).toMatchObject([
    { summary: { durationMin: 45 }, likes: [ben.user.id] }
  ]);
});

it('counts sets that arrive while a first item is being made', async ({
  ana
}) => {
  const workout = aWorkout(Array(12).fill({}), { shared: true });

  await Promise.all(changesOf(workout).map(change => ana.push(change)));

  expect(await summariesOf(ana)).toMatchObject([{ sets: 12 }]);
});

it('recounts later bests when an older, private workout changes, moves or goes', async ({
  ana
}) => {
  const bests = async () =>
    (await summariesOf(ana)).map(({ pbCount }) => pbCount).reverse();

  await logWorkout(ana, [{ weight: 80 }], { ...onDay(1), origin: 'imported' });

  for (const day of [2, 5]) {
    await logWorkout(ana, [{ weight: 300 }], {
      ...onDay(day),
      origin: 'external'
    });
  }

  const older = await logWorkout(ana, [{ weight: 90 }], onDay(3));

  await post(
    ana,
    [{ weight: 95 }, { weight: 100 }, { exerciseId: 'deadlift' }],
    onDay(4)
  );
  await post(ana, [{ weight: 110, reps: 6 }], onDay(7));
  expect(await bests()).toEqual([2, 3]);
  await ana.push(changeOf('sets', { ...older.sets[0], weight: 150 }));
  expect(await bests()).toEqual([0, 1]);
  await editSession(ana, older, { ...onDay(6), endedAt: null });
  expect(await bests()).toEqual([2, 1]);
  await remove(ana, 'sessions', older.session.id);
  expect(await bests()).toEqual([2, 3]);
});

it('drops the volume of an exercise that turns out to be assisted', async ({
  ana
}) => {
  await post(ana, [{}, { exerciseId: 'mine' }]);
  await ana.push(
    changeOf('exercises', {
      id: 'mine',
      name: 'Band dip',
      primaryMuscle: 'triceps',
      equipment: 'machine',
      tracking: 'assisted'
    })
  );

  expect(await summariesOf(ana)).toMatchObject([{ volumeKg: 500, sets: 2 }]);
});

it('pages through ties and uneven authors, each item once and newest first', async ({
  server,
  ana
}) => {
  for (const days of [[9, 8, 7, 6, 1], [8, 2], [8], [3, 8]]) {
    const friend = await createLifter(server);

    await befriend(ana, friend);

    for (const day of days) {
      await post(friend, [{}], onDay(day));
    }
  }

  const items = [];
  let cursor = '';

  do {
    const { body } = await ana.get(`/feed-items?limit=2&cursor=${cursor}`);

    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);

  expect(items.map(({ localDate }) => localDate.at(-1)).join('')).toBe(
    '9888876321'
  );
  expect(items).toEqual(await feedOf(ana));
  expect(refusalOf(await ana.get('/feed-items?cursor=x'))).toEqual([
    400,
    'bad_cursor'
  ]);
});

it('ticks a set of a workout to be shared in three queries', async ({
  server,
  ana
}) => {
  await post(ana);

  const { sets } = await logWorkout(ana, [{ completed: false }], {
    state: 'active',
    shared: true
  });
  const borrowed = vi.fn();

  server.context.db.$client.on('acquire', borrowed);
  await ana.push(changeOf('sets', { ...sets[0], completed: true }));

  expect(borrowed).toHaveBeenCalledTimes(3);
});
