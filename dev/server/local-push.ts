import { inboxGateway } from '@server/services/inbox-gateway';
import type { PushGateway } from '@server/services/push-gateway';

/** The real gateway, with a line for each call. */
export function createLocalPush(log: (line: string) => void): PushGateway {
  return {
    send(userId, payload, cause) {
      log(
        `Push to ${userId}: ${payload.event.kind} from ${JSON.stringify(payload.fromName)}`
      );
      inboxGateway.send(userId, payload, cause);
    }
  };
}
