import { Image } from '@/components/styled/image';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import {
  EmailField,
  PasswordField
} from '@/features/auth/components/credential-fields';
import { useSignInForm } from '@/features/auth/hooks/use-entry-forms';
import { useSignInControl } from '@/features/auth/sign-in-context';
import { typedEmail } from '@/features/auth/typed-email.store';
import { useHeldInvite } from '@/features/trainer/held-invite.store';
import type { ScreenProps } from '@/lib/routes';
import icon from '@assets/icon.png';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { endedFor } = useSignInControl();
  const form = useSignInForm();
  const invite = useHeldInvite();

  function goOn(screen: 'CodeSignIn' | 'ResetPassword' | 'SignUp'): void {
    typedEmail.setState(form.getValues('email'), true);
    navigation.navigate(screen);
  }

  return (
    <Screen className="max-w-form justify-center gap-4">
      <View className="gap-1 pb-4">
        <View className="mb-3 h-14 w-14 overflow-hidden rounded-card">
          <Image
            source={icon}
            accessibilityLabel={t('auth.logo')}
            style={{ width: '100%', height: '100%' }}
          />
        </View>
        <PageTitle variant="title">{t('common.appName')}</PageTitle>
        <Text tone="quiet">{t('auth.tagline')}</Text>
      </View>
      {endedFor !== undefined && (
        <Card variant="caution">
          <Text role="alert">{t('auth.ended')}</Text>
        </Card>
      )}
      {invite && (
        <Card variant="action" className="gap-1">
          <Text weight="medium">{t('auth.invited.title')}</Text>
          <Text variant="small" tone="quiet">
            {t('auth.invited.next')}
          </Text>
        </Card>
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={form.submit}
      />
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.signIn')} form={form} />
      <View className="-mx-3 -mt-2 flex-row flex-wrap justify-between">
        <Button
          compact
          variant="link"
          label={t('auth.useCode')}
          onPress={() => goOn('CodeSignIn')}
        />
        <Button
          compact
          variant="link"
          label={t('auth.forgot')}
          onPress={() => goOn('ResetPassword')}
        />
      </View>
      <Button
        variant="outline"
        className="mt-4"
        label={t('auth.signUp.action')}
        onPress={() => goOn('SignUp')}
      />
    </Screen>
  );
}
