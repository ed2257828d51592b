import { askToConfirm } from '@/components/ui/question';
import { attempt, toast } from '@/components/ui/toast';
import { endSignIn } from '@/features/auth/auth.repository';
import { useSignInControl } from '@/features/auth/sign-in-context';
import { useAccount } from '@/providers/account-context';
import type { Api } from '@/services/api/api';
import type { SyncEngine } from '@/sync/sync.types';
import { t } from 'i18next';

function countOnlyHere(sync: SyncEngine): number {
  const { unsent, setAside } = sync.state();

  return unsent + setAside.length;
}

async function signOutBy(leave: () => Promise<void>, api: Api): Promise<void> {
  if (await attempt(leave)) {
    // Without a network the server is not told, but the token is gone from here.
    await endSignIn(api).catch(() => undefined);
  }
}

export function useSignOut(): () => Promise<void> {
  const { api, sync } = useAccount();
  const { leave } = useSignInControl();

  return async () => {
    const count = countOnlyHere(sync);
    const agreed =
      count === 0 ||
      (await askToConfirm({
        title: t('auth.signOut.title'),
        message: t('auth.signOut.unsent', { count }),
        confirm: t('auth.signOut.action'),
        danger: true
      }));

    if (agreed) {
      await signOutBy(leave, api);
    }
  };
}

/** Signs out and wipes this device's copy, but only if the server has all of it. */
export function useRemoveFromDevice(): () => Promise<void> {
  const { api, sync } = useAccount();
  const { erase } = useSignInControl();

  return async () => {
    const agreed = await askToConfirm({
      title: t('auth.remove.title'),
      message: t('auth.remove.message'),
      confirm: t('auth.remove.confirm'),
      danger: true
    });

    if (!agreed) {
      return;
    }

    await sync.syncNow();

    const count = countOnlyHere(sync);

    if (count > 0) {
      toast(t('auth.remove.unsent', { count }), { failed: true });
    } else if (['offline', 'retrying'].includes(sync.state().phase)) {
      // Only a sync that worked shows that the server still has everything.
      toast(t('common.unreachable'), { failed: true });
    } else {
      await signOutBy(() => erase(() => Promise.resolve()), api);
    }
  };
}
