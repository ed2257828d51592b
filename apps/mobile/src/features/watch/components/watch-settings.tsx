// PLACEHOLDER
import type { ReactNode } from 'react';

export function WatchSettings(): ReactNode {
  return null;
}
