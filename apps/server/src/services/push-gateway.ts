import type { Notification } from '@ironcue/domain/coaching/notification';
import type { ServerWrite } from '@server/features/sync/sync.types';

type PushPayload = Omit<Notification, 'createdAt' | 'readAt'>;

/** The server's half. `register()` is the device's, and needs no call here without a vendor. */
export interface PushGateway {
  /** Joins the write that caused it, so that neither commits without the other. */
  send(userId: string, payload: PushPayload, cause: ServerWrite): void;
}
