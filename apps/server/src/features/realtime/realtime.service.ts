import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import type { Context, ServerEvents } from '@server/context';
import { openSocketAdapter } from '@server/db/socket-adapter';
import { createAnnouncer } from '@server/features/realtime/announcer.utils';
import { describeError } from '@server/lib/errors';
import type { Authenticate, Caller } from '@server/lib/route';
import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';

interface Realtime {
  /** Devices reconnect by themselves, to another server if there is one. */
  dropSockets(): void;
  close(): Promise<void>;
}

interface DeviceEvents {
  changed(): void;
}

const userRoom = (id: string): string => `user:${id}`;
const signInRoom = (id: string): string => `sign-in:${id}`;

function tokenOf({ handshake }: Pick<Socket, 'handshake'>): string | undefined {
  const { token } = handshake.auth;

  return typeof token === 'string' ? token : undefined;
}

export async function attachRealtime(
  http: HttpServer,
  { events, logger, settings }: Context,
  authenticate: Authenticate
): Promise<Realtime> {
  const { adapter, close: closeAdapter } = await openSocketAdapter(
    settings.DATABASE_URL,
    logger
  );
  const io = new Server<object, DeviceEvents, object, Caller>(http, {
    adapter,
    transports: ['websocket'],
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    serveClient: false
  });

  io.use(async (socket, next) => {
    try {
      socket.data = await authenticate(tokenOf(socket));
      next();
    } catch (err) {
      const refusal = err instanceof Refusal ? err : new Refusal('unavailable');

      if (refusal !== err) {
        logger.error({ err }, 'socket sign-in failed');
      }

      next(Object.assign(refusal, { data: { error: describeError(refusal) } }));
    }
  });

  io.on('connection', async socket => {
    await socket.join([
      userRoom(socket.data.userId),
      signInRoom(socket.data.signInId)
    ]);
    // A sign-in that ended during the handshake found no socket in its room.
    await authenticate(tokenOf(socket)).catch(() => socket.disconnect(true));
  });

  const announcer = createAnnouncer((userIds, signInIds) =>
    io
      .to(userIds.map(userRoom))
      .except(signInIds.map(signInRoom))
      .emit('changed')
  );

  function disconnect(...[{ signInIds }]: ServerEvents['signInsEnded']): void {
    // To Socket.IO, no rooms means everyone.
    if (signInIds.length > 0) {
      io.in(signInIds.map(signInRoom)).disconnectSockets(true);
    }
  }

  events.on('recordsChanged', announcer.add).on('signInsEnded', disconnect);

  return {
    dropSockets: () => io.engine.close(),
    async close() {
      events
        .off('recordsChanged', announcer.add)
        .off('signInsEnded', disconnect);
      announcer.flush();
      await io.close();
      await closeAdapter();
    }
  };
}
