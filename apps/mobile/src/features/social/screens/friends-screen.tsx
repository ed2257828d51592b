// PLACEHOLDER
import type { ReactNode } from 'react';

export function FriendsScreen(): ReactNode {
  return null;
}
