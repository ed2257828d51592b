// PLACEHOLDER
import type { HeartRateMonitor } from '@/services/monitor/heart-rate-monitor';

export function createPlatformMonitor(): HeartRateMonitor {
  return {} as HeartRateMonitor;
}
