import type { ServerEvents } from '@server/context';

/** Too short to notice, yet a busy server sends one NOTIFY for many writes. */
const GATHER_MS = 20;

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

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;

    if (soleWriters.size > 0) {
      send(
        [...soleWriters.keys()],
        [...soleWriters.values()].filter(id => id !== undefined)
      );
      soleWriters.clear();
    }
  }

  return {
    add({ userId, signInId }) {
      const alone =
        !soleWriters.has(userId) || soleWriters.get(userId) === signInId;

      soleWriters.set(userId, alone ? signInId : undefined);
      timer ??= setTimeout(flush, GATHER_MS);
    },
    flush
  };
}
