import { askToConfirm } from '@/components/ui/question';
import { attempt } from '@/components/ui/toast';
import { endSignIn } from '@/features/auth/auth.repository';
import { useSignInControl } from '@/features/auth/sign-in-context';
import { useAccount } from '@/providers/account-context';
import { useTranslation } from 'react-i18next';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const { leave } = useSignInControl();

  return async () => {
    const { unsent, setAside } = sync.state();
    const count = unsent + setAside.length;
    const agreed =
      count === 0 ||
      (await askToConfirm({
        title: t('auth.signOut.title'),
        message: t('auth.signOut.unsent', { count }),
        confirm: t('auth.signOut.action'),
        danger: true
      }));

    if (agreed && (await attempt(leave))) {
      // Without a network the server is not told, but the token is gone from here.
      await endSignIn(api).catch(() => undefined);
    }
  };
}
