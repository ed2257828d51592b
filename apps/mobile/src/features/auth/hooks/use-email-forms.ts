import { attempt, toast } from '@/components/ui/toast';
import {
  changeCredentials,
  confirmEmail,
  resendConfirmation
} from '@/features/auth/auth.repository';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useAccount } from '@/providers/account-context';
import {
  confirmSchema,
  emailSchema,
  passwordSignInSchema
} from '@ironcue/domain/accounts/credentials';
import { useTranslation } from 'react-i18next';

const emailChangeSchema = passwordSignInSchema
  .pick({ password: true })
  .extend({ newEmail: emailSchema });

export function useConfirmEmailForm(
  onDone: () => void
): CheckedForm<{ code: string }> & { resend(): void } {
  const { t } = useTranslation();
  const { api } = useAccount();
  const profile = useProfileChanges();

  const form = useCheckedForm(confirmSchema, { code: '' }, async ({ code }) => {
    await confirmEmail(api, code);
    await profile.refresh();
    toast(t('auth.confirm.done'));
    onDone();
  });

  async function resend(): Promise<void> {
    await resendConfirmation(api);
    toast(t('auth.confirm.resent'));
  }

  return { ...form, resend: () => void attempt(resend) };
}

export function useChangeEmailForm(
  onDone: () => void
): CheckedForm<{ newEmail: string; password: string }> {
  const { api } = useAccount();
  const profile = useProfileChanges();

  return useCheckedForm(
    emailChangeSchema,
    { newEmail: '', password: '' },
    async change => {
      await changeCredentials(api, change);
      await profile.refresh();
      onDone();
    }
  );
}
