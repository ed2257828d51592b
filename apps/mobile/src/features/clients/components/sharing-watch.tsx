import { forgetUnshared } from '@/features/clients/forget-unshared';
import { useClients } from '@/features/clients/hooks/use-clients';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

/** Keeps a trainer's client list current on every screen, to learn of what stops being shared. */
export function SharingWatch(): ReactNode {
  const cache = useQueryClient();

  useClients();
  useEffect(() => forgetUnshared(cache), [cache]);

  return null;
}
