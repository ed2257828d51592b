import type { LocalStore } from '@/db/store.types';
import {
  forgetProfile,
  listLogOwners
} from '@/features/auth/saved-sign-in.repository';
import type { Api } from '@/services/api/api';
import type { Services } from '@/services/services';
import {
  lostAccountSchema,
  succeeds
} from '@ironcue/domain/accounts/lost-account';
import type { User } from '@ironcue/domain/accounts/user';
import { Refusal } from '@ironcue/domain/problems';

type Device = Pick<Services, 'storage' | 'tokens'>;

/** The user's earlier accounts that a restore lost, and whose logs are on this device. */
export async function findLostLogs(
  device: Device,
  api: Api,
  user: User
): Promise<string[]> {
  const owners = await listLogOwners(device);
  const found = owners
    .filter(earlier => succeeds(user, earlier))
    .map(async ({ id, createdAt }) => {
      const { lost } = await api.request({
        method: 'GET',
        path: `/lost-accounts/${id}`,
        query: { createdAt },
        reply: lostAccountSchema
      });

      return lost ? [id] : [];
    });

  return (await Promise.all(found)).flat();
}

/** A log is wiped only once the user's store has all of it, so a failure can be tried again. */
export async function bringBackLostLogs(
  device: Device,
  { api, store }: { api: Api; store: LocalStore },
  user: User
): Promise<void> {
  // Anyone who shares the device could have signed up with the address.
  if (!user.emailConfirmed) {
    throw new Refusal('forbidden');
  }

  for (const id of await findLostLogs(device, api, user)) {
    const log = await device.storage.openAccount(id, {
      takeOver: true,
      onLost: () => undefined
    });

    if (log) {
      await store.bulk.adopt(log, id).finally(log.close);
      await device.storage.eraseAccount(id);
      await forgetProfile(device, id);
    }
  }
}
