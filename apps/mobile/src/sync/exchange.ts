import type { Entry } from '@/db/bundle';
import type { ApiRequest } from '@/services/api/api';
import type { Change } from '@ironcue/domain/sync/protocol';
import { RESOURCE_SCHEMAS, RESOURCES } from '@ironcue/domain/sync/resources';

/** One signed request. The clock offset is up to date when it resolves. */
export type Exchange = <Reply extends { serverTime: string }>(
  request: ApiRequest<Reply>
) => Promise<Reply>;

/** Null for what only a newer release understands. */
export function entryOf({
  resource: name,
  id,
  updatedAt,
  data
}: Change): Entry | null {
  const resource = RESOURCES.find(known => known === name);

  if (!resource) {
    return null;
  }

  const parsed =
    data === null ? null : RESOURCE_SCHEMAS[resource].safeParse(data).data;

  return parsed === undefined
    ? null
    : { resource, id, updatedAt, data: parsed };
}
