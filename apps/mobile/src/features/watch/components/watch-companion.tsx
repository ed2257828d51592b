// PLACEHOLDER
import type { ReactNode } from 'react';

export function WatchCompanion(): ReactNode {
  return null;
}
