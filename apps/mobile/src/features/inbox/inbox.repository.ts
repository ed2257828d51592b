import type {
  LocalStore,
  LocalValue,
  StoreQuery,
  Topic
} from '@/db/store.types';
import { localTopic } from '@/db/topics';
import type { Api } from '@/services/api/api';
import type {
  MarkRead,
  Notification
} from '@ironcue/domain/coaching/notification';
import { LIMITS } from '@ironcue/domain/limits';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

/** More than a count ever shows. */
const UNREAD_LOOKED_AT = 200;

const marksSchema = z.object({ ids: z.array(z.string()), upTo: z.string() });

type Marks = z.output<typeof marksSchema>;

/** What was read here and is not yet read in the pulled records. */
export const MARKS: LocalValue<Marks> = {
  key: 'inbox-read',
  schema: marksSchema,
  initial: { ids: [], upTo: '' }
};

const MARKS_TOPIC = localTopic(MARKS);
const TOPICS: Topic[] = ['notifications', MARKS_TOPIC];

export type Notice = Notification & { unread: boolean };

function isUnread(
  { id, createdAt, readAt }: Notification,
  { ids, upTo }: Marks
): boolean {
  return !readAt && createdAt > upTo && !ids.includes(id);
}

export function noticesQuery(limit: number): StoreQuery<Notice[]> {
  return {
    key: ['inbox', 'latest', limit],
    topics: TOPICS,
    async read({ notifications, local }) {
      const marks = await local.get(MARKS);

      return (await notifications.latest(limit)).map(notice => ({
        ...notice,
        unread: isUnread(notice, marks)
      }));
    }
  };
}

/** The newest unread ones, newest first. */
export const unreadQuery: StoreQuery<Notification[]> = {
  key: ['inbox', 'unread'],
  topics: TOPICS,
  async read({ notifications, local }) {
    const marks = await local.get(MARKS);
    const pulled = await notifications.latestUnread(
      UNREAD_LOOKED_AT + marks.ids.length
    );

    return pulled.filter(notice => isUnread(notice, marks));
  }
};

export const unreadCountQuery: StoreQuery<number> = {
  key: ['inbox', 'count'],
  topics: TOPICS,
  read: async store =>
    (await readMarks(store))
      ? (await unreadQuery.read(store)).length
      : store.notifications.unread()
};

export function onInboxChange(
  store: LocalStore,
  listener: (change: { marked: boolean }) => void
): () => void {
  return store.subscribe(written => {
    if (TOPICS.some(topic => written.has(topic))) {
      listener({ marked: written.has(MARKS_TOPIC) });
    }
  });
}

// Each of two quick taps must start from the other's result.
const changes = new Mutex();

function changeMarks(
  { local }: LocalStore,
  change: (marks: Marks) => Marks
): Promise<void> {
  return changes.runExclusive(async () =>
    local.set(MARKS, change(await local.get(MARKS)))
  );
}

/** Takes effect on this device at once, with or without a network. */
export function markRead(store: LocalStore, which: MarkRead): Promise<void> {
  return changeMarks(store, ({ ids, upTo }) =>
    'ids' in which
      ? { ids: [...new Set([...ids, ...which.ids])], upTo }
      : { ids, upTo: which.upTo }
  );
}

/** Whoever starts a workout has heard that it was assigned. */
export async function markAssignedRead(
  store: LocalStore,
  assignmentId: string
): Promise<void> {
  const ids = (await unreadQuery.read(store))
    .filter(
      ({ event }) =>
        event.kind === 'assigned' && event.assignmentId === assignmentId
    )
    .map(({ id }) => id);

  if (ids.length > 0) {
    await markRead(store, { ids });
  }
}

/** As many as one request takes, or null if there are none. */
export async function readMarks({ local }: LocalStore): Promise<Marks | null> {
  const { ids, upTo } = await local.get(MARKS);

  return ids.length > 0 || upTo
    ? { ids: ids.slice(0, LIMITS.pageSize), upTo }
    : null;
}

export async function postMarks(api: Api, { ids, upTo }: Marks): Promise<void> {
  const post = (body: MarkRead): Promise<void> =>
    api.request({ method: 'POST', path: '/notifications/read', body });

  await Promise.all([ids.length > 0 && post({ ids }), upTo && post({ upTo })]);
}

export function forgetMarks(store: LocalStore, sent: Marks): Promise<void> {
  return changeMarks(store, ({ ids, upTo }) => ({
    ids: ids.filter(id => !sent.ids.includes(id)),
    upTo: upTo === sent.upTo ? '' : upTo
  }));
}
