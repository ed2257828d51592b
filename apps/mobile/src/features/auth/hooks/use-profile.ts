import { fetchProfile, updateProfile } from '@/features/auth/auth.repository';
import { saveProfile } from '@/features/auth/saved-sign-in.repository';
import { reportTimeZone } from '@/features/auth/time-zone.repository';
import { useAccount } from '@/providers/account-context';
import { serverKey } from '@/providers/server-query';
import { useServices } from '@/providers/services-context';
import type { Profile, User } from '@ironcue/domain/accounts/user';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

const queryKey = serverKey('profile');

/** The saved copy at once, then the server's whenever it answers. */
export function useFreshProfile(saved: User): User {
  const services = useServices();
  const { api, store } = useAccount();
  const { data: user } = useQuery({
    queryKey,
    async queryFn() {
      // Each return to the app reads the profile, so a failed report is tried again.
      await reportTimeZone(api, store, getCalendars()[0].timeZone).catch(
        () => undefined
      );

      return fetchProfile(api);
    },
    initialData: saved
  });

  useEffect(() => {
    if (user !== saved) {
      saveProfile(services, user).catch(console.error);
    }
  }, [services, user, saved]);

  return user;
}

/** Online only: a stale device must not be able to switch sharing back on. */
export function useProfileChanges(): {
  update(change: Partial<Profile>): Promise<void>;
  refresh(): Promise<void>;
} {
  const { api } = useAccount();
  const client = useQueryClient();

  return {
    async update(change) {
      const user = await updateProfile(api, change);

      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, user);
    },
    refresh: () => client.invalidateQueries({ queryKey })
  };
}
