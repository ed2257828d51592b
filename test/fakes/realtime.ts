import type {
  RealtimeConnection,
  RealtimeEvents
} from '@/services/realtime/realtime';
import { EventEmitter } from 'node:events';

export function createFakeRealtime() {
  const connections = new Set<EventEmitter>();

  return {
    connect(_token?: string): RealtimeConnection {
      const emitter = new EventEmitter();

      connections.add(emitter);

      return {
        on(event, listener) {
          emitter.on(event, listener);

          return () => void emitter.off(event, listener);
        },
        close: () => void connections.delete(emitter)
      };
    },
    /** Reaches every open connection, as if the server had sent it. */
    emit(event: keyof RealtimeEvents) {
      connections.forEach(emitter => emitter.emit(event));
    }
  };
}
