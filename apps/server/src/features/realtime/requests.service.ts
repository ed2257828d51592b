import { LIMITS } from '@ironcue/domain/limits';
import type { Acknowledgement } from '@ironcue/domain/live/protocol';
import { Refusal } from '@ironcue/domain/problems';
import type {
  DeviceSocket,
  Handlers
} from '@server/features/realtime/realtime.types';
import { describeError } from '@server/lib/errors';
import type { Logger } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ZodError } from 'zod';

export type Throttle = (userId: string) => Promise<unknown>;

/** Counted in memory, since a flood must not reach the database. */
export function createThrottle(): Throttle {
  const { count, seconds } = LIMITS.socketMessages;
  const limiter = new RateLimiterMemory({ points: count, duration: seconds });

  return userId =>
    limiter.consume(userId).catch(() => {
      throw new Refusal('rate_limited');
    });
}

function bytesOf(args: unknown[]): number {
  try {
    return Buffer.byteLength(JSON.stringify(args));
  } catch {
    // JSON can be read to a depth at which writing it overflows the stack.
    throw new Refusal('malformed');
  }
}

interface Options {
  logger: Logger;
  throttle: Throttle;
  /** Runs after the socket's last request. */
  onGone(): Promise<unknown>;
}

/** Handles a socket's requests in the order sent, and acknowledges each that asks for it. */
export function serveRequests(
  socket: DeviceSocket,
  handlers: Handlers,
  { logger, throttle, onGone }: Options
): void {
  const byName = new Map<unknown, Handlers[keyof Handlers]>(
    Object.entries(handlers)
  );
  let last: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = last.then(work);

    last = turn.catch(() => undefined);

    return turn;
  }

  async function handle(name: unknown, args: unknown[]): Promise<object> {
    const handler = byName.get(name);

    await throttle(socket.data.userId);

    if (bytesOf(args) > LIMITS.socketMessageBytes) {
      throw new Refusal('message_too_large');
    }

    if (!handler) {
      throw new Refusal('malformed');
    }

    const reply = inTurn<object>(() => handler(args[0]));

    // It closed while this was being counted, so its clean-up has gone ahead.
    if (socket.disconnected) {
      void inTurn(onGone);
    }

    return reply;
  }

  function refuse(err: unknown): Acknowledgement<object> {
    if (err instanceof Refusal || err instanceof ZodError) {
      return { error: describeError(err) };
    }

    logger.error({ err }, 'socket request failed');

    return { error: describeError(new Refusal('unavailable')) };
  }

  socket.onAny(async (name: unknown, ...args: unknown[]) => {
    const acknowledge = args.at(-1);
    const reply = await handle(name, args).then(
      result => ({ ok: true, ...result }),
      refuse
    );

    if (typeof acknowledge === 'function') {
      acknowledge(reply);
    }
  });
  socket.on('disconnect', () => void inTurn(onGone));
}
