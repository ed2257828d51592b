import {
  identifierOf,
  type Delivery,
  type PushPayload
} from '@/services/push/push';

export function createFakePush() {
  const held = new Map<string, Delivery>();
  let listener: ((delivery: Delivery) => void) | undefined;
  let unheard: Delivery | undefined;

  const fake = {
    registered: false,
    /** Every call of `send`, in order. */
    sent: [] as PushPayload[],
    /** What is shown or scheduled now. */
    held: (kind?: PushPayload['kind']) =>
      [...held.values()]
        .map(({ payload }) => payload)
        .filter(payload => !kind || payload.kind === kind),
    /** With nobody listening, it is the tap that launches the app. */
    tap(delivery: Delivery) {
      unheard = listener ? undefined : delivery;
      listener?.(delivery);
    },
    async register() {
      fake.registered = true;
    },
    async unregister() {
      fake.registered = false;
    },
    async send(userId: string, payload: PushPayload) {
      fake.sent.push(payload);
      held.set(identifierOf({ userId, payload }), { userId, payload });
    },
    outstanding: async () => [...held.values()],
    withdraw: async (delivery: Delivery) =>
      void held.delete(identifierOf(delivery)),
    onOpen(next: (delivery: Delivery) => void) {
      listener = next;

      if (unheard) {
        fake.tap(unheard);
      }

      return () => {
        listener = undefined;
      };
    },
    onWake() {}
  };

  return fake;
}
