import { markReadSchema } from '@ironcue/domain/coaching/notification';
import type { Context } from '@server/context';
import { markRead } from '@server/features/notifications/notifications.service';
import { route, type Route } from '@server/lib/route';

export function notificationRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'post',
        path: '/notifications/read',
        summary: 'Mark notifications as read',
        body: markReadSchema
      },
      ({ caller, body }) => markRead(context, caller.userId, body)
    )
  ];
}
