import type { LocalStore } from '@/db/store.types';
import { claimUnannounced } from '@/features/inbox/announced.repository';
import { unreadQuery } from '@/features/inbox/inbox.repository';
import { MUTED } from '@/features/inbox/muted.repository';
import {
  bestSentence,
  formatUnread,
  targetOf,
  wordNotice,
  type Reader
} from '@/features/inbox/notice-format.utils';
import type { PushGateway, PushPayload } from '@/services/push/push';
import type { Notification } from '@ironcue/domain/coaching/notification';
import { t } from 'i18next';

/** More than this at once become one notification. */
const MOST_AT_ONCE = 4;
const SEVERAL = 'several';

function payloadOf(notice: Notification, reader: Reader): PushPayload {
  const { title, body, bests = [], moreBests } = wordNotice(notice, reader);
  const bestLines = bests.map(bestSentence);

  return {
    id: notice.id,
    kind: 'coaching',
    title,
    body: [body, ...bestLines, moreBests].filter(Boolean).join('\n'),
    target: targetOf(notice, reader)
  };
}

function summaryOf(unread: number): PushPayload {
  return {
    id: SEVERAL,
    kind: 'coaching',
    title: t('inbox.several'),
    body: t('inbox.severalBody', { unread: formatUnread(unread) }),
    target: { screen: 'Inbox' }
  };
}

/** Raises what is new in the inbox, and takes back what was read or has left it. True if anything is unread. */
export async function announce(
  push: PushGateway,
  store: LocalStore,
  reader: Reader
): Promise<boolean> {
  const unread = await unreadQuery.read(store);
  const standing = new Set(unread.map(({ id }) => id));

  if (standing.size > 0) {
    standing.add(SEVERAL);
  }

  for (const delivery of await push.outstanding()) {
    const { kind, id } = delivery.payload;

    if (kind === 'coaching' && !standing.has(id)) {
      await push.withdraw(delivery);
    }
  }

  const muted = await store.local.get(MUTED);
  // Muted ones are claimed too, so that switching a kind back on raises nothing old.
  const fresh = (await claimUnannounced(store, unread)).filter(
    ({ event }) => !muted.includes(event.kind)
  );
  const payloads =
    fresh.length > MOST_AT_ONCE
      ? [summaryOf(unread.length)]
      : fresh.map(notice => payloadOf(notice, reader)).reverse();

  for (const payload of payloads) {
    await push.send(reader.id, payload);
  }

  return unread.length > 0;
}
