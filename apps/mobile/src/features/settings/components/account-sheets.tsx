import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useSheetGuard } from '@/components/ui/use-sheet-guard';
import {
  DisplayNameField,
  PasswordField,
  UsernameField
} from '@/features/auth/components/credential-fields';
import {
  useChangePasswordForm,
  useNamesForm
} from '@/features/settings/hooks/use-account-forms';
import { t } from 'i18next';
import type { ReactNode } from 'react';

function NamesForm({ onDone }: { onDone(): void }): ReactNode {
  const form = useNamesForm(onDone);

  useSheetGuard(form.dirty);

  return (
    <>
      <DisplayNameField control={form.control} name="displayName" />
      <UsernameField
        control={form.control}
        name="username"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('common.save')} form={form} />
    </>
  );
}

function ChangePasswordForm({ onDone }: { onDone(): void }): ReactNode {
  const form = useChangePasswordForm(onDone);

  return (
    <>
      <Text tone="quiet">{t('settings.password.intro')}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('settings.password.current')}
      />
      <PasswordField
        choosing
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('common.save')} form={form} />
    </>
  );
}

export function openEditProfile(): Promise<void> {
  return openSheet({
    title: t('settings.editProfile'),
    variant: 'form',
    render: close => <NamesForm onDone={close} />
  });
}

export function openChangePassword(): Promise<void> {
  return openSheet({
    title: t('settings.password.title'),
    variant: 'form',
    render: close => <ChangePasswordForm onDone={close} />
  });
}
