import { createMonitorLink } from '@/features/heart-rate/monitor-link.service';
import { createPlatformMonitor } from '@/services/monitor/platform-monitor';
import { systemClock } from '@ironcue/domain/clock';
import {
  dropLink,
  notify,
  radio,
  resetRadio
} from '@test/mobile/services/ble-double';
import { setImmediate as settle } from 'node:timers/promises';
import { PermissionsAndroid, Platform } from 'react-native';
import { beforeEach, expect, it, vi } from 'vitest';

vi.mock('expo-linking', () => ({ openSettings: vi.fn() }));
vi.mock('react-native', () => ({ Platform: {}, PermissionsAndroid: {} }));
vi.mock(
  'react-native-ble-plx',
  async () => (await import('@test/mobile/services/ble-double')).blePlx
);

function onPhone(OS, Version, answer = 'granted') {
  Object.assign(Platform, { OS, Version });
  PermissionsAndroid.requestMultiple = vi.fn(async names =>
    Object.fromEntries(names.map(name => [name, answer]))
  );
}

function scan() {
  const found = [];
  const stop = new AbortController();
  const over = createPlatformMonitor().scan(
    monitor => found.push(monitor),
    stop.signal
  );

  return { found, stop, over };
}

async function linked() {
  const link = createMonitorLink(
    createPlatformMonitor(),
    systemClock,
    async () => {}
  );

  link.point('AA:01');

  const release = link.hold();

  await settle();

  return { link, release, state: link.getState };
}

beforeEach(() => {
  resetRadio();
  onPhone('android', 34);
});

it('raises no iOS prompt until a scan, which waits for the answer', async () => {
  onPhone('ios', '18.0');
  resetRadio({
    state: 'Unknown',
    alreadyLinked: [{ id: 'held', name: 'Held', localName: null, rssi: null }]
  });
  createPlatformMonitor();
  expect(radio.managers).toBe(0);

  const { found, stop, over } = scan();

  await settle();
  expect(found).toEqual([]);
  radio.events.emit('state', 'PoweredOn');
  await settle();
  radio.events.emit('scan', null, {
    id: 'new',
    name: null,
    localName: 'Strap',
    rssi: -60
  });
  stop.abort();
  await over;

  expect(found).toEqual([
    { id: 'held', name: 'Held', rssi: null },
    { id: 'new', name: 'Strap', rssi: -60 }
  ]);
  expect(radio.scannedFor).toEqual(['0000180d-0000-1000-8000-00805f9b34fb']);
  expect(radio.events.eventNames()).toEqual([]);
});

it.for([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']]
])('asks Android %i for %o, and reports a denial', async ([version, names]) => {
  onPhone('android', version, 'never_ask_again');
  await expect(scan().over).rejects.toMatchObject({ obstacle: 'denied' });
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(
    names.map(name => `android.permission.${name}`)
  );
});

it.for([
  [{ state: 'Unauthorized' }, 'denied'],
  [{ state: 'PoweredOff' }, 'off'],
  [{ state: 'Unsupported' }, 'unsupported'],
  [{ scanError: 601 }, 'locationOff']
])('reports %o as %s', async ([conditions, obstacle]) => {
  resetRadio(conditions);
  await expect(scan().over).rejects.toMatchObject({ obstacle });
  expect(radio.events.eventNames()).toEqual([]);
});

it('discovers again after a drop, and counts three retries among the extra events', async () => {
  const { state } = await linked();

  dropLink();
  await settle();
  notify([0x16, 0x8f, 0xa4, 0x01]);
  expect(state()).toMatchObject({ phase: 'connected', reading: { bpm: 143 } });

  radio.inRange = false;
  dropLink();
  await settle();
  expect(radio.connects).toBe(2 + 3);
  expect(state().phase).toBe('disconnected');
  expect(radio.events.eventNames()).toEqual([]);
});

it('takes its own cancel for no loss', async () => {
  const { link, release, state } = await linked();

  link.reconnect();
  await settle();
  expect([radio.connects, radio.connected, state().phase]).toEqual([
    2,
    true,
    'connected'
  ]);

  release();
  await settle();
  expect([radio.connects, radio.connected, state().phase]).toEqual([
    2,
    false,
    'idle'
  ]);
  expect(radio.events.eventNames()).toEqual([]);
});

it('notices Bluetooth going off under a link', async () => {
  const { state } = await linked();

  radio.state = 'PoweredOff';
  radio.events.emit('state', radio.state);
  await settle();
  expect(state()).toMatchObject({ phase: 'disconnected', obstacle: 'off' });
});
