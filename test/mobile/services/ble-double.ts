import { EventEmitter } from 'node:events';

const failure = errorCode => Object.assign(new Error('BLE'), { errorCode });

/** The phone behind the double. */
export const radio = {};

export function resetRadio(conditions = {}) {
  Object.assign(radio, {
    events: new EventEmitter(),
    state: 'PoweredOn',
    managers: 0,
    inRange: true,
    connected: false,
    discovered: false,
    connects: 0,
    scanError: null,
    alreadyLinked: [],
    ...conditions
  });
}

/** As on Android: no error with the event, and the monitor's listener hears too. */
export function dropLink() {
  Object.assign(radio, { connected: false, discovered: false });
  radio.events.emit('value', failure(201), null);
  radio.events.emit('disconnected', null);
}

export function notify(bytes: number[]) {
  radio.events.emit('value', null, {
    value: Buffer.from(bytes).toString('base64')
  });
}

function subscribe(event, listener) {
  const { events } = radio;

  events.on(event, listener);

  return { remove: () => events.off(event, listener) };
}

class BleManager {
  constructor() {
    radio.managers += 1;
  }

  onStateChange(listener, emitCurrent) {
    if (emitCurrent) {
      queueMicrotask(() => listener(radio.state));
    }

    return subscribe('state', listener);
  }

  connectedDevices = async () => radio.alreadyLinked;

  async startDeviceScan(services, _, listener) {
    radio.scannedFor = services;
    subscribe('scan', listener);

    if (radio.scanError) {
      listener(failure(radio.scanError), null);
    }
  }

  async stopDeviceScan() {
    radio.events.removeAllListeners('scan');
  }

  async connectToDevice() {
    radio.connects += 1;
    radio.connected = radio.inRange;

    if (!radio.inRange) {
      radio.events.emit('disconnected', null);
      throw failure(200);
    }
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    radio.discovered = radio.connected;
  }

  onDeviceDisconnected = (_, listener) => subscribe('disconnected', listener);

  monitorCharacteristicForDevice(_, service, characteristic, listener) {
    const { remove } = subscribe('value', listener);

    if (
      !radio.discovered ||
      !service.startsWith('0000180d') ||
      !characteristic.startsWith('00002a37')
    ) {
      queueMicrotask(() => listener(failure(302), null));
    }

    return {
      remove() {
        remove();
        listener(failure(2), null);
      }
    };
  }

  async cancelDeviceConnection() {
    if (!radio.connected) {
      throw failure(205);
    }

    dropLink();
  }
}

export const blePlx = {
  BleManager,
  ScanMode: { LowLatency: 2 },
  State: Object.fromEntries(
    ['Unsupported', 'Unauthorized', 'PoweredOff', 'PoweredOn'].map(state => [
      state,
      state
    ])
  ),
  BleErrorCode: {
    BluetoothUnsupported: 100,
    BluetoothUnauthorized: 101,
    BluetoothPoweredOff: 102,
    LocationServicesDisabled: 601
  }
};
