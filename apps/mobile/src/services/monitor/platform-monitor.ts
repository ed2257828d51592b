import {
  BluetoothBlocked,
  CONNECT_WITHIN_MS,
  HEART_RATE_SERVICE,
  MEASUREMENT,
  type HeartRateMonitor,
  type Obstacle
} from '@/services/monitor/heart-rate-monitor';
import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
  type Device,
  type Subscription
} from 'react-native-ble-plx';

const STATE_OBSTACLES: Partial<Record<State, Obstacle>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off'
};

const ERROR_OBSTACLES: Partial<Record<BleErrorCode, Obstacle>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff'
};

function explained(error: unknown): unknown {
  const obstacle = ERROR_OBSTACLES[(error as BleError).errorCode];

  return obstacle ? new BluetoothBlocked(obstacle) : error;
}

/** Android's Bluetooth state never says that permission was denied. */
async function askAndroid(): Promise<void> {
  const answers = await PermissionsAndroid.requestMultiple(
    Number(Platform.Version) >= 31
      ? [
          'android.permission.BLUETOOTH_SCAN',
          'android.permission.BLUETOOTH_CONNECT'
        ]
      : ['android.permission.ACCESS_FINE_LOCATION']
  );

  if (Object.values(answers).some(answer => answer !== 'granted')) {
    throw new BluetoothBlocked('denied');
  }
}

/** The manager is a singleton, and making the first one raises the iOS prompt. */
async function poweredManager(): Promise<BleManager> {
  if (Platform.OS === 'android') {
    await askAndroid();
  }

  const manager = new BleManager();

  return new Promise((resolve, reject) => {
    const watching = manager.onStateChange(state => {
      const obstacle = STATE_OBSTACLES[state];

      if (obstacle) {
        watching.remove();
        reject(new BluetoothBlocked(obstacle));
      } else if (state === State.PoweredOn) {
        watching.remove();
        resolve(manager);
      }
    }, true);
  });
}

const scan: HeartRateMonitor['scan'] = async (onFound, signal) => {
  const manager = await poweredManager();
  const report = ({ id, name, localName, rssi }: Device): void =>
    onFound({ id, name: localName ?? name, rssi });

  // A monitor that the phone is already linked to may not advertise.
  (await manager.connectedDevices([HEART_RATE_SERVICE])).forEach(report);

  if (signal.aborted) {
    return;
  }

  try {
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', resolve);
      manager
        .startDeviceScan(
          [HEART_RATE_SERVICE],
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          (error, device) => (device ? report(device) : reject(error))
        )
        .catch(reject);
    });
  } catch (error) {
    throw explained(error);
  } finally {
    await manager.stopDeviceScan();
  }
};

const listen: HeartRateMonitor['listen'] = async (id, listener, signal) => {
  const manager = await poweredManager();
  const subscriptions: Subscription[] = [];
  // It rejects where there is no link left to cancel.
  const cancel = () => manager.cancelDeviceConnection(id).catch(() => null);

  if (signal.aborted) {
    return;
  }

  signal.addEventListener('abort', cancel);

  try {
    await manager.connectToDevice(id, { timeout: CONNECT_WITHIN_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);

    if (signal.aborted) {
      return;
    }

    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', resolve);
      subscriptions.push(
        manager.onDeviceDisconnected(id, resolve),
        manager.monitorCharacteristicForDevice(
          id,
          HEART_RATE_SERVICE,
          MEASUREMENT,
          (error, characteristic) =>
            error
              ? reject(error)
              : listener.onPayload(
                  Uint8Array.from(atob(characteristic?.value ?? ''), char =>
                    char.charCodeAt(0)
                  )
                )
        ),
        // Switching Bluetooth off need not be reported as a disconnection.
        manager.onStateChange(
          state => state !== State.PoweredOn && resolve(state)
        )
      );
      listener.onConnected();
    });
  } catch (error) {
    throw explained(error);
  } finally {
    signal.removeEventListener('abort', cancel);
    subscriptions.forEach(subscription => subscription.remove());
    await cancel();
  }
};

export function createPlatformMonitor(): HeartRateMonitor {
  return { finds: 'scan', scan, listen, openSettings };
}
