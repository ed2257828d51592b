// PLACEHOLDER
import type { ReactNode } from 'react';

export function ExportRows(): ReactNode {
  return null;
}
