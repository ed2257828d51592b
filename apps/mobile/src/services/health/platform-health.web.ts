import type { HealthStore } from '@/services/health/health-store';

export function createPlatformHealth(): HealthStore {
  return { kind: 'none' };
}
