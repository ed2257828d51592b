import { Unreachable } from '@/services/api/api';
import type {
  Realtime,
  RealtimeConnection
} from '@/services/realtime/realtime';

const RETRY_MS = 5000;

/** Keeps the socket's code out of start-up. Until it is there, a connection is disconnected. */
export function lazyRealtime(load: () => Promise<Realtime>): Realtime {
  return {
    connect(token) {
      const waiting = new Set<() => void>();
      let connection: RealtimeConnection | undefined;
      let online = true;
      let closed = false;
      let retry: ReturnType<typeof setTimeout> | undefined;

      async function open(): Promise<void> {
        const realtime = await load().catch(() => undefined);

        if (closed) {
          return;
        }

        if (realtime) {
          connection = realtime.connect(token);
          waiting.forEach(listen => listen());
          connection.setOnline(online);
        } else {
          retry = setTimeout(open, RETRY_MS);
        }
      }

      void open();

      return {
        on(event, listener) {
          let stop: (() => void) | undefined;

          function listen(): void {
            stop = connection?.on(event, listener);
          }

          waiting.add(listen);
          listen();

          return () => {
            waiting.delete(listen);
            stop?.();
          };
        },
        request: (name, body) =>
          connection?.request(name, body) ??
          Promise.reject(new Unreachable('The socket has not loaded.')),
        setOnline(now) {
          online = now;
          connection?.setOnline(now);
        },
        close() {
          closed = true;
          clearTimeout(retry);
          connection?.close();
        }
      };
    }
  };
}
