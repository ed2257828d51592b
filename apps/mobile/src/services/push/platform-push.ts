import { raise, takeBack } from '@/services/notifications/phone-notifications';
import {
  deliverySchema,
  identifierOf,
  type Delivery,
  type PushGateway
} from '@/services/push/push';
import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync
} from 'expo-background-task';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';

const TASK = 'check-for-news';
/** The least that the systems accept. They choose the real time. */
const WAKE_MINUTES = 15;

function deliveryIn({ content }: NotificationRequest): Delivery | undefined {
  return deliverySchema.safeParse(content.data).data;
}

export function createPlatformPush(): PushGateway {
  let lastTap: string | undefined;

  // The app's one handler. A rest alarm is no delivery: the open app rings by itself.
  setNotificationHandler({
    async handleNotification({ request }) {
      const show = deliveryIn(request) !== undefined;

      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: false,
        shouldSetBadge: false
      };
    }
  });

  return {
    register: () => registerTaskAsync(TASK, { minimumInterval: WAKE_MINUTES }),
    unregister: () => unregisterTaskAsync(TASK),
    send(userId, payload) {
      const { kind, title, body, atMs } = payload;
      const data = { userId, payload };

      return raise({
        identifier: identifierOf(data),
        content: { title, body, data, sound: true },
        channel: {
          channelId: kind,
          name: t(`inbox.channels.${kind}`),
          importance: AndroidImportance.DEFAULT
        },
        atMs
      });
    },
    async outstanding() {
      // In this order, one that fires in between is not overlooked.
      const waiting = await getAllScheduledNotificationsAsync();
      const shown = await getPresentedNotificationsAsync();

      return [...waiting, ...shown.map(({ request }) => request)].flatMap(
        request => deliveryIn(request) ?? []
      );
    },
    withdraw: delivery => takeBack(identifierOf(delivery)),
    onOpen(listener) {
      function hear({ notification }: NotificationResponse): void {
        const delivery = deliveryIn(notification.request);
        // A launching tap can come both as the last response and as an event.
        const tap = `${notification.request.identifier} ${notification.date}`;

        clearLastNotificationResponse();

        if (delivery && tap !== lastTap) {
          lastTap = tap;
          listener(delivery);
        }
      }

      const subscription = addNotificationResponseReceivedListener(hear);
      const launching = getLastNotificationResponse();

      if (launching) {
        hear(launching);
      }

      return () => subscription.remove();
    },
    onWake(task) {
      defineTask(TASK, async () => {
        try {
          await task();

          return BackgroundTaskResult.Success;
        } catch (error) {
          console.error('The background check failed.', error);

          return BackgroundTaskResult.Failed;
        }
      });
    }
  };
}
