import type { NotificationEvent } from '@ironcue/domain/coaching/notification';
import type { Context } from '@server/context';
import { readPerson } from '@server/features/access/people.repository';
import { findWithdrawnAt } from '@server/features/friends/notices.repository';
import { findNotifications } from '@server/features/notifications/notifications.repository';
import { notify } from '@server/features/notifications/notifications.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { digest } from '@server/lib/digest';

const QUIET_MS = 7 * 24 * 3_600_000;

interface Notice {
  to: string;
  fromId: string;
  event: NotificationEvent;
}

function idOf({ fromId, event }: Notice): string {
  return `${event.kind}.${digest(`${fromId} ${'sessionId' in event ? event.sessionId : ''}`)}`;
}

/**
 * An inbox has one row for each person and thing. One that was taken back in
 * the last week returns as read, so that doing and undoing alerts only once.
 */
export async function notifyOnce(
  context: Context,
  write: ServerWrite,
  notice: Notice
): Promise<void> {
  const { to, fromId, event } = notice;
  const id = idOf(notice);
  const from = await readPerson(write.tx, fromId);
  const withdrawnAt = await findWithdrawnAt(write.tx, to, id);

  if (withdrawnAt && write.now.getTime() - withdrawnAt.getTime() < QUIET_MS) {
    const at = withdrawnAt.toISOString();

    write.put('notifications', to, {
      id,
      fromId,
      fromName: from.name,
      event,
      createdAt: at,
      readAt: at
    });
  } else {
    await notify(context, write, { id, to, from, event });
  }
}

export async function withdraw(
  write: ServerWrite,
  notice: Notice
): Promise<void> {
  for (const { id } of await findNotifications(write.tx, notice.to, [
    idOf(notice)
  ])) {
    write.remove('notifications', notice.to, id);
  }
}
