import { Unreachable } from '@/services/api/api';
import type { Realtime } from '@/services/realtime/realtime';
import { isProblem, Refusal } from '@ironcue/domain/problems';
import { io } from 'socket.io-client';

const LONGEST_WAIT_MS = 15_000;
const REPLY_WITHIN_MS = 10_000;

export function createSocketRealtime(baseUrl: string): Realtime {
  return {
    connect(token) {
      const socket = io(baseUrl, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnectionDelayMax: LONGEST_WAIT_MS
      });
      let online = true;
      let retry: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO gives up when the server turns it away, which the server
      // also does while its database is down.
      function retryIfGivenUp(): void {
        clearTimeout(retry);

        if (!socket.active) {
          retry = setTimeout(() => socket.connect(), LONGEST_WAIT_MS);
        }
      }

      /** A dead link looks open until a ping is missed. Closing it starts the backoff. */
      function dropLink(): void {
        socket.io.engine.close();
      }

      socket.on('connect_error', retryIfGivenUp);
      socket.on('disconnect', retryIfGivenUp);

      return {
        on(event: string, listener: (...payload: never[]) => void) {
          const hear = listener as (...payload: unknown[]) => void;

          socket.on(event, hear);

          return () => socket.off(event, hear);
        },
        async request(name, body) {
          if (!socket.connected) {
            throw new Unreachable('The socket is not connected.');
          }

          const reply = await socket
            .timeout(REPLY_WITHIN_MS)
            .emitWithAck(name, body)
            .catch((cause: unknown) => {
              if (socket.connected) {
                dropLink();
              }

              throw new Unreachable('The socket gave no reply.', { cause });
            });

          if (!reply.ok) {
            const { code } = reply.error;

            throw new Refusal(isProblem(code) ? code : 'invalid');
          }

          return reply;
        },
        setOnline(now) {
          if (online && !now) {
            dropLink();
          } else if (!online && now && socket.active && !socket.connected) {
            socket.disconnect().connect();
          }

          online = now;
        },
        close() {
          socket.close();
          clearTimeout(retry);
        }
      };
    }
  };
}
