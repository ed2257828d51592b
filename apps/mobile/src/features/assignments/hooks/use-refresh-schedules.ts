import { useAccount } from '@/providers/account-context';
import { serverKey } from '@/providers/server-query';
import { useQueryClient } from '@tanstack/react-query';

/** Shows a change made on the server without counting on the socket, which some networks block. */
export function useRefreshSchedules(): () => void {
  const { sync } = useAccount();
  const queries = useQueryClient();

  return () => {
    void sync.syncNow();
    void queries.invalidateQueries({ queryKey: serverKey() });
  };
}
