import { borrowAccount } from '@/features/auth/account-turns';
import { loadSignIn } from '@/features/auth/saved-sign-in.repository';
import {
  keepNotificationsOf,
  updateNotifications
} from '@/features/inbox/notifications.service';
import type { Services } from '@/services/services';

/** What the app does when the system wakes it: syncs, and raises what is new. */
export async function checkForNews(services: Services): Promise<void> {
  const signedIn = await loadSignIn(services);
  let refusedToken: string | undefined;

  if (signedIn) {
    await borrowAccount(
      services,
      signedIn,
      async account => {
        await account.sync.syncNow();
        await updateNotifications(services, account, signedIn.user);
      },
      () => {
        refusedToken = signedIn.token;
      }
    );
  }

  // The sign-in may have ended meanwhile, here or on the server.
  const current = await loadSignIn(services);

  await keepNotificationsOf(
    services.push,
    current && current.token !== refusedToken ? current.user.id : null
  );
}
