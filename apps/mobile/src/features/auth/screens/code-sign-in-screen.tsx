import { SubmitButton } from '@/components/ui/submit-button';
import {
  CodeField,
  EmailField
} from '@/features/auth/components/credential-fields';
import { MailedCodeSteps } from '@/features/auth/components/mailed-code-steps';
import { useCodeSignInForm } from '@/features/auth/hooks/use-entry-forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const form = useCodeSignInForm(email);

  return (
    <>
      <EmailField control={form.control} name="email" />
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('auth.signIn')} form={form} />
    </>
  );
}

export function CodeSignInScreen(): ReactNode {
  return (
    <MailedCodeSteps purpose="signIn">
      {email => <CodeForm email={email} />}
    </MailedCodeSteps>
  );
}
