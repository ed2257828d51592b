import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Labelled } from '@/components/ui/field';
import { PageHeader } from '@/components/ui/headers';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { attempt } from '@/components/ui/toast';
import { ConfirmEmailReminder } from '@/features/auth/components/confirm-email-reminder';
import { openChangeEmail } from '@/features/auth/components/email-sheets';
import { UnitsChoice } from '@/features/auth/components/units-choice';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { ExportRows } from '@/features/export/components/export-rows';
import { RestSettings } from '@/features/rest/components/rest-settings';
import { SyncSettings } from '@/features/settings/components/sync-settings';
import { CoachingSettings } from '@/features/trainer/components/coaching-settings';
import { joinDetails } from '@/lib/number-format.utils';
import { useUser } from '@/providers/account-context';
import { THEME_CHOICES, useTheme } from '@/theme/theme';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName, username, role, email, units } = useUser();
  const theme = useTheme();
  const profile = useProfileChanges();
  const signOut = useSignOut();
  const navigation = useNavigation();

  return (
    <Screen header={<PageHeader title={t('settings.title')} />}>
      <ConfirmEmailReminder />
      <Section label={t('settings.account')}>
        <Card variant="rows">
          <Ruled>
            <ListRow
              title={displayName ?? email}
              detail={joinDetails(
                username && t('settings.handle', { username }),
                t(`auth.roles.${role}`)
              )}
            />
            <ListRow
              title={t('auth.email')}
              detail={email}
              onPress={openChangeEmail}
            />
          </Ruled>
        </Card>
      </Section>
      <CoachingSettings />
      <Section label={t('settings.sync.title')}>
        <SyncSettings />
      </Section>
      <Section label={t('settings.training')}>
        <RestSettings />
      </Section>
      <Section label={t('settings.display')}>
        <Card className="gap-4">
          <UnitsChoice
            value={units}
            onChange={next => attempt(() => profile.update({ units: next }))}
          />
          <Labelled label={t('settings.theme')}>
            <Segments
              label={t('settings.theme')}
              options={THEME_CHOICES}
              labelOf={choice => t(`settings.themes.${choice}`)}
              value={theme.choice}
              onChange={choice => attempt(() => theme.choose(choice))}
            />
          </Labelled>
        </Card>
      </Section>
      <Section label={t('settings.data')}>
        <Card variant="rows">
          <Ruled>
            <ListRow
              title={t('settings.devices')}
              onPress={() => navigation.navigate('Devices')}
            />
            <ListRow
              title={t('settings.import')}
              onPress={() => navigation.navigate('Import')}
            />
            <ExportRows />
          </Ruled>
        </Card>
      </Section>
      <Button
        variant="outline"
        className="mt-3"
        icon={LogOut}
        label={t('auth.signOut.action')}
        onPress={signOut}
      />
    </Screen>
  );
}
