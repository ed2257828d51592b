// PLACEHOLDER
import type { ReactNode } from 'react';

export function AiBuildScreen(): ReactNode {
  return null;
}
