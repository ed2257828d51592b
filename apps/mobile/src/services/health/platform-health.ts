// PLACEHOLDER
import type { HealthStore } from '@/services/health/health-store';

export function createPlatformHealth(): HealthStore {
  return {} as HealthStore;
}
