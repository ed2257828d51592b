import { createPlatformAlarms } from '@/services/alarms/platform-alarms';
import { createHttpApi } from '@/services/api/http-api';
import { createPlatformCrashReports } from '@/services/crashes/platform-crash-reports';
import { createPlatformFiles } from '@/services/files/platform-files';
import { createPlatformHealth } from '@/services/health/platform-health';
import { createPlatformMonitor } from '@/services/monitor/platform-monitor';
import { platformNetwork } from '@/services/network/platform-network';
import { createPlatformPush } from '@/services/push/platform-push';
import { lazyRealtime } from '@/services/realtime/lazy-realtime';
import type { Services } from '@/services/services';
import { createPlatformStorage } from '@/services/storage/platform-storage';
import { platformTokens } from '@/services/tokens/platform-tokens';
import { createPlatformWatch } from '@/services/watch/platform-watch';
import { systemClock } from '@ironcue/domain/clock';

export function createPlatformServices(serverAddress: string): Services {
  return {
    alarms: createPlatformAlarms(),
    api: createHttpApi(serverAddress),
    clock: systemClock,
    crashes: createPlatformCrashReports(),
    files: createPlatformFiles(),
    health: createPlatformHealth(),
    monitor: createPlatformMonitor(),
    network: platformNetwork,
    push: createPlatformPush(),
    realtime: lazyRealtime(async () =>
      (
        await import('@/services/realtime/socket-realtime')
      ).createSocketRealtime(serverAddress)
    ),
    storage: createPlatformStorage(),
    tokens: platformTokens,
    watch: createPlatformWatch()
  };
}
