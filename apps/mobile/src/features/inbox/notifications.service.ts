import { announce } from '@/features/inbox/announce.service';
import { onInboxChange } from '@/features/inbox/inbox.repository';
import { MUTED, onMutedChange } from '@/features/inbox/muted.repository';
import type { Reader } from '@/features/inbox/notice-format.utils';
import {
  onRemindersChange,
  readReminders
} from '@/features/reminders/reminders.repository';
import { scheduleReminders } from '@/features/reminders/reminders.service';
import { claimPermissionQuestion } from '@/features/rest/rest.repository';
import { carryOn } from '@/lib/carry-on';
import type { Account } from '@/providers/account-context';
import type { PushGateway } from '@/services/push/push';
import type { Services } from '@/services/services';
import { onPulled } from '@/sync/waits';
import { localDateOf } from '@ironcue/domain/dates';
import { Mutex } from 'async-mutex';

type Device = Pick<Services, 'alarms' | 'clock' | 'push'>;
type Synced = Pick<Account, 'store' | 'sync'>;

// One queue for the app, its background task and signing out.
const turns = new Mutex();

/** Resolves to whether this user has anything to be notified of. */
async function bringInStep(
  device: Device,
  { store, sync }: Synced,
  reader: Reader
): Promise<boolean> {
  // What the first sync brings is not news.
  const hasNews =
    sync.state().lastSyncedAt !== null &&
    (await announce(device.push, store, reader));
  const reminders = (await store.local.get(MUTED)).includes('reminder')
    ? []
    : await readReminders(store, localDateOf(device.clock.now()));

  await scheduleReminders(device, reader.id, reminders);

  return reader.role !== 'lifter' || hasNews || reminders.length > 0;
}

/** Brings the device's notifications and reminders in step with the store, once. */
export async function updateNotifications(
  device: Device,
  account: Synced,
  reader: Reader
): Promise<void> {
  await turns.runExclusive(() => bringInStep(device, account, reader));
}

/** Keeps them in step. Stopping leaves what is out, since the app may just be closing. */
export function followNotifications(
  device: Device,
  account: Synced,
  reader: Reader
): { check(): void; stop(): void } {
  const { store, sync } = account;
  let synced = sync.state().lastSyncedAt !== null;
  let registered = false;
  let queued = false;
  let stopped = false;

  async function turn(): Promise<void> {
    queued = false;

    const matters = !stopped && (await bringInStep(device, account, reader));

    if (matters && !registered) {
      registered = true;

      if (await claimPermissionQuestion(store)) {
        // Not awaited: the question can stay open for as long as the user likes.
        device.alarms.askPermission().then(check, carryOn);
      }

      await device.push.register();
    }
  }

  function check(): void {
    if (!queued) {
      queued = true;
      turns.runExclusive(turn).catch(error => stopped || carryOn(error));
    }
  }

  const subscriptions = [
    onInboxChange(store, check),
    onRemindersChange(store, check),
    onMutedChange(store, check),
    onPulled(sync, () => {
      if (!synced) {
        synced = true;
        check();
      }
    })
  ];

  check();

  return {
    check,
    stop() {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    }
  };
}

/** Takes back all that is not this user's. With nobody signed in, the waking stops too. */
export function keepNotificationsOf(
  push: PushGateway,
  userId: string | null
): Promise<void> {
  return turns.runExclusive(async () => {
    for (const delivery of await push.outstanding()) {
      if (delivery.userId !== userId) {
        await push.withdraw(delivery);
      }
    }

    if (!userId) {
      await push.unregister();
    }
  });
}
