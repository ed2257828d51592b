// PLACEHOLDER
import type { HealthStore } from '@/services/health/health-store';

export function createFakeHealthStore(): HealthStore {
  return {} as HealthStore;
}
