import { isOf, type Entry } from '@/db/bundle';
import type { Draft } from '@/db/draft';
import type { InTurn } from '@/db/records';
import type { Values } from '@/db/values';
import type { Clock } from '@ironcue/domain/clock';
import { idSchema } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import {
  RESOURCE_SCHEMAS,
  type Resource
} from '@ironcue/domain/sync/resources';
import { replaceEqualDeep } from '@tanstack/query-core';

const OFFSET_KEY = 'sync/clock-offset';
const TOLERANCE_MS = 250;
const REPLACED_KEPT = 20;

export interface Stamps {
  /** Stores the user's change, unless it changes nothing. Null deletes. For `proposedAt`, see `Workouts.update`. */
  write(
    draft: Draft,
    resource: Resource,
    id: string,
    input: object | null,
    proposedAt?: string
  ): void;
  /** For a change that the server found to be dated in the future. */
  restamp(entry: Entry): Entry;
  /** `askedAt` is the device's own time when it sent the request. */
  learnServerTime(serverTime: string, askedAt: Date): Promise<void>;
}

/** A merge can leave a session's privacy stamp later than its own. */
export function lastStampOf(entry: Entry): string {
  const privacyAt = isOf(entry, 'sessions') && entry.data?.privacyAt;

  return privacyAt && privacyAt > entry.updatedAt ? privacyAt : entry.updatedAt;
}

/** Only a new choice moves `privacyAt`, so a stale rename cannot share again. */
function withPrivacyStamp(entry: Entry, held: Entry | undefined): Entry {
  if (!isOf(entry, 'sessions') || !entry.data) {
    return entry;
  }

  const { liveEnabled, shared } = entry.data;
  const was = held && isOf(held, 'sessions') ? held.data : null;
  const privacyAt =
    held && was?.liveEnabled === liveEnabled && was.shared === shared
      ? (was.privacyAt ?? held.updatedAt)
      : entry.updatedAt;

  return { ...entry, data: { ...entry.data, privacyAt } };
}

function markAfter(held: Entry | undefined): Entry['unsent'] {
  if (!held?.unsent) {
    return { acceptedAt: held ? lastStampOf(held) : null };
  }

  const { acceptedAt, replaced = [] } = held.unsent;

  return {
    acceptedAt,
    replaced: [...replaced, held.updatedAt].slice(-REPLACED_KEPT)
  };
}

/** The latest stamp that the server may have for an earlier version of this change. */
function stampToBeat({ unsent }: Entry, now: number): string | null {
  const acceptable = (unsent?.replaced ?? []).filter(
    stamp => Date.parse(stamp) <= now + LIMITS.clockAheadMs
  );

  return (
    acceptable
      .concat(unsent?.acceptedAt ?? [])
      .sort()
      .at(-1) ?? null
  );
}

export async function openStamps(
  values: Values,
  inTurn: InTurn,
  clock: Clock
): Promise<Stamps> {
  let offsetMs = (await values.read<number>(OFFSET_KEY)) ?? 0;

  const serverNow = (): number => clock.now().getTime() + offsetMs;

  function stampAfter(last: string | null, now = serverNow()): string {
    return new Date(
      last ? Math.max(now, Date.parse(last) + 1) : now
    ).toISOString();
  }

  return {
    write(draft, resource, id, input, proposedAt) {
      const held = draft.get(resource, id);
      const last = held ? lastStampOf(held) : null;
      const earliest = proposedAt ? Date.parse(last ?? proposedAt) : undefined;
      const entry = withPrivacyStamp(
        {
          resource,
          id: idSchema.parse(id),
          updatedAt: stampAfter(last, earliest),
          data: input && RESOURCE_SCHEMAS[resource].parse(input),
          unsent: markAfter(held)
        },
        held
      );

      if (!held || replaceEqualDeep(held.data, entry.data) !== held.data) {
        draft.put(entry);
      }
    },
    restamp(entry) {
      const updatedAt = stampAfter(stampToBeat(entry, serverNow()));

      return isOf(entry, 'sessions') &&
        entry.data?.privacyAt &&
        entry.data.privacyAt > updatedAt
        ? { ...entry, updatedAt, data: { ...entry.data, privacyAt: updatedAt } }
        : { ...entry, updatedAt };
    },
    async learnServerTime(serverTime, askedAt) {
      // The server read its clock at some point between asking and now.
      const least = Date.parse(serverTime) - clock.now().getTime();
      const most = Date.parse(serverTime) - askedAt.getTime();

      if (offsetMs < least - TOLERANCE_MS || offsetMs > most + TOLERANCE_MS) {
        offsetMs = least;
        await inTurn(() => values.write(OFFSET_KEY, least));
      }
    }
  };
}
