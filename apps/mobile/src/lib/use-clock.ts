import { useServices } from '@/providers/services-context';
import { localDateOf } from '@ironcue/domain/dates';
import { useSyncExternalStore } from 'react';

/** A value worked out from the time. Renders again only when it changes. */
export function useClock<Reading extends string | number | boolean>(
  read: (now: Date) => Reading,
  everyMs = 250
): Reading {
  const { clock } = useServices();

  return useSyncExternalStore(
    check => {
      const timer = setInterval(check, everyMs);

      return () => clearInterval(timer);
    },
    () => read(clock.now())
  );
}

export function useToday(): string {
  return useClock(localDateOf, 5000);
}
