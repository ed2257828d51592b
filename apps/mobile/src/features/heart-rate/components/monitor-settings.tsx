// PLACEHOLDER
import type { ReactNode } from 'react';

export function MonitorSettings(): ReactNode {
  return null;
}
