export interface RealtimeEvents {
  /** Also after each reconnection, when events may have been missed. */
  connect(): void;
  /** Another device wrote: time to pull. */
  changed(): void;
}

export interface RealtimeConnection {
  on<Name extends keyof RealtimeEvents>(
    event: Name,
    listener: RealtimeEvents[Name]
  ): () => void;
  close(): void;
}

export interface Realtime {
  /** Reconnects by itself, with backoff, until closed. */
  connect(token: string): RealtimeConnection;
}
