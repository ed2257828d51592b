import { appleHealth } from '@/services/health/apple-health';
import type { HealthStore } from '@/services/health/health-store';

export function createPlatformHealth(): HealthStore {
  return appleHealth;
}
