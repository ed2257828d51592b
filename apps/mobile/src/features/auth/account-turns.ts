import { eraseMarked } from '@/features/auth/erasure.repository';
import { openAccount, type OpenAccount } from '@/features/auth/open-account';
import type { Account } from '@/providers/account-context';
import type { Services } from '@/services/services';
import type { Storage } from '@/services/storage/storage';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import { Mutex } from 'async-mutex';

// Two stores on one storage would overwrite each other's sets. The app and its
// background task run in one JavaScript runtime, so they take turns here.

interface Turns {
  /** Held from before a store opens until it has closed. */
  lock: Mutex;
  app?: { token: string; opened: Promise<OpenAccount | null> };
  recall?(): void;
}

const devices = new WeakMap<Storage, Turns>();

function turnsOf({ storage }: Services): Turns {
  const turns = devices.get(storage) ?? { lock: new Mutex() };

  devices.set(storage, turns);

  return turns;
}

/** Opens the account for the app, once whoever had the store has closed it. */
export function holdAccount(
  ...[services, signedIn, claim]: Parameters<typeof openAccount>
): Promise<OpenAccount | null> {
  const turns = turnsOf(services);
  const app = { token: signedIn.token, opened: open() };

  async function open(): Promise<OpenAccount | null> {
    const unlock = await turns.lock.acquire();

    function leave(): void {
      if (turns.app === app) {
        turns.app = undefined;
      }

      unlock();
    }

    try {
      const account = await openAccount(services, signedIn, claim);

      if (account) {
        return { ...account, close: () => account.close().finally(leave) };
      }
    } catch (error) {
      leave();
      throw error;
    }

    leave();

    return null;
  }

  turns.app = app;
  turns.recall?.();

  return app.opened;
}

/** Wipes the copies of deleted accounts, once whoever had the store has closed it. */
export function eraseDeletedAccounts(services: Services): Promise<void> {
  return turnsOf(services).lock.runExclusive(() => eraseMarked(services));
}

/**
 * Runs `work` on the app's open account, or else opens it for the while. If the
 * app then starts, the store closes without waiting and refuses further writes.
 */
export async function borrowAccount(
  services: Services,
  signedIn: SignedIn,
  work: (account: Account) => Promise<void>,
  onUnauthorized: () => void
): Promise<void> {
  const turns = turnsOf(services);

  if (turns.app || turns.lock.isLocked()) {
    const shared =
      turns.app?.token === signedIn.token && (await turns.app.opened);

    return shared ? work(shared) : undefined;
  }

  const recalled = new Promise<void>(resolve => {
    turns.recall = resolve;
  });

  await turns.lock.runExclusive(async () => {
    const account = await openAccount(services, signedIn, {
      takeOver: false,
      onLost: () => turns.recall?.(),
      onUnauthorized
    });

    if (account) {
      await Promise.race([work(account), recalled]).finally(account.close);
    }
  });
}
