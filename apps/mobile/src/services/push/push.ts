import { z } from 'zod';

const sessionSchema = z.object({
  sessionId: z.string(),
  comments: z.literal(true).optional()
});

/** The screen that a notification opens. */
const targetSchema = z.union([
  z.object({
    screen: z.enum([
      'Today',
      'Social',
      'Clients',
      'Inbox',
      'Schedule',
      'Friends'
    ])
  }),
  sessionSchema.extend({ screen: z.literal('SessionDetail') }),
  z.object({ screen: z.literal('Client'), clientId: z.string() }),
  sessionSchema.extend({
    screen: z.literal('ClientSession'),
    clientId: z.string()
  })
]);

const payloadSchema = z.object({
  /** Sending the same id again replaces the notification. */
  id: z.string(),
  kind: z.enum(['coaching', 'reminder']),
  title: z.string(),
  body: z.string(),
  target: targetSchema,
  /** At once if left out. */
  atMs: z.number().optional()
});

/** The system keeps these across releases, so they are checked on the way back. */
export const deliverySchema = z.object({
  userId: z.string(),
  payload: payloadSchema
});

export type PushTarget = z.output<typeof targetSchema>;
export type PushPayload = z.output<typeof payloadSchema>;
export type Delivery = z.output<typeof deliverySchema>;

/** The device's half. The server's half stores a notification and has the device pull it. */
export interface PushGateway {
  /** Has the system wake the closed app now and then, where it can. */
  register(): Promise<void>;
  unregister(): Promise<void>;
  /** Raises a notification on this device, if the user allows them. */
  send(userId: string, payload: PushPayload): Promise<void>;
  /** What is shown, or waiting for its time. */
  outstanding(): Promise<Delivery[]>;
  withdraw(delivery: Delivery): Promise<void>;
  /** Hears each tap once, the one that launched the app included. */
  onOpen(listener: (delivery: Delivery) => void): () => void;
  /** What to do when woken. Call it as the bundle loads: no screen may mount. */
  onWake(task: () => Promise<void>): void;
}

export function identifierOf({ userId, payload }: Delivery): string {
  return `${userId}.${payload.id}`;
}
