import { askToConfirm } from '@/components/ui/question';
import { toast } from '@/components/ui/toast';
import {
  changeCredentials,
  deleteAccount
} from '@/features/auth/auth.repository';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import { useSignInControl } from '@/features/auth/sign-in-context';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useAccount, useUser } from '@/providers/account-context';
import {
  passwordOnlySchema,
  passwordSchema
} from '@ironcue/domain/accounts/credentials';
import { profileSchema } from '@ironcue/domain/accounts/user';
import { t } from 'i18next';

const namesSchema = profileSchema.pick({ displayName: true, username: true });

const passwordChangeSchema = passwordOnlySchema.extend({
  newPassword: passwordSchema
});

export function useNamesForm(
  onDone: () => void
): CheckedForm<{ displayName: string; username: string }> {
  const { displayName, username } = useUser();
  const profile = useProfileChanges();

  return useCheckedForm(
    namesSchema,
    { displayName: displayName ?? '', username: username ?? '' },
    names => profile.update(names).then(onDone)
  );
}

export function useChangePasswordForm(
  onDone: () => void
): CheckedForm<{ password: string; newPassword: string }> {
  const { api } = useAccount();

  return useCheckedForm(
    passwordChangeSchema,
    { password: '', newPassword: '' },
    async change => {
      await changeCredentials(api, change);
      toast(t('settings.password.done'));
      onDone();
    }
  );
}

export function useDeleteAccountForm(): CheckedForm<{ password: string }> {
  const { api } = useAccount();
  const { erase } = useSignInControl();

  return useCheckedForm(
    passwordOnlySchema,
    { password: '' },
    async ({ password }) => {
      const question = t('settings.deletion.question', { returnObjects: true });

      if (await askToConfirm({ ...question, danger: true })) {
        await erase(() => deleteAccount(api, password));
        toast(t('settings.deletion.done'));
      }
    }
  );
}
