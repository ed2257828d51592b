import { PulseBadge } from '@/features/heart-rate/components/pulse-badge';
import { ElapsedTime } from '@/features/workout/components/elapsed-time';
import { press } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { act, screen } from '@testing-library/react-native';

test('a monitor is paired once allowed, and connects when a workout starts', async () => {
  const { monitor, relaunch } = await openApp();

  monitor.set({ permitted: false, readings: 'silent' });
  await press('Settings');
  await press(/^Devices/);
  await press('Scan for monitors');
  expect(
    await screen.findByText(/isn’t allowed to use Bluetooth/)
  ).toBeVisible();

  await press('Open Settings');
  await press('Scan for monitors');
  await press(/^Connect to Armband 09C3.*Fair signal$/);
  expect(await screen.findByText('Connected')).toBeVisible();

  await relaunch();
  expect(monitor.isLinked()).toBe(false);
  await press('Start empty workout');
  await screen.findByRole('button', { name: 'Heart rate: Connected' });
  await act(async () => monitor.send([0, 140]));
  expect(
    screen.getByRole('button', { name: 'Heart rate: 140 bpm' })
  ).toBeVisible();

  await act(async () => monitor.set({ bluetooth: false }));
  expect(await screen.findByText('Monitor disconnected')).toBeVisible();
  expect(screen.getByText(/^Bluetooth is off/)).toBeVisible();
});

/** A render gives a component new hooks or new props. React shows the hooks only on its fiber. */
function renderMarks() {
  const components = screen.UNSAFE_root.findAll(
    ({ type }) => typeof type !== 'string'
  );

  return new Map(
    components.map(node => [
      node,
      [node.props, node._currentFiber().memoizedState]
    ])
  );
}

test('a reading renders only the badge again, with a watch paired', async () => {
  const { monitor, watch, clock } = await openApp();

  monitor.set({ readings: 'silent' });
  await act(async () => watch.setReach('near'));
  await press('Settings');
  await press(/^Devices/);
  await press('Scan for monitors');
  await press(/^Connect to Armband/);
  await press('Back');
  await press('Back');
  await press('Start empty workout');
  await screen.findByRole('button', { name: 'Heart rate: Connected' });
  // The screen's first reads land.
  await act(() => new Promise(resolve => setTimeout(resolve, 500)));

  const badge = screen.UNSAFE_getByType(PulseBadge);
  const inBadge = new Set(badge.findAll(() => true));
  const start = clock.now().getTime();

  // Long enough for the recorder to save and the watch to be told.
  for (let second = 0; second < 7; second++) {
    const before = renderMarks();

    clock.now = () => new Date(start + second * 1000);
    await act(async () => monitor.send([0, 140 + second]));

    const rendered = [...renderMarks()].flatMap(([node, marks]) =>
      marks.some((mark, nth) => mark !== before.get(node)?.[nth]) ? node : []
    );
    const time = new Set(
      screen
        .UNSAFE_getAllByType(ElapsedTime)
        .flatMap(each => each.findAll(() => true))
    );

    expect(rendered.includes(badge)).toBe(true);
    expect(
      rendered
        .filter(node => !inBadge.has(node) && !time.has(node))
        .map(({ type }) => type.displayName ?? type.name)
    ).toEqual([]);
  }

  expect(watch.sentBy.phone.at(-1)).toContain('"bpm":146');
});
