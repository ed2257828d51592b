import type { DeviceEvents, Requests } from '@ironcue/domain/live/protocol';
import type { Socket } from 'socket.io-client';

export interface RealtimeEvents extends DeviceEvents {
  /** Also after each reconnection, when events may have been missed. */
  connect(): void;
  disconnect(reason: Socket.DisconnectReason): void;
}

export interface RealtimeConnection {
  on<Name extends keyof RealtimeEvents>(
    event: Name,
    listener: RealtimeEvents[Name]
  ): () => void;
  /** Never queued: rejects with Unreachable while disconnected, or with the server's Refusal. */
  request<Name extends keyof Requests>(
    name: Name,
    body: Requests[Name][0]
  ): Promise<Requests[Name][1]>;
  /** What the device says of its network, so that neither a loss nor a return waits for a timer. */
  setOnline(online: boolean): void;
  close(): void;
}

export interface Realtime {
  /** Reconnects by itself, with backoff, until closed. */
  connect(token: string): RealtimeConnection;
}
