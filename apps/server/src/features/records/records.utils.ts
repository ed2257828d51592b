import type { PushResult } from '@ironcue/domain/sync/protocol';
import type { Version } from '@ironcue/domain/sync/resources';
import type { AnyResource } from '@server/features/records/tables.repository';

export type FlatRecord = NonNullable<PushResult['record']>;

/** What each record calls its owner. A set's or a chunk's is its session's. */
export const OWNER_FIELDS: Record<
  AnyResource,
  'ownerId' | 'userId' | 'clientId' | null
> = {
  exercises: 'ownerId',
  templates: 'ownerId',
  programmes: 'ownerId',
  sessions: 'userId',
  sets: null,
  'body-stats': 'userId',
  'heart-rate-chunks': null,
  assignments: 'clientId',
  comments: 'userId',
  notifications: 'userId'
};

/** A record as the API returns it. */
export function flatten(
  resource: AnyResource,
  userId: string,
  id: string,
  { updatedAt, data }: Version<object>
): FlatRecord {
  const ownerField = OWNER_FIELDS[resource];

  return data
    ? { id, updatedAt, ...data, ...(ownerField && { [ownerField]: userId }) }
    : { id, deleted: true, updatedAt };
}
