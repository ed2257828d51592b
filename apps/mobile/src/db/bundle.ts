import type { ApiErrorBody } from '@ironcue/domain/api';
import type { DataOf, Resource, Version } from '@ironcue/domain/sync/resources';
import type { Workout } from '@ironcue/domain/training/workout';

/** A synced record as the device holds it. */
export interface Entry<Name extends Resource = Resource> extends Version<
  DataOf<Name>
> {
  resource: Name;
  id: string;
  /** Present until the server has this version. */
  unsent?: {
    /** The record's last stamp that the server accepted. */
    acceptedAt: string | null;
    /** Stamps of the unsent versions before it. The server has one if only its reply was lost. */
    replaced?: string[];
    /** Why the server refused it, while it is set aside. */
    error?: ApiErrorBody;
  };
}

/** The entries under one key, which are written whole or not at all. */
export type Bundle = readonly Entry[];

export type RecordOf<Name extends Resource> = DataOf<Name> & { id: string };

export const RECORD_KEYS = 'records/';
export const WORKOUT_KEYS = `${RECORD_KEYS}sessions/`;

// Part of the stored format. Fixed buckets keep values small and let a
// collection be listed without going through every key on the device.
export const BUCKETS = 16;

export function workoutKey(sessionId: string): string {
  return WORKOUT_KEYS + sessionId;
}

/** Apart from the workout, so that logging and History never read samples. */
export function heartRateKey(sessionId: string): string {
  return `${RECORD_KEYS}heart-rate-chunks/${sessionId}`;
}

export function bucketKeys(resource: Resource): string[] {
  return Array.from(
    { length: BUCKETS },
    (_, bucket) => `${RECORD_KEYS}${resource}/${bucket}`
  );
}

export function bucketOf(id: string): number {
  return (
    [...id].reduce((total, char) => total + char.charCodeAt(0), 0) % BUCKETS
  );
}

export function bucketKey(resource: Resource, id: string): string {
  return `${RECORD_KEYS}${resource}/${bucketOf(id)}`;
}

/** The resource that a key is named after, then its session id or bucket. */
export function partsOf(key: string): [Exclude<Resource, 'sets'>, string] {
  return key.split('/').slice(1) as [Exclude<Resource, 'sets'>, string];
}

export function isOf<Name extends Resource>(
  entry: Entry,
  resource: Name
): entry is Entry & Entry<Name> {
  return entry.resource === resource;
}

export function sessionIn(bundle: Bundle): Entry<'sessions'> | undefined {
  return bundle.find(entry => isOf(entry, 'sessions'));
}

// Unchanged data gives the same record, so memoised rows do not render again.
const recordsByData = new WeakMap<object, object>();

export function recordOf<Name extends Resource>(
  entry: Entry<Name> | undefined
): RecordOf<Name> | null {
  if (!entry?.data) {
    return null;
  }

  if (!recordsByData.has(entry.data)) {
    recordsByData.set(entry.data, { id: entry.id, ...entry.data });
  }

  return recordsByData.get(entry.data) as RecordOf<Name>;
}

export function recordsOf<Name extends Resource>(
  bundle: Bundle,
  resource: Name
): RecordOf<Name>[] {
  return bundle
    .map(entry => (isOf(entry, resource) ? recordOf<Name>(entry) : null))
    .filter(record => record !== null);
}

/** Null while the session is deleted, or its sets have arrived before it. */
export function workoutOf(bundle: Bundle): Workout | null {
  const [session] = recordsOf(bundle, 'sessions');

  return session ? { session, sets: recordsOf(bundle, 'sets') } : null;
}

export function holdsActiveSession(bundle: Bundle): boolean {
  return recordsOf(bundle, 'sessions')[0]?.state === 'active';
}
