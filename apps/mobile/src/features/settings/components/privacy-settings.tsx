import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { attempt } from '@/components/ui/toast';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import { RowGroup } from '@/features/settings/components/row-group';
import { useUser } from '@/providers/account-context';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareByDefault } = useUser();
  const profile = useProfileChanges();

  return (
    <RowGroup label={t('settings.privacy.title')}>
      <SwitchRow
        title={t('settings.shareByDefault.title')}
        detail={t('settings.shareByDefault.detail')}
        on={shareByDefault}
        onChange={on => attempt(() => profile.update({ shareByDefault: on }))}
      />
      <ListRow
        title={t('settings.privacy.link')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
