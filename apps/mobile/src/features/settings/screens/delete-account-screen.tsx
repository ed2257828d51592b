import { Card } from '@/components/ui/card';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { PasswordField } from '@/features/auth/components/credential-fields';
import { ExportRows } from '@/features/export/components/export-rows';
import { RowGroup } from '@/features/settings/components/row-group';
import { useDeleteAccountForm } from '@/features/settings/hooks/use-account-forms';
import { useUser } from '@/providers/account-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, role } = useUser();
  const form = useDeleteAccountForm();

  return (
    <Screen
      header={
        <PageHeader title={t('settings.deletion.title')} subtitle={email} />
      }
      className="max-w-form gap-4"
    >
      <Card variant="caution" className="gap-2">
        <Text weight="bold">{t('settings.deletion.final')}</Text>
        <Text>{t('settings.deletion.goes')}</Text>
        {role !== 'lifter' && <Text>{t(`settings.deletion.${role}`)}</Text>}
      </Card>
      <RowGroup label={t('settings.deletion.copy')}>
        <ExportRows />
      </RowGroup>
      <PasswordField
        control={form.control}
        name="password"
        hint={t('settings.deletion.forgot')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton
        variant="danger"
        label={t('settings.deletion.action')}
        form={form}
      />
    </Screen>
  );
}
