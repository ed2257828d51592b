import type {
  MarkRead,
  NotificationEvent
} from '@ironcue/domain/coaching/notification';
import type { Context } from '@server/context';
import type {
  LinkedClient,
  Person
} from '@server/features/access/access.types';
import {
  findOutOfSight,
  findUnread
} from '@server/features/notifications/notifications.repository';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { randomUUID } from 'node:crypto';

interface Notice {
  to: string;
  from: Pick<Person, 'userId' | 'name'>;
  event: NotificationEvent;
  /** For one that must be found again. */
  id?: string;
}

export function notify(
  { push }: Context,
  write: ServerWrite,
  { to, from, event, id = randomUUID() }: Notice
): void {
  push.send(to, { id, fromId: from.userId, fromName: from.name, event }, write);
}

/** Takes back what a trainer was told of sessions that they can no longer see. */
export async function withdrawOutOfSight(
  write: ServerWrite,
  client: LinkedClient,
  sessionIds?: string[]
): Promise<void> {
  for (const id of await findOutOfSight(write.tx, client, sessionIds)) {
    write.remove('notifications', client.link.trainerId, id);
  }
}

export function markRead(
  context: Context,
  userId: string,
  which: MarkRead
): Promise<void> {
  return writeAsServer(context, [userId], async ({ tx, now, put }) => {
    for (const notification of await findUnread(tx, userId, which)) {
      put('notifications', userId, {
        ...notification,
        readAt: now.toISOString()
      });
    }
  });
}
