// PLACEHOLDER
import type { createFakeMonitor } from '@test/fakes/heart-rate-monitor';
import type { ReactNode } from 'react';

export function MonitorTools(_: { monitor: ReturnType<typeof createFakeMonitor> }): ReactNode {
  return null;
}
