import { Button } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import {
  EmailField,
  PasswordField
} from '@/features/auth/components/credential-fields';
import { useSignUpForm } from '@/features/auth/hooks/use-entry-forms';
import type { ScreenProps } from '@/lib/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const form = useSignUpForm();

  return (
    <Screen
      header={<PageHeader title={t('auth.signUp.title')} />}
      className="max-w-form gap-4"
    >
      <Text tone="quiet">{t('auth.signUp.intro')}</Text>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={form.submit}
      />
      <PasswordField
        choosing
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.signUp.action')} form={form} />
      <Button
        variant="link"
        label={t('settings.privacy.link')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
