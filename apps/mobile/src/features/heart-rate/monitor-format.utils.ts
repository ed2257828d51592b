import {
  RETRIES,
  type LinkState
} from '@/features/heart-rate/monitor-link.service';
import {
  BluetoothBlocked,
  type FoundMonitor,
  type MonitorName,
  type Obstacle
} from '@/services/monitor/heart-rate-monitor';
import { t } from 'i18next';

export type Fault = Obstacle | 'failed';

const STRONG_DBM = -65;
const FAIR_DBM = -80;

export function searchFaultOf(error: unknown): Fault {
  return error instanceof BluetoothBlocked ? error.obstacle : 'failed';
}

export function signalOf({
  rssi
}: FoundMonitor): 'strong' | 'fair' | 'weak' | 'linked' {
  if (rssi === null) {
    return 'linked';
  }

  if (rssi >= STRONG_DBM) {
    return 'strong';
  }

  return rssi >= FAIR_DBM ? 'fair' : 'weak';
}

export function monitorName({ name }: MonitorName): string {
  return name?.trim() || t('heartRate.unnamed');
}

export function describeLink({ phase, retry, noContact }: LinkState): string {
  if (retry > 0) {
    return t('heartRate.link.retrying', { retry, of: RETRIES });
  }

  return t(`heartRate.link.${noContact ? 'noContact' : phase}`);
}
