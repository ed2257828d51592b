// PLACEHOLDER
import type { HeartRateMonitor } from '@/services/monitor/heart-rate-monitor';

export function createFakeMonitor(): HeartRateMonitor {
  return {} as HeartRateMonitor;
}
