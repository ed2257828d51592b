import type { RealtimeConnection } from '@/services/realtime/realtime';
import { backoffMs } from '@/sync/backoff';

interface StandingRequest {
  sendNow(): void;
  sendLater(): void;
  stop(): void;
}

interface Steps<Reply> {
  send(): Promise<Reply>;
  onReply?(reply: Reply): void;
  onFailure?(error: unknown): void;
}

/** Sends now, after each reconnection, and with backoff after a failure. Only the latest attempt is heard. */
export function startStandingRequest<Reply>(
  connection: RealtimeConnection,
  { send, onReply, onFailure }: Steps<Reply>
): StandingRequest {
  const stopListening = connection.on('connect', sendNow);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest: Promise<Reply> | undefined;
  let failures = 0;
  let stopped = false;

  function sendLater(): void {
    clearTimeout(timer);
    timer = setTimeout(sendNow, backoffMs(++failures));
  }

  function sendNow(): void {
    if (stopped) {
      return;
    }

    const attempt = send();

    clearTimeout(timer);
    latest = attempt;
    attempt.then(
      reply => {
        if (attempt === latest) {
          failures = 0;
          onReply?.(reply);
        }
      },
      (error: unknown) => {
        if (attempt === latest) {
          sendLater();
          onFailure?.(error);
        }
      }
    );
  }

  sendNow();

  return {
    sendNow,
    sendLater,
    stop() {
      stopped = true;
      latest = undefined;
      clearTimeout(timer);
      stopListening();
    }
  };
}
