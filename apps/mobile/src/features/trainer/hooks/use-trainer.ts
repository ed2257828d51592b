import { askToConfirm } from '@/components/ui/question';
import { attempt, toast } from '@/components/ui/toast';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import {
  leaveTrainer,
  trainerQuery
} from '@/features/trainer/trainer.repository';
import { useAccount } from '@/providers/account-context';
import { useServerQuery } from '@/providers/server-query';
import type { LinkedPerson } from '@ironcue/domain/coaching/client';
import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

export function useTrainer(trainerId: string): UseQueryResult<LinkedPerson> {
  return useServerQuery(trainerQuery(trainerId));
}

export function useLeaveTrainer(): () => Promise<void> {
  const { api } = useAccount();
  const profile = useProfileChanges();

  return async () => {
    const confirmed = await askToConfirm({
      title: t('trainer.unlink.title'),
      message: t('trainer.unlink.message'),
      confirm: t('trainer.unlink.action'),
      danger: true
    });

    if (confirmed && (await attempt(() => leaveTrainer(api)))) {
      toast(t('trainer.unlink.done'));
      await profile.refresh();
    }
  };
}
