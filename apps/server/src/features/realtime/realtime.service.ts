import { LIMITS } from '@ironcue/domain/limits';
import type { DeviceEvents } from '@ironcue/domain/live/protocol';
import { Refusal } from '@ironcue/domain/problems';
import type { Context, ServerEvents } from '@server/context';
import { openSocketAdapter } from '@server/db/socket-adapter';
import { createHub } from '@server/features/live/hub.service';
import { serveLive } from '@server/features/live/live.service';
import type { Signal } from '@server/features/live/live.types';
import { createAnnouncer } from '@server/features/realtime/announcer.utils';
import type {
  DeviceSocket,
  PeerEvents
} from '@server/features/realtime/realtime.types';
import { createThrottle } from '@server/features/realtime/requests.service';
import { describeError } from '@server/lib/errors';
import type { Authenticate, Caller } from '@server/lib/route';
import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';

interface Realtime {
  /** Devices reconnect by themselves, to another server if there is one. */
  dropSockets(): void;
  close(): Promise<void>;
}

/** Up to here an oversized message is read, so that it can be refused by name. */
const LARGEST_FRAME_BYTES = 16 * LIMITS.socketMessageBytes;

const userRoom = (id: string): string => `user:${id}`;
const signInRoom = (id: string): string => `sign-in:${id}`;

function tokenOf({ handshake }: Pick<Socket, 'handshake'>): string | undefined {
  const { token } = handshake.auth;

  return typeof token === 'string' ? token : undefined;
}

export async function attachRealtime(
  http: HttpServer,
  context: Context,
  authenticate: Authenticate
): Promise<Realtime> {
  const { events, logger } = context;
  const { adapter, close: closeAdapter } = await openSocketAdapter(
    context,
    catchUp
  );
  const io = new Server<object, DeviceEvents, PeerEvents, Caller>(http, {
    adapter,
    transports: ['websocket'],
    maxHttpBufferSize: LARGEST_FRAME_BYTES,
    serveClient: false
  });
  const throttle = createThrottle();
  let closed = false;

  const hub = createHub(context, signals => {
    if (!closed) {
      io.serverSideEmit('signals', signals);
      hearSignals(signals);
    }
  });
  // Live rooms ride on the notice that every write sends anyway.
  const announcer = createAnnouncer((userIds, signInIds) => {
    io.serverSideEmit('changed', userIds, signInIds);
    hearChanged(userIds, signInIds);
  });

  function hearSignals(signals: Signal[]): void {
    signals.forEach(signal =>
      hub.signals.emit(signal.userId, 'type' in signal ? signal : undefined)
    );
  }

  function hearChanged(userIds: string[], signInIds: string[]): void {
    io.local
      .to(userIds.map(userRoom))
      .except(signInIds.map(signInRoom))
      .emit('changed');
    userIds.forEach(userId => hub.signals.emit(userId, 'written'));
  }

  async function checkSignIn(socket: DeviceSocket): Promise<void> {
    await authenticate(tokenOf(socket)).catch((error: unknown) =>
      // Closing only the transport has the device come back soon.
      error instanceof Refusal ? socket.disconnect(true) : socket.conn.close()
    );
  }

  /** Makes up for whatever this server failed to hear or to tell. */
  function catchUp(): void {
    if (!closed) {
      io.emit('changed');
      hub.signals.eventNames().forEach(userId => hub.signals.emit(userId));
      io.sockets.sockets.forEach(checkSignIn);
    }
  }

  io.on('signals', hearSignals).on('changed', hearChanged);

  io.use(async (socket, next) => {
    try {
      socket.data = await authenticate(tokenOf(socket));

      const open = io.sockets.adapter.rooms.get(userRoom(socket.data.userId));

      // Each socket reads for itself, so many would multiply the cost of one write.
      if (open && open.size >= LIMITS.userSockets) {
        throw new Refusal('rate_limited');
      }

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
    serveLive(hub, socket, throttle);
    await socket.join([
      userRoom(socket.data.userId),
      signInRoom(socket.data.signInId)
    ]);
    // A sign-in that ended during the handshake found no socket in its room.
    await checkSignIn(socket);
  });

  function disconnect(...[{ signInIds }]: ServerEvents['signInsEnded']): void {
    // To Socket.IO, no rooms means everyone.
    if (signInIds.length > 0) {
      io.in(signInIds.map(signInRoom)).disconnectSockets(true);
    }
  }

  function disconnectAll(): void {
    io.disconnectSockets(true);
  }

  events
    .on('recordsChanged', announcer.add)
    .on('signInsEnded', disconnect)
    .on('allSignInsEnded', disconnectAll)
    .on('signedOut', hub.signal);

  return {
    dropSockets: () => io.engine.close(),
    async close() {
      events
        .off('recordsChanged', announcer.add)
        .off('signInsEnded', disconnect)
        .off('allSignInsEnded', disconnectAll)
        .off('signedOut', hub.signal);
      announcer.flush();
      closed = true;
      await io.close();
      await closeAdapter();
    }
  };
}
