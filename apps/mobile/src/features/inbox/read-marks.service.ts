import {
  forgetMarks,
  onInboxChange,
  postMarks,
  readMarks
} from '@/features/inbox/inbox.repository';
import { carryOn } from '@/lib/carry-on';
import type { Account } from '@/providers/account-context';
import { onPulled } from '@/sync/waits';
import { Mutex } from 'async-mutex';

/** Tells the server what was read here: at once, and after each pull until it knows. */
export function sendReadMarks({
  api,
  store,
  sync
}: Omit<Account, 'connection'>): () => void {
  const turns = new Mutex();
  let stopped = false;

  async function send(): Promise<void> {
    const marks = !stopped && (await readMarks(store));

    if (marks) {
      await postMarks(api, marks);

      const { lastSyncedAt } = sync.state();

      await sync.syncNow();

      // Until the pulled records say so too, the marks keep them read.
      if (sync.state().lastSyncedAt !== lastSyncedAt) {
        await forgetMarks(store, marks);
      }
    }
  }

  function check(): void {
    turns.runExclusive(send).catch(carryOn);
  }

  const subscriptions = [
    onInboxChange(store, ({ marked }) => marked && check()),
    onPulled(sync, check)
  ];

  check();

  return () => {
    stopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
