import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { attempt } from '@/components/ui/toast';
import { useRestSettings } from '@/features/rest/hooks/use-rest-settings';
import { AlertSwitch } from '@/features/settings/components/alert-switch';
import { RowGroup } from '@/features/settings/components/row-group';
import { useAlertSwitch } from '@/features/settings/hooks/use-alert-switch';
import { useServices } from '@/providers/services-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TrainingAlerts(): ReactNode {
  const { t } = useTranslation();
  const { openExactSettings } = useServices().alarms;
  const { sound, setSound } = useRestSettings();
  const restAlert = useAlertSwitch('rest');

  return (
    <RowGroup label={t('settings.training')}>
      <AlertSwitch kind="reminder" />
      <AlertSwitch kind="rest" />
      {restAlert.on && (
        <SwitchRow
          title={t('rest.settings.sound')}
          on={sound}
          onChange={on => attempt(() => setSound(on))}
        />
      )}
      {restAlert.on && openExactSettings && (
        <ListRow
          title={t('rest.settings.exact')}
          detail={t('rest.settings.exactDetail')}
          onPress={() => attempt(openExactSettings)}
        />
      )}
    </RowGroup>
  );
}
