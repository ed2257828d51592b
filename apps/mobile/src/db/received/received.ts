import { createAssignments, type FinishOf } from '@/db/received/assignments';
import {
  createShelvedRecords,
  RECEIVED_KEYS,
  type Arrival,
  type ShelvedRecords
} from '@/db/received/shelved-records';
import type { InTurn } from '@/db/records';
import type { LocalStore, Notifications, Topic } from '@/db/store.types';
import { allWritten, type Values } from '@/db/values';
import type { Notification } from '@ironcue/domain/coaching/notification';
import { compareText } from '@ironcue/domain/collections';
import { monthOf, weekStartOf } from '@ironcue/domain/dates';
import type { Change } from '@ironcue/domain/sync/protocol';
import {
  SERVER_RESOURCE_SCHEMAS,
  SERVER_RESOURCES,
  type ServerRecord,
  type ServerResource
} from '@ironcue/domain/sync/server-resources';

/** Stores the server-written records among `changes`. With `replace`, all that were held go first. */
export type Receive = (changes: Change[], replace: boolean) => Promise<void>;

interface Parts {
  values: Values;
  inTurn: InTurn;
  finishOf: FinishOf;
  notify(topics: ReadonlySet<Topic>): void;
}

type Created = Pick<Notification, 'id' | 'createdAt'>;

function oldestFirst(a: Created, b: Created): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

function createNotifications(
  shelved: ShelvedRecords<Notification>
): Notifications {
  async function newest(
    limit: number,
    unreadOnly: boolean
  ): Promise<Notification[]> {
    const weeks = (await shelved.shelves()).filter(
      ([, unread]) => !unreadOnly || unread > 0
    );
    let found: Notification[] = [];

    for (
      let week = weeks.pop();
      week && found.length < limit;
      week = weeks.pop()
    ) {
      const held = await shelved.read([week[0]]);

      found = found.concat(held.filter(({ readAt }) => !unreadOnly || !readAt));
    }

    return found.sort((a, b) => oldestFirst(b, a)).slice(0, limit);
  }

  return {
    latest: limit => newest(limit, false),
    latestUnread: limit => newest(limit, true),
    unread: async () =>
      (await shelved.shelves()).reduce((sum, [, unread]) => sum + unread, 0)
  };
}

/** The records that only the server writes. Opening reads nothing. */
export function createReceived({
  values,
  inTurn,
  finishOf,
  notify
}: Parts): Pick<LocalStore, ServerResource> & { receive: Receive } {
  const shelved: {
    [Name in ServerResource]: ShelvedRecords<ServerRecord<Name>>;
  } = {
    assignments: createShelvedRecords(values, 'assignments', {
      shelfOf: ({ dueDate }) => monthOf(dueDate)
    }),
    comments: createShelvedRecords(values, 'comments', {
      shelfOf: ({ sessionId }) => sessionId
    }),
    notifications: createShelvedRecords(values, 'notifications', {
      shelfOf: ({ createdAt }) => weekStartOf(createdAt.slice(0, 10), 1),
      counts: ({ readAt }) => !readAt
    })
  };

  function store<Name extends ServerResource>(
    resource: Name,
    changes: Change[]
  ): Promise<void> {
    return shelved[resource].store(
      changes.map(({ id, data }): Arrival<ServerRecord<Name>> => {
        // What only a newer release understands is dropped, like a deletion.
        const parsed: object | undefined =
          data === null
            ? undefined
            : SERVER_RESOURCE_SCHEMAS[resource].safeParse(data).data;

        return {
          id,
          record: parsed ? ({ id, ...parsed } as ServerRecord<Name>) : null
        };
      })
    );
  }

  async function receive(changes: Change[], replace: boolean): Promise<void> {
    const stale = replace ? await values.keys(RECEIVED_KEYS) : [];
    const topics = new Set<Topic>(stale.length > 0 ? SERVER_RESOURCES : []);

    await allWritten(stale.map(key => values.write(key, undefined)));

    for (const resource of SERVER_RESOURCES) {
      const own = changes.filter(change => change.resource === resource);

      if (own.length > 0) {
        await store(resource, own);
        topics.add(resource);
      }
    }

    if (topics.size > 0) {
      notify(topics);
    }
  }

  return {
    assignments: createAssignments(shelved.assignments, values, finishOf),
    comments: {
      of: async sessionId =>
        (await shelved.comments.read([sessionId])).sort(oldestFirst)
    },
    notifications: createNotifications(shelved.notifications),
    receive: (changes, replace) => inTurn(() => receive(changes, replace))
  };
}
