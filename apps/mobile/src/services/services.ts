import type { Alarms } from '@/services/alarms/alarms';
import type { Api } from '@/services/api/api';
import type { CrashReports } from '@/services/crashes/crash-reports';
import type { Files } from '@/services/files/files';
import type { HealthStore } from '@/services/health/health-store';
import type { HeartRateMonitor } from '@/services/monitor/heart-rate-monitor';
import type { Network } from '@/services/network/network';
import type { PushGateway } from '@/services/push/push';
import type { Realtime } from '@/services/realtime/realtime';
import type { Storage } from '@/services/storage/storage';
import type { TokenStorage } from '@/services/tokens/tokens';
import type { WatchLink } from '@/services/watch/watch-link';
import type { Clock } from '@ironcue/domain/clock';

/** The outside things that an entry point builds and hands to the app. */
export interface Services {
  alarms: Alarms;
  api: Api;
  clock: Clock;
  crashes: CrashReports;
  files: Files;
  health: HealthStore;
  monitor: HeartRateMonitor;
  network: Network;
  push: PushGateway;
  realtime: Realtime;
  storage: Storage;
  tokens: TokenStorage;
  watch: WatchLink;
}
