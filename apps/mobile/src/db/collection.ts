import { bucketKey, bucketKeys, recordsOf } from '@/db/bundle';
import type { Records } from '@/db/records';
import type { Stamps } from '@/db/stamps';
import type { Collection } from '@/db/store.types';
import type { DataOf, Resource } from '@ironcue/domain/sync/resources';

export function createCollection<Name extends Resource>(
  resource: Name,
  records: Records,
  stamps: Stamps
): Collection<DataOf<Name>> {
  async function write(id: string, data: object | null): Promise<void> {
    await records.edit([bucketKey(resource, id)], draft =>
      stamps.write(draft, resource, id, data)
    );
  }

  return {
    async list() {
      const bundles = await Promise.all(bucketKeys(resource).map(records.read));

      return recordsOf(bundles.flat(), resource);
    },
    async get(id) {
      const bundle = await records.read(bucketKey(resource, id));

      return (
        recordsOf(bundle, resource).find(record => record.id === id) ?? null
      );
    },
    put: write,
    remove: id => write(id, null)
  };
}
