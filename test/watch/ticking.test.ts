import { restAfterSet } from '@/features/rest/rest-after.service';
import { restingQuery } from '@/features/rest/rest.repository';
import { finished } from '@ironcue/domain/lifecycle/finish';
import {
  patchSet,
  tickSet,
  untickSet,
  withoutSets
} from '@ironcue/domain/logging/set-edits';
import { newBlock } from '@ironcue/domain/training/workout';
import { settle, START, startPair } from '@test/watch/support';
import { expect, it, vi } from 'vitest';

const at = (seconds: number) => new Date(START + seconds * 1000).toISOString();

async function tickedOutOfRange() {
  const pair = await startPair();

  await pair.setReach('away');
  await pair.tapAfter(30);
  pair.pass(30);

  return pair;
}

it('logs what the watch showed at the time of the tap, and rests from then', async () => {
  const pair = await tickedOutOfRange();

  await pair.edit(workout => patchSet(workout, 'legs.0', { weight: 140 }));
  await pair.setReach('near');

  expect(await pair.sets()).toContainEqual(
    expect.objectContaining({ id: 'legs.0', weight: 100, completedAt: at(30) })
  );
  expect((await restingQuery.read(pair.store))?.rest.endMs).toBe(
    START + 120_000
  );
  expect(pair.face()).toMatchObject({ unsent: 0, rest: { seconds: 60 } });
});

it('takes a double tap as one', async () => {
  const pair = await startPair();

  await pair.tapAfter(30);
  await pair.tapAfter(0.3);

  expect(await pair.ticked()).toEqual(['legs.0']);
});

it('ignores a tap on a set that the phone has just replaced', async () => {
  const pair = await startPair();
  const { subject } = pair.face();

  await pair.edit(workout => tickSet(workout, 'legs.0', at(0)));

  expect(await pair.watch.tick(subject)).toBe(false);
});

it('delivers a whole workout ticked out of range, through restarts of both apps', async () => {
  const pair = await startPair(Array(45).fill({}));

  await pair.setReach('away');

  for (let count = 0; count < 45; count++) {
    await pair.tapAfter(60);
    await pair.restartWatch();
  }

  await pair.restartPhone();
  expect(pair.face()).toMatchObject({ subject: 'allDone', unsent: 45 });
  await pair.setReach('near');

  expect((await pair.sets()).map(set => set.completedAt).sort()).toEqual(
    Array.from({ length: 45 }, (_, index) => at(60 * (index + 1)))
  );
  expect(pair.face().unsent).toBe(0);
});

it('adds a set that arrives after Finish to the history', async () => {
  const pair = await tickedOutOfRange();

  await pair.edit(workout => finished(workout, pair.clock.now()));
  await pair.setReach('near');

  expect(await pair.ticked()).toEqual(['legs.0']);
  expect(await pair.store.history.performances('squat')).toHaveLength(1);
});

it('brings back a row that was removed before its tick arrived', async () => {
  const pair = await tickedOutOfRange();

  await pair.edit(({ session }) => ({
    session: { ...session, blocks: [] },
    sets: []
  }));
  await pair.setReach('near');

  expect(await pair.sets()).toMatchObject([
    { exerciseId: 'squat', weight: 100, reps: 5, completedAt: at(30) }
  ]);
});

it.each([
  ['unticked', workout => untickSet(workout, 'legs.0')],
  ['deleted', workout => withoutSets(workout, [{ id: 'legs.0' }])]
])(
  'leaves a set that was ticked and then %s on the phone',
  async (_, takeBack) => {
    const pair = await tickedOutOfRange();

    await pair.edit(workout => tickSet(workout, 'legs.0', at(60)));
    await pair.edit(takeBack);
    await pair.restartPhone();
    await pair.setReach('near');

    expect(await pair.ticked()).toEqual([]);
    expect(pair.face().unsent).toBe(0);
  }
);

it('ticks an unticked set again on a new tap, even with a slow watch clock', async () => {
  const pair = await startPair();

  pair.times.watchAheadMs = -20_000;
  await pair.tapAfter(30);
  await pair.edit(workout => untickSet(workout, 'legs.0'));
  await pair.tapAfter(2);

  expect(await pair.ticked()).toEqual(['legs.0']);
});

it('leaves the rest after a later set running', async () => {
  const pair = await tickedOutOfRange();

  await pair.edit(workout => tickSet(workout, 'legs.1', at(60)));
  await restAfterSet(
    pair.store,
    'legs.1',
    newBlock('block', 'squat'),
    pair.clock.now()
  );
  await pair.setReach('near');

  expect(await pair.ticked()).toEqual(['legs.0', 'legs.1']);
  expect((await restingQuery.read(pair.store))?.rest.setId).toBe('legs.1');
});

it('keeps a tick for its own account while another is signed in', async () => {
  const pair = await tickedOutOfRange();

  await pair.signOut();
  await pair.restartPhone('noah');
  await pair.setReach('near');
  expect(pair.face()).toMatchObject({ subject: 'idle', unsent: 0 });
  await pair.restartPhone('maya');

  expect(await pair.ticked()).toEqual(['legs.0']);
});

it.each([
  ['logs it once the workout has synced', true],
  ['lets it go if the first sync brings no such workout', false]
])('keeps a tick through a reinstall, and %s', async (_, onServer) => {
  const pair = await tickedOutOfRange();
  const workout = await pair.store.workouts.get('legs');

  await pair.signOut();
  await pair.store.close();
  await pair.storage.eraseAccount('maya');
  pair.sync.setState({ lastSyncedAt: null });
  await pair.restartPhone();
  await pair.setReach('near');
  expect(pair.face().unsent).toBe(1);

  if (onServer) {
    await pair.store.workouts.create(workout);
  }

  pair.sync.setState({ lastSyncedAt: at(60) });
  await settle();
  expect(pair.face()).toMatchObject({ unsent: 0, setsDone: onServer ? 1 : 0 });
});

it('does not revive a deleted workout', async () => {
  const pair = await tickedOutOfRange();

  await pair.store.workouts.remove('legs');
  await pair.setReach('near');

  expect(await pair.store.workouts.get('legs')).toBeNull();
  expect(pair.face().unsent).toBe(0);
});

it('acknowledges nothing that the phone could not keep, and tries again', async () => {
  const pair = await startPair();

  pair.storage.failAt();
  await pair.tapAfter(30);
  expect(pair.unsaved).toHaveLength(1);
  expect(pair.face().unsent).toBe(1);

  pair.storage.mend();
  await pair.edit(workout => patchSet(workout, 'legs.2', { reps: 6 }));
  expect(await pair.ticked()).toEqual(['legs.0']);
  expect(pair.face().unsent).toBe(0);
});

it('stays on a set that the watch could not keep', async () => {
  const pair = await startPair();

  vi.spyOn(pair.link.wrist, 'send').mockRejectedValueOnce(new Error('Full.'));

  expect(await pair.tapAfter(30)).toBe(false);
  expect(pair.watch.state.getState().unsaved).toBe(true);
  expect(await pair.tapAfter(0.5)).toBe(true);
  expect(await pair.ticked()).toEqual(['legs.0']);
});

it('passes over what it cannot read', async () => {
  const pair = await tickedOutOfRange();
  const commands = JSON.parse(pair.link.sentBy.watch[0]);

  pair.link.deliverTo('watch', '{"revision":');
  pair.link.deliverTo('phone', 'hello');
  pair.link.deliverTo('phone', JSON.stringify([{ skip: true }, ...commands]));
  await settle();

  expect(await pair.ticked()).toEqual(['legs.0']);
  expect(pair.face().subject).toMatchObject({ id: 'legs.1' });
});
