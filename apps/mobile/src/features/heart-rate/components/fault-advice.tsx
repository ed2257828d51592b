import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import type { Fault } from '@/features/heart-rate/monitor-format.utils';
import { useServices } from '@/providers/services-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function FaultAdvice({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices().monitor;

  return (
    <>
      <Text variant="small">{t(`heartRate.faults.${fault}`)}</Text>
      {fault === 'denied' && openSettings && (
        <Button
          compact
          variant="outline"
          label={t('heartRate.openSettings')}
          onPress={() => attempt(openSettings)}
        />
      )}
    </>
  );
}
