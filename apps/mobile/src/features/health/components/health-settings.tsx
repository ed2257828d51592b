import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { HealthSwitches } from '@/features/health/components/health-switches';
import { useServices } from '@/providers/services-context';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function HealthSettings(): ReactNode {
  const { t } = useTranslation();
  const { health } = useServices();

  return (
    <Section label={t(`health.${health.kind}.name`)}>
      <Card variant="rows">
        {health.kind === 'none' ? (
          <ListRow
            icon={Activity}
            iconTone="quiet"
            title={t('health.none.title')}
            detail={t('health.none.detail')}
          />
        ) : (
          <HealthSwitches health={health} />
        )}
      </Card>
    </Section>
  );
}
