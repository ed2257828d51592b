import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { openChangeEmail } from '@/features/auth/components/email-sheets';
import {
  openChangePassword,
  openEditProfile
} from '@/features/settings/components/account-sheets';
import { RowGroup } from '@/features/settings/components/row-group';
import { joinDetails } from '@/lib/number-format.utils';
import { useUser } from '@/providers/account-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { displayName, username, role, email } = useUser();
  const name = displayName ?? email;

  return (
    <RowGroup label={t('settings.account')}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={joinDetails(
          username && t('settings.handle', { username }),
          t(`auth.roles.${role}`)
        )}
        accessibilityHint={t('settings.editProfile')}
        onPress={openEditProfile}
      />
      <ListRow
        title={t('auth.email')}
        detail={email}
        onPress={openChangeEmail}
      />
      <ListRow
        title={t('settings.password.title')}
        onPress={openChangePassword}
      />
    </RowGroup>
  );
}
