import { createMonitorLink } from '@/features/heart-rate/monitor-link.service';
import { systemClock } from '@ironcue/domain/clock';
import { createFakeMonitor } from '@test/fakes/heart-rate-monitor';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settle = () => vi.advanceTimersByTimeAsync(0);

async function linked(pause = async _ => {}, monitor = createFakeMonitor()) {
  const link = createMonitorLink(monitor, systemClock, () => pause(monitor));

  monitor.set({ readings: 'silent' });
  link.point('chest');

  const release = link.hold();

  await settle();
  monitor.send([0, 120]);

  return { monitor, link, release, state: link.getState };
}

it('retries three times with no timer running, and again on Reconnect', async () => {
  const { monitor, link, state } = await linked();

  monitor.set({ on: false });
  await settle();
  expect(monitor.attempts()).toBe(1 + 3);
  expect(state()).toMatchObject({ phase: 'disconnected', reading: null });

  monitor.set({ on: true });
  link.reconnect();
  await settle();
  expect(state().phase).toBe('connected');
});

it('has three retries for each loss', async () => {
  let pauses = 0;
  const { monitor, state } = await linked(async strap =>
    strap.set({ on: ++pauses % 3 === 0 })
  );

  for (const bpm of [101, 102]) {
    monitor.set({ on: false });
    await settle();
    monitor.send([0, bpm]);
    expect(state()).toMatchObject({ phase: 'connected', reading: { bpm } });
  }
});

it('gives up on a link that drops as soon as it opens', async () => {
  const listen = vi.fn(async (_, { onConnected }) => onConnected());
  const { state } = await linked(undefined, { ...createFakeMonitor(), listen });

  expect(listen).toHaveBeenCalledTimes(4);
  expect(state().phase).toBe('disconnected');
});

it.for([
  ['off', { bluetooth: false }],
  ['denied', { permitted: false }]
])('says that Bluetooth is %s', async ([obstacle, change]) => {
  const { monitor, state } = await linked();

  monitor.set(change);
  await settle();
  expect(state()).toMatchObject({ phase: 'disconnected', obstacle });
});

it('shows no bad reading, and lets none keep an old one alive', async () => {
  const { monitor, state } = await linked();

  monitor.set({ readings: 'tooHigh' });
  await vi.advanceTimersByTimeAsync(9000);
  expect(state().reading.bpm).toBe(120);
  await vi.advanceTimersByTimeAsync(1000);
  expect(state().reading).toBeNull();

  monitor.send([6, 99]);
  monitor.send([4, 99]);
  expect(state()).toMatchObject({ reading: null, noContact: true });
});

it('keeps one link for all holders, and lets go after the last', async () => {
  const { monitor, link, release, state } = await linked();

  link.hold()();
  await settle();
  expect(monitor.isLinked()).toBe(true);

  release();
  await settle();
  expect([monitor.isLinked(), monitor.attempts(), state().phase]).toEqual([
    false,
    1,
    'idle'
  ]);
});
