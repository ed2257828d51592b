import { attempt } from '@/components/ui/toast';
import {
  markRead,
  noticesQuery,
  unreadCountQuery,
  unreadQuery,
  type Notice
} from '@/features/inbox/inbox.repository';
import { targetOf } from '@/features/inbox/notice-format.utils';
import { actionFor } from '@/features/inbox/open-target.utils';
import { carryOn } from '@/lib/carry-on';
import { useStore, useUser } from '@/providers/account-context';
import { useStoreQuery } from '@/providers/store-query';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

const PAGE = 30;

interface Inbox {
  notices: Notice[] | undefined;
  showOlder(): void;
  open(notice: Notice): void;
  markOne(notice: Notice): void;
  markAll(): void;
}

export function useUnreadCount(): number {
  return useStoreQuery(unreadCountQuery) ?? 0;
}

export function useInbox(): Inbox {
  const store = useStore();
  const user = useUser();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE);
  const notices = useStoreQuery(noticesQuery(limit), { keepPrevious: true });

  function markOne({ id, unread }: Notice): void {
    if (unread) {
      void attempt(() => markRead(store, { ids: [id] }));
    }
  }

  return {
    notices,
    markOne,
    showOlder() {
      if (notices?.length === limit) {
        setLimit(limit * 2);
      }
    },
    open(notice) {
      navigation.dispatch(actionFor(targetOf(notice, user)));
      markOne(notice);
    },
    markAll() {
      const upTo = notices?.[0]?.createdAt;

      if (upTo) {
        void attempt(() => markRead(store, { upTo }));
      }
    }
  };
}

/** Marks what the inbox says of a session as read, while the user is looking at that session. */
export function useReadOnView(sessionId: string, clientId?: string): void {
  const store = useStore();
  const unread = useStoreQuery(unreadQuery);
  const onTop = useIsFocused();
  const inView = useSyncExternalStore(
    listener => focusManager.subscribe(listener),
    () => focusManager.isFocused()
  );

  useEffect(() => {
    // Ids are per owner, and all that a trainer hears of a session comes from its owner.
    const ids = (unread ?? [])
      .filter(
        ({ fromId, event }) =>
          'sessionId' in event &&
          event.sessionId === sessionId &&
          (!clientId || fromId === clientId)
      )
      .map(({ id }) => id);

    if (onTop && inView && ids.length > 0) {
      markRead(store, { ids }).catch(carryOn);
    }
  }, [store, unread, onTop, inView, sessionId, clientId]);
}
