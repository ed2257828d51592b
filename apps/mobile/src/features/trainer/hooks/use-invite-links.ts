import { attempt, toast } from '@/components/ui/toast';
import { askToLink } from '@/features/trainer/components/link-sheet';
import {
  holdInviteIn,
  releaseInvite,
  useHeldInvite
} from '@/features/trainer/held-invite.store';
import { previewInvite } from '@/features/trainer/trainer.repository';
import { failureText } from '@/lib/failure.utils';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { Unreachable } from '@/services/api/api';
import { requireFreeLifter } from '@ironcue/domain/coaching/invite';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

/** Hears invite links whether or not anyone is signed in, so they are no route. */
export function useInviteLinks(): void {
  const { device } = useServices().storage;

  useEffect(() => {
    function hold(link: string | null): void {
      holdInviteIn(device, link).catch(console.error);
    }

    const links = Linking.addEventListener('url', ({ url }) => hold(url));

    void Linking.getInitialURL().then(hold);

    return () => links.remove();
  }, [device]);
}

/** Asks, once, whether to link with the trainer whose invite was opened. */
export function useInviteOffer(): void {
  const { device } = useServices().storage;
  const { api } = useAccount();
  const user = useUser();
  const held = useHeldInvite();

  async function offer(code: string): Promise<void> {
    try {
      requireFreeLifter(user);
      await askToLink(await previewInvite(api, code));
    } catch (error) {
      const retry = {
        label: t('common.retry'),
        run: () => useHeldInvite.setState(code, true)
      };

      toast(failureText(error), {
        failed: true,
        action: error instanceof Unreachable ? retry : undefined
      });
    }
  }

  const onHeld = useEffectEvent(offer);

  useEffect(() => {
    if (held) {
      void attempt(() => releaseInvite(device));
      void onHeld(held);
    }
  }, [device, held]);
}
