import type { Realtime } from '@/services/realtime/realtime';
import { io } from 'socket.io-client';

const LONGEST_WAIT_MS = 15_000;

export function createSocketRealtime(baseUrl: string): Realtime {
  return {
    connect(token) {
      const socket = io(baseUrl, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnectionDelayMax: LONGEST_WAIT_MS
      });
      let retry: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO gives up when the server turns it away, which the server
      // also does while its database is down.
      function retryIfGivenUp(): void {
        clearTimeout(retry);

        if (!socket.active) {
          retry = setTimeout(() => socket.connect(), LONGEST_WAIT_MS);
        }
      }

      socket.on('connect_error', retryIfGivenUp);
      socket.on('disconnect', retryIfGivenUp);

      return {
        on(event: string, listener: () => void) {
          socket.on(event, listener);

          return () => socket.off(event, listener);
        },
        close() {
          socket.close();
          clearTimeout(retry);
        }
      };
    }
  };
}
