import type { LocalStore, LocalValue } from '@/db/store.types';
import type { Notification } from '@ironcue/domain/coaching/notification';
import { z } from 'zod';

/** A notification can commit after one that was stamped later. */
const OVERLAP_MS = 3_600_000;

const seenSchema = z.array(z.object({ id: z.string(), atMs: z.number() }));

type Seen = z.output<typeof seenSchema>;

/** The newest that this device has dealt with. Null before its first look. */
export const ANNOUNCED: LocalValue<Seen | null> = {
  key: 'inbox-announced',
  schema: seenSchema.nullable(),
  initial: null
};

function horizonOf(seen: Seen): number {
  return Math.max(...seen.map(({ atMs }) => atMs)) - OVERLAP_MS;
}

/** Returns each notification once, and none of those there at the first look. */
export async function claimUnannounced(
  { local }: LocalStore,
  unread: Notification[]
): Promise<Notification[]> {
  const stored = await local.get(ANNOUNCED);
  const before = stored ?? [];
  // A workout that is moved and missed again is sent under the same id, with a new time.
  const known = new Map(before.map(({ id, atMs }) => [id, atMs]));
  const since = horizonOf(before);
  const fresh = unread.filter(
    ({ id, createdAt }) => Date.parse(createdAt) > (known.get(id) ?? since)
  );

  if (!stored || fresh.length > 0) {
    const seen = before.concat(
      fresh.map(({ id, createdAt }) => ({ id, atMs: Date.parse(createdAt) }))
    );
    const horizon = horizonOf(seen);

    await local.set(
      ANNOUNCED,
      seen.filter(({ atMs }) => atMs > horizon)
    );
  }

  return stored ? fresh : [];
}
