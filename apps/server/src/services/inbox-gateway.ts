import type { PushGateway } from '@server/services/push-gateway';

/** Stores the notification. Its user's devices are then told to pull, and raise it themselves. */
export const inboxGateway: PushGateway = {
  send(userId, payload, { put, now }) {
    put('notifications', userId, {
      ...payload,
      createdAt: now.toISOString(),
      readAt: null
    });
  }
};
