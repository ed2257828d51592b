// PLACEHOLDER
import type { ReactNode } from 'react';

export function SocialScreen(): ReactNode {
  return null;
}
