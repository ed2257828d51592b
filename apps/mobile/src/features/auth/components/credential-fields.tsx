import { IconButton } from '@/components/ui/button';
import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import { LIMITS } from '@ironcue/domain/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type Props<Values extends FieldValues, Parsed = Values> = Omit<
  FormFieldProps<Values, Parsed>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues>(
  props: Props<Values>
): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>
): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField
      label={t('auth.firstRun.displayName')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function UsernameField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>
): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField
      label={t('auth.firstRun.username')}
      hint={t('auth.firstRun.usernameHint')}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(
  props: Props<Values>
): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField
      label={t('auth.code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  choosing,
  ...props
}: Props<Values> & { choosing?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);

  return (
    <FormField
      label={t('auth.password')}
      hint={choosing ? t('auth.passwordHint', LIMITS.password) : undefined}
      secureTextEntry={!shown}
      autoComplete={choosing ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          compact
          tone="quiet"
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'auth.hideTyping' : 'auth.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
