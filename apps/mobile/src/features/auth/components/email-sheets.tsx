import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import {
  CodeField,
  EmailField,
  PasswordField
} from '@/features/auth/components/credential-fields';
import {
  useChangeEmailForm,
  useConfirmEmailForm
} from '@/features/auth/hooks/use-email-forms';
import { useUser } from '@/providers/account-context';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function ConfirmEmailForm({
  onDone,
  onWrongAddress
}: {
  onDone(): void;
  onWrongAddress(): void;
}): ReactNode {
  const { email } = useUser();
  const form = useConfirmEmailForm(onDone);

  return (
    <>
      <Text tone="quiet">{t('auth.confirm.intro', { email })}</Text>
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.confirm.action')} form={form} />
      <View className="flex-row flex-wrap justify-between">
        <Button
          compact
          variant="link"
          label={t('auth.code.again')}
          onPress={form.resend}
        />
        <Button
          compact
          variant="link"
          label={t('auth.confirm.wrongAddress')}
          onPress={onWrongAddress}
        />
      </View>
    </>
  );
}

function ChangeEmailForm({ onDone }: { onDone(): void }): ReactNode {
  const form = useChangeEmailForm(onDone);

  return (
    <>
      <EmailField
        control={form.control}
        name="newEmail"
        label={t('auth.changeEmail.field')}
      />
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('common.save')} form={form} />
    </>
  );
}

export async function openConfirmEmail(): Promise<void> {
  const wrongAddress = await openSheet<boolean>({
    title: t('auth.confirm.title'),
    variant: 'form',
    render: close => (
      <ConfirmEmailForm
        onDone={() => close(false)}
        onWrongAddress={() => close(true)}
      />
    )
  });

  if (wrongAddress) {
    await openChangeEmail();
  }
}

export async function openChangeEmail(): Promise<void> {
  const changed = await openSheet<boolean>({
    title: t('auth.changeEmail.title'),
    variant: 'form',
    render: close => <ChangeEmailForm onDone={() => close(true)} />
  });

  if (changed) {
    await openConfirmEmail();
  }
}
