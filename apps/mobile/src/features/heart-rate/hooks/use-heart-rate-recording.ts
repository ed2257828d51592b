import { useMonitorLink } from '@/features/heart-rate/hooks/use-monitor-link';
import { startRecording } from '@/features/heart-rate/recording.service';
import { useStore } from '@/providers/account-context';
import { useEffect } from 'react';

/** Call once while signed in. */
export function useHeartRateRecording(): void {
  const store = useStore();
  const link = useMonitorLink();

  useEffect(() => startRecording(store, link), [store, link]);
}
