// PLACEHOLDER
import type { createFakeHealthStore } from '@test/fakes/health-store';
import type { ReactNode } from 'react';

export function HealthTools(_: { health: ReturnType<typeof createFakeHealthStore> }): ReactNode {
  return null;
}
