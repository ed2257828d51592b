import { attempt, toast } from '@/components/ui/toast';
import {
  bringBackLostLogs,
  findLostLogs
} from '@/features/auth/lost-logs.repository';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

export function useLostLogs(): {
  found: boolean;
  bringing: boolean;
  bringBack(): void;
} {
  const services = useServices();
  const account = useAccount();
  const user = useUser();
  const { data, refetch } = useQuery({
    queryKey: ['lost-logs', user.email],
    queryFn: () => findLostLogs(services, account.api, user)
  });
  const { isPending, mutateAsync } = useMutation({
    networkMode: 'always',
    mutationFn: () => bringBackLostLogs(services, account, user),
    async onSuccess() {
      toast(t('auth.lostLog.done'));
      await refetch();
    }
  });

  return {
    found: Boolean(data?.length),
    bringing: isPending,
    bringBack: () => void attempt(() => mutateAsync())
  };
}
