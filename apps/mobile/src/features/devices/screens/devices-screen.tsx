import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { HealthSettings } from '@/features/health/components/health-settings';
import { MonitorSettings } from '@/features/heart-rate/components/monitor-settings';
import { WatchSettings } from '@/features/watch/components/watch-settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<PageHeader title={t('devices.title')} />}>
      <MonitorSettings />
      <HealthSettings />
      <WatchSettings />
    </Screen>
  );
}
