import type { Assignment } from '@ironcue/domain/coaching/assignment';
import type { Context } from '@server/context';
import type { Person } from '@server/features/access/access.types';
import { notify } from '@server/features/notifications/notifications.service';
import type { ServerWrite } from '@server/features/sync/sync.types';

/** One notice for all of `made`, which is earliest first. Nobody is told of their own. */
export function tellOfAssigned(
  context: Context,
  write: ServerWrite,
  from: Person,
  to: string,
  made: Assignment[]
): void {
  const [first] = made;

  if (first && to !== from.userId) {
    notify(context, write, {
      to,
      from,
      event: {
        kind: 'assigned',
        source: first.programme ? 'programme' : 'template',
        name: (first.programme ?? first.workout).name,
        assignmentId: first.id,
        dueDate: first.dueDate,
        count: made.length
      }
    });
  }
}

/** One notice for `first` and any that moved or were cancelled with it. */
export function tellOfRescheduled(
  context: Context,
  write: ServerWrite,
  from: Person,
  to: string,
  {
    first,
    ...change
  }: { first: Assignment; movedTo: string | null; count: number }
): void {
  if (to !== from.userId && change.movedTo !== first.dueDate) {
    notify(context, write, {
      to,
      from,
      event: {
        kind: 'rescheduled',
        name: (change.count > 1 ? first.programme! : first.workout).name,
        dueDate: first.dueDate,
        ...change
      }
    });
  }
}
