export const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
export const MEASUREMENT = '00002a37-0000-1000-8000-00805f9b34fb';
export const CONNECT_WITHIN_MS = 8000;

/** `unchosen` is a monitor that the browser wants picked from its list again. */
export type Obstacle =
  'unsupported' | 'denied' | 'off' | 'locationOff' | 'unchosen';

/** Trying again cannot help until the user has acted. */
export class BluetoothBlocked extends Error {
  readonly obstacle: Obstacle;

  constructor(obstacle: Obstacle) {
    super(`Bluetooth is blocked: ${obstacle}.`);
    this.obstacle = obstacle;
  }
}

export interface MonitorName {
  /** Means nothing on another device. */
  id: string;
  name: string | null;
}

export interface FoundMonitor extends MonitorName {
  rssi: number | null;
}

export interface LinkListener {
  onConnected(): void;
  /** A Heart Rate Measurement, as it was sent. */
  onPayload(bytes: Uint8Array): void;
}

/** `scan` and `listen` ask for permission themselves. Their signal is not yet aborted. */
export interface HeartRateMonitor {
  /** With `chooser`, the browser lists the monitors and `scan` finds the one picked. */
  finds: 'scan' | 'chooser' | 'nothing';
  scan(
    onFound: (found: FoundMonitor) => void,
    signal: AbortSignal
  ): Promise<void>;
  /** One attempt. Settles when it fails or the link ends, with nothing left open. */
  listen(
    id: string,
    listener: LinkListener,
    signal: AbortSignal
  ): Promise<void>;
  /** Where the platform lets an app open its permissions. */
  openSettings?(): Promise<void>;
}
