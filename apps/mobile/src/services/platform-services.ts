import { createPlatformAlarms } from '@/services/alarms/platform-alarms';
import { createHttpApi } from '@/services/api/http-api';
import { platformNetwork } from '@/services/network/platform-network';
import { createPlatformPush } from '@/services/push/platform-push';
import { createSocketRealtime } from '@/services/realtime/socket-realtime';
import type { Services } from '@/services/services';
import { createPlatformStorage } from '@/services/storage/platform-storage';
import { platformTokens } from '@/services/tokens/platform-tokens';
import { systemClock } from '@ironcue/domain/clock';

export function createPlatformServices(serverAddress: string): Services {
  return {
    alarms: createPlatformAlarms(),
    api: createHttpApi(serverAddress),
    clock: systemClock,
    network: platformNetwork,
    push: createPlatformPush(),
    realtime: createSocketRealtime(serverAddress),
    storage: createPlatformStorage(),
    tokens: platformTokens
  };
}
