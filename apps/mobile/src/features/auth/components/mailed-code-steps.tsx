import { Button } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { EmailField } from '@/features/auth/components/credential-fields';
import {
  useCodeRequestForm,
  type CodePurpose
} from '@/features/auth/hooks/use-entry-forms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  purpose: CodePurpose;
  /** The form that takes the code. */
  children(email: string): ReactNode;
}

/** Asks for an address, mails it a code, then shows the form for that code. */
export function MailedCodeSteps({ purpose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState<string>();
  const form = useCodeRequestForm(purpose, setEmail);

  return (
    <Screen
      header={<PageHeader title={t(`auth.code.${purpose}.title`)} />}
      className="max-w-form gap-4"
    >
      {email === undefined ? (
        <>
          <Text tone="quiet">{t(`auth.code.${purpose}.intro`)}</Text>
          <EmailField
            control={form.control}
            name="email"
            onSubmitEditing={form.submit}
          />
          <SubmitButton label={t('auth.code.send')} form={form} />
          <Button
            variant="link"
            label={t('auth.code.have')}
            onPress={() => setEmail(form.getValues('email'))}
          />
        </>
      ) : (
        <>
          <Text tone="quiet">{t('auth.code.sent')}</Text>
          {children(email)}
          <Button
            variant="link"
            label={t('auth.code.again')}
            onPress={() => setEmail(undefined)}
          />
        </>
      )}
    </Screen>
  );
}
