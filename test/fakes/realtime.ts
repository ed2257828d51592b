import { Unreachable } from '@/services/api/api';
import type {
  RealtimeConnection,
  RealtimeEvents
} from '@/services/realtime/realtime';
import { EventEmitter } from 'node:events';

export function createFakeRealtime() {
  const connections = new Set<EventEmitter>();
  const handlers = new Map();

  return {
    connect(_token?: string): RealtimeConnection {
      const emitter = new EventEmitter().setMaxListeners(0);

      connections.add(emitter);

      return {
        on(event, listener) {
          emitter.on(event, listener);

          return () => void emitter.off(event, listener);
        },
        async request(name, body) {
          if (!handlers.has(name)) {
            throw new Unreachable(`Nothing answers ${name}.`);
          }

          return handlers.get(name)(body);
        },
        setOnline: () => undefined,
        close: () => void connections.delete(emitter)
      };
    },
    /** Reaches every open connection, as if the server had sent it. */
    emit(event: keyof RealtimeEvents, ...payload: unknown[]) {
      connections.forEach(emitter => emitter.emit(event, ...payload));
    },
    /** Answers a request in the server's place. */
    handle(name: string, handler: (body) => unknown) {
      handlers.set(name, handler);
    }
  };
}
