import { Button } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ConfirmEmailReminder } from '@/features/auth/components/confirm-email-reminder';
import {
  useRemoveFromDevice,
  useSignOut
} from '@/features/auth/hooks/use-sign-out';
import { ExportRows } from '@/features/export/components/export-rows';
import { DefaultRestRow } from '@/features/rest/components/default-rest-row';
import { AccountSettings } from '@/features/settings/components/account-settings';
import { DisplaySettings } from '@/features/settings/components/display-settings';
import { PrivacySettings } from '@/features/settings/components/privacy-settings';
import { RowGroup } from '@/features/settings/components/row-group';
import { SyncSettings } from '@/features/settings/components/sync-settings';
import { CoachingSettings } from '@/features/trainer/components/coaching-settings';
import type { ScreenProps } from '@/lib/routes';
import Constants from 'expo-constants';
import FileUp from 'lucide-react-native/icons/file-up';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SettingsScreen({
  navigation
}: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const removeFromDevice = useRemoveFromDevice();

  return (
    <Screen header={<PageHeader title={t('settings.title')} />}>
      <ConfirmEmailReminder />
      <AccountSettings />
      <SyncSettings />
      <RowGroup label={t('settings.training')}>
        <DefaultRestRow />
        <ListRow
          title={t('settings.notifications.title')}
          detail={t('settings.notifications.detail')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          title={t('settings.devices')}
          detail={t('settings.devicesDetail')}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <DisplaySettings />
      <CoachingSettings />
      <PrivacySettings />
      <RowGroup label={t('settings.data')}>
        <ListRow
          icon={FileUp}
          title={t('settings.import')}
          detail={t('settings.importDetail')}
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRows />
      </RowGroup>
      <Button
        variant="outline"
        className="mt-3"
        icon={LogOut}
        label={t('auth.signOut.action')}
        onPress={signOut}
      />
      <Button
        variant="bare"
        label={t('auth.remove.action')}
        onPress={removeFromDevice}
      />
      <Button
        variant="bare"
        tone="alert"
        label={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="small" tone="quiet" className="text-center" selectable>
        {t('settings.version', {
          version: Constants.expoConfig?.version ?? ''
        })}
      </Text>
    </Screen>
  );
}
