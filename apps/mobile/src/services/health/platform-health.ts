import { healthConnect } from '@/services/health/health-connect';
import type { HealthStore } from '@/services/health/health-store';

export function createPlatformHealth(): HealthStore {
  return healthConnect;
}
