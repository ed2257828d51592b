import { attempt, toast } from '@/components/ui/toast';
import { PAIRED_MONITOR } from '@/features/heart-rate/heart-rate.repository';
import { useMonitorLink } from '@/features/heart-rate/hooks/use-monitor-link';
import { searchFaultOf } from '@/features/heart-rate/monitor-format.utils';
import { useServices } from '@/providers/services-context';
import { useLocalValue } from '@/providers/store-query';
import type { MonitorName } from '@/services/monitor/heart-rate-monitor';
import { t } from 'i18next';

interface PairedMonitor {
  paired: MonitorName | null;
  /** Null forgets it. */
  pair(chosen: MonitorName | null): void;
  reconnect(): void;
}

export function usePairedMonitor(): PairedMonitor {
  const { monitor } = useServices();
  const link = useMonitorLink();
  const [paired, setPaired] = useLocalValue(PAIRED_MONITOR);

  function pair(chosen: MonitorName | null): void {
    if (chosen?.id === paired?.id) {
      link.reconnect();
    } else {
      void attempt(() => setPaired(chosen));
    }
  }

  function reconnect(): void {
    if (link.getState().obstacle === 'unchosen') {
      monitor
        .scan(pair, new AbortController().signal)
        .catch((error: unknown) =>
          toast(t(`heartRate.faults.${searchFaultOf(error)}`), { failed: true })
        );
    } else {
      link.reconnect();
    }
  }

  return { paired, pair, reconnect };
}
