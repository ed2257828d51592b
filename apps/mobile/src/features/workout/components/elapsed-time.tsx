import { useClock } from '@/lib/use-clock';
import { formatClock } from '@ironcue/domain/clock';
import type { ReactNode } from 'react';

/** For inside a Text: each second renders nothing but these digits. */
export function ElapsedTime({ since }: { since: string }): ReactNode {
  return useClock(now =>
    formatClock((now.getTime() - Date.parse(since)) / 1000)
  );
}
