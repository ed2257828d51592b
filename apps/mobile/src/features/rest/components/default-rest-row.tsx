import { ListRow } from '@/components/ui/list-row';
import { attempt } from '@/components/ui/toast';
import {
  chooseDefaultRest,
  formatRest
} from '@/features/rest/components/choose-rest';
import { useRestSettings } from '@/features/rest/hooks/use-rest-settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DefaultRestRow(): ReactNode {
  const { t } = useTranslation();
  const settings = useRestSettings();

  async function chooseSeconds(): Promise<void> {
    const seconds = await chooseDefaultRest(settings.seconds);

    if (seconds !== undefined) {
      await settings.setSeconds(seconds);
    }
  }

  return (
    <ListRow
      title={t('rest.settings.timer')}
      detail={t('rest.settings.timerDetail')}
      value={formatRest(settings.seconds)}
      onPress={() => attempt(chooseSeconds)}
    />
  );
}
