import { SubmitButton } from '@/components/ui/submit-button';
import {
  CodeField,
  EmailField,
  PasswordField
} from '@/features/auth/components/credential-fields';
import { MailedCodeSteps } from '@/features/auth/components/mailed-code-steps';
import { useResetForm } from '@/features/auth/hooks/use-entry-forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function NewPasswordForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const form = useResetForm(email);

  return (
    <>
      <EmailField control={form.control} name="email" />
      <CodeField control={form.control} name="code" />
      <PasswordField
        choosing
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.setPassword')} form={form} />
    </>
  );
}

export function ResetPasswordScreen(): ReactNode {
  return (
    <MailedCodeSteps purpose="reset">
      {email => <NewPasswordForm email={email} />}
    </MailedCodeSteps>
  );
}
