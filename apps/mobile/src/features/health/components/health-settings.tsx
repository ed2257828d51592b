// PLACEHOLDER
import type { ReactNode } from 'react';

export function HealthSettings(): ReactNode {
  return null;
}
