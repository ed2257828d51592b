import type { PushGateway } from '@/services/push/push';

const MOST_KEPT = 50;

export interface PushCall {
  number: number;
  call: string;
  detail?: string;
}

export interface LocalPush extends PushGateway {
  /** Newest first. */
  calls(): PushCall[];
}

/** Raises local notifications through the platform's gateway, and logs each call. */
export function createLocalPush(platform: PushGateway): LocalPush {
  let calls: PushCall[] = [];

  function log(call: string, detail?: string): void {
    const number = (calls[0]?.number ?? 0) + 1;

    calls = [{ number, call, detail }, ...calls].slice(0, MOST_KEPT);
  }

  return {
    ...platform,
    calls: () => calls,
    register() {
      log('register');

      return platform.register();
    },
    unregister() {
      log('unregister');

      return platform.unregister();
    },
    send(userId, payload) {
      const { title, body, atMs } = payload;
      const when = atMs ? new Date(atMs).toLocaleString() : 'now';

      log(`send · ${title}`, `${body}\nTo ${userId}, ${when}`);

      return platform.send(userId, payload);
    },
    withdraw(delivery) {
      log(`withdraw · ${delivery.payload.title}`);

      return platform.withdraw(delivery);
    }
  };
}
