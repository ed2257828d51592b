import type { PushResult } from '@ironcue/domain/sync/protocol';
import type { Resource, Version } from '@ironcue/domain/sync/resources';

export type FlatRecord = NonNullable<PushResult['record']>;

/** What each record calls its owner. A set's is its session's. */
export const OWNER_FIELDS: Record<Resource, 'ownerId' | 'userId' | null> = {
  exercises: 'ownerId',
  templates: 'ownerId',
  sessions: 'userId',
  sets: null,
  'body-stats': 'userId'
};

/** A record as the API returns it. */
export function flatten(
  resource: Resource,
  userId: string,
  id: string,
  { updatedAt, data }: Version<object>
): FlatRecord {
  const ownerField = OWNER_FIELDS[resource];

  return data
    ? { id, updatedAt, ...data, ...(ownerField && { [ownerField]: userId }) }
    : { id, deleted: true, updatedAt };
}
