import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { attempt } from '@/components/ui/toast';
import {
  chooseDefaultRest,
  formatRest
} from '@/features/rest/components/choose-rest';
import { useRestSettings } from '@/features/rest/hooks/use-rest-settings';
import { useServices } from '@/providers/services-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function RestSettings(): ReactNode {
  const { t } = useTranslation();
  const { openExactSettings } = useServices().alarms;
  const settings = useRestSettings();

  async function chooseSeconds(): Promise<void> {
    const seconds = await chooseDefaultRest(settings.seconds);

    if (seconds !== undefined) {
      await settings.setSeconds(seconds);
    }
  }

  return (
    <Card variant="rows">
      <Ruled>
        <ListRow
          title={t('rest.settings.timer')}
          detail={t('rest.settings.timerDetail')}
          value={formatRest(settings.seconds)}
          onPress={() => attempt(chooseSeconds)}
        />
        <SwitchRow
          title={t('rest.settings.sound')}
          on={settings.sound}
          onChange={on => attempt(() => settings.setSound(on))}
        />
        {!settings.notificationsAllowed && (
          <ListRow
            title={t('rest.settings.allow')}
            detail={t('rest.settings.allowDetail')}
            onPress={() => attempt(settings.allowNotifications)}
          />
        )}
        {settings.notificationsAllowed && openExactSettings && (
          <ListRow
            title={t('rest.settings.exact')}
            detail={t('rest.settings.exactDetail')}
            onPress={() => attempt(openExactSettings)}
          />
        )}
      </Ruled>
    </Card>
  );
}
