/// <reference types="web-bluetooth" />
import {
  BluetoothBlocked,
  CONNECT_WITHIN_MS,
  HEART_RATE_SERVICE,
  MEASUREMENT,
  type HeartRateMonitor,
  type LinkListener
} from '@/services/monitor/heart-rate-monitor';

/** Undefined if the user closed the browser's list. */
async function choose(): Promise<BluetoothDevice | undefined> {
  try {
    return await navigator.bluetooth.requestDevice({
      filters: [{ services: [HEART_RATE_SERVICE] }]
    });
  } catch (error) {
    if ((error as DOMException).name !== 'NotFoundError') {
      throw new BluetoothBlocked('denied');
    }

    if (!(await navigator.bluetooth.getAvailability())) {
      throw new BluetoothBlocked('unsupported');
    }

    return undefined;
  }
}

async function subscribe(
  device: BluetoothDevice,
  listener: LinkListener,
  signal: AbortSignal
): Promise<void> {
  const server = await device.gatt!.connect();
  const service = await server.getPrimaryService(HEART_RATE_SERVICE);
  const measurement = await service.getCharacteristic(MEASUREMENT);

  measurement.addEventListener(
    'characteristicvaluechanged',
    () => {
      const { buffer, byteOffset, byteLength } = measurement.value!;

      listener.onPayload(new Uint8Array(buffer, byteOffset, byteLength));
    },
    { signal }
  );
  await measurement.startNotifications();
  signal.throwIfAborted();
  listener.onConnected();
}

export function createPlatformMonitor(): HeartRateMonitor {
  const chosen = new Map<string, BluetoothDevice>();

  // Few browsers have getDevices. The others forget the choice with the page.
  async function find(id: string): Promise<BluetoothDevice | undefined> {
    return (
      chosen.get(id) ??
      (await navigator.bluetooth?.getDevices?.())?.find(held => held.id === id)
    );
  }

  return {
    finds: navigator.bluetooth ? 'chooser' : 'nothing',
    async scan(onFound) {
      const device = await choose();

      if (device) {
        chosen.set(device.id, device);
        onFound({ id: device.id, name: device.name ?? null, rssi: null });
      }
    },
    async listen(id, listener, signal) {
      const device = await find(id);
      const attempt = new AbortController();
      const untilOver = { signal: attempt.signal };
      let deadline: ReturnType<typeof setTimeout> | undefined;

      if (!device) {
        throw new BluetoothBlocked('unchosen');
      }

      try {
        signal.throwIfAborted();
        await new Promise((resolve, reject) => {
          deadline = setTimeout(resolve, CONNECT_WITHIN_MS);
          signal.addEventListener('abort', resolve, untilOver);
          device.addEventListener('gattserverdisconnected', resolve, untilOver);
          subscribe(device, listener, attempt.signal).then(
            () => clearTimeout(deadline),
            reject
          );
        });
      } finally {
        clearTimeout(deadline);
        attempt.abort();
        device.gatt?.disconnect();
      }
    }
  };
}
