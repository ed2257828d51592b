import {
  BluetoothBlocked,
  type HeartRateMonitor,
  type LinkListener
} from '@/services/monitor/heart-rate-monitor';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeConditions {
  on: boolean;
  bluetooth: boolean;
  permitted: boolean;
  /** What the strap sends each second. With `silent`, only what `send` is given. */
  readings: 'good' | 'noContact' | 'tooHigh' | 'truncated' | 'silent';
}

export interface FakeMonitor extends HeartRateMonitor {
  conditions: StoreApi<FakeConditions>;
  set(change: Partial<FakeConditions>): void;
  send(bytes: number[]): void;
  attempts(): number;
  isLinked(): boolean;
}

const STRAPS = [
  { id: 'chest', name: 'Chest strap 4F21', rssi: -52 },
  { id: 'arm', name: 'Armband 09C3', rssi: -74 },
  { id: 'nameless', name: null, rssi: -91 }
];

/** Rises and falls as with a set every two minutes. */
function pulse(): number {
  return Math.round(122 + 26 * Math.sin((Date.now() / 120_000) * 2 * Math.PI));
}

export function createFakeMonitor(): FakeMonitor {
  const conditions = createStore<FakeConditions>(() => ({
    on: true,
    bluetooth: true,
    permitted: true,
    readings: 'good'
  }));
  let link: { listener: LinkListener; end(): void } | undefined;
  let attempts = 0;

  function requireBluetooth(): void {
    const { permitted, bluetooth } = conditions.getState();

    if (!permitted || !bluetooth) {
      throw new BluetoothBlocked(permitted ? 'off' : 'denied');
    }
  }

  function send(bytes: number[]): void {
    link?.listener.onPayload(Uint8Array.from(bytes));
  }

  function beat(): void {
    const { readings } = conditions.getState();
    const payloads = {
      good: [0x06, pulse()],
      noContact: [0x04, pulse()],
      tooHigh: [0x07, 0x2c, 0x01],
      truncated: [0x07, pulse()]
    };

    if (readings !== 'silent') {
      send(payloads[readings]);
    }
  }

  conditions.subscribe(({ on, bluetooth, permitted }) => {
    if (!on || !bluetooth || !permitted) {
      link?.end();
    }
  });

  return {
    finds: 'scan',
    async scan(onFound, signal) {
      requireBluetooth();

      if (conditions.getState().on) {
        STRAPS.forEach(strap => onFound(strap));
      }

      await new Promise(resolve => signal.addEventListener('abort', resolve));
    },
    async listen(_, listener, signal) {
      requireBluetooth();
      attempts += 1;

      if (!conditions.getState().on) {
        throw new Error('The monitor did not answer.');
      }

      const timer = setInterval(beat, 1000);

      await new Promise<void>(end => {
        link = { listener, end };
        signal.addEventListener('abort', () => end());
        listener.onConnected();
        beat();
      });
      clearInterval(timer);
      link = undefined;
    },
    // As if the user had allowed Bluetooth there.
    openSettings: async () => conditions.setState({ permitted: true }),
    conditions,
    set: conditions.setState,
    send,
    attempts: () => attempts,
    isLinked: () => link !== undefined
  };
}
