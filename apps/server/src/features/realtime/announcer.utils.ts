import type { ServerEvents } from '@server/context';

/** The least time between two notices, so a busy server sends one for many writes. */
const GAP_MS = 20;

interface Announcer {
  add(...event: ServerEvents['recordsChanged']): void;
  flush(): void;
}

/** Gathers whose records changed, and the sign-ins that need no telling. */
export function createAnnouncer(
  send: (userIds: string[], exceptSignInIds: string[]) => void
): Announcer {
  const soleWriters = new Map<string, string | undefined>();
  let timer: NodeJS.Timeout | undefined;
  let sentAtMs = -Infinity;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;

    if (soleWriters.size > 0) {
      send(
        [...soleWriters.keys()],
        [...soleWriters.values()].filter(id => id !== undefined)
      );
      soleWriters.clear();
      sentAtMs = performance.now();
    }
  }

  return {
    add({ userId, signInId }) {
      const alone =
        !soleWriters.has(userId) || soleWriters.get(userId) === signInId;

      soleWriters.set(userId, alone ? signInId : undefined);
      timer ??= setTimeout(
        flush,
        Math.max(0, sentAtMs + GAP_MS - performance.now())
      );
    },
    flush
  };
}
