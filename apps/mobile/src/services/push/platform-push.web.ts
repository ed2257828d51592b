import { show } from '@/services/notifications/browser-notifications';
import {
  identifierOf,
  type Delivery,
  type PushGateway
} from '@/services/push/push';

/** A computer's sleep holds timers back, and by then the words may be wrong. */
const TOO_LATE_MS = 3_600_000;

/** Without a push service nothing wakes a closed page, so all of this lasts only while it is open. */
export function createPlatformPush(): PushGateway {
  const held = new Map<string, { delivery: Delivery; end(): void }>();
  const listeners = new Set<(delivery: Delivery) => void>();

  function withdraw(delivery: Delivery): void {
    held.get(identifierOf(delivery))?.end();
    held.delete(identifierOf(delivery));
  }

  function raise(delivery: Delivery): void {
    const { title, body, atMs = Date.now() } = delivery.payload;
    const tag = identifierOf(delivery);
    const shown = Date.now() - atMs < TOO_LATE_MS && show(title, { body, tag });

    if (shown) {
      held.set(tag, { delivery, end: () => shown.close() });

      shown.onclick = () => {
        window.focus();
        withdraw(delivery);
        listeners.forEach(listener => listener(delivery));
      };
    }
  }

  // The next page could neither open nor withdraw what this one showed.
  window.addEventListener('pagehide', () =>
    held.forEach(({ delivery }) => withdraw(delivery))
  );

  return {
    register: async () => undefined,
    unregister: async () => undefined,
    onWake: () => undefined,
    async send(userId, payload) {
      const delivery = { userId, payload };

      withdraw(delivery);

      if (payload.atMs === undefined) {
        raise(delivery);
      } else {
        const timer = setTimeout(raise, payload.atMs - Date.now(), delivery);

        held.set(identifierOf(delivery), {
          delivery,
          end: () => clearTimeout(timer)
        });
      }
    },
    outstanding: async () => [...held.values()].map(({ delivery }) => delivery),
    withdraw: async delivery => withdraw(delivery),
    onOpen(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    }
  };
}
