import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { MonitorSearch } from '@/features/heart-rate/components/monitor-search';
import { PairedMonitor } from '@/features/heart-rate/components/paired-monitor';
import { usePairedMonitor } from '@/features/heart-rate/hooks/use-paired-monitor';
import { monitorName } from '@/features/heart-rate/monitor-format.utils';
import { useServices } from '@/providers/services-context';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MonitorSettings(): ReactNode {
  const { t } = useTranslation();
  const { paired, pair } = usePairedMonitor();
  const absent = useServices().monitor.finds === 'nothing';

  return (
    <Section label={t('heartRate.monitor')}>
      <Card
        variant={absent ? 'rows' : undefined}
        role="group"
        aria-label={t('heartRate.monitor')}
      >
        {paired && <PairedMonitor name={monitorName(paired)} />}
        {!paired && !absent && <MonitorSearch onChoose={pair} />}
        {absent && (
          <ListRow
            icon={HeartPulse}
            iconTone="quiet"
            {...t('heartRate.noWebBluetooth', { returnObjects: true })}
          />
        )}
      </Card>
    </Section>
  );
}
