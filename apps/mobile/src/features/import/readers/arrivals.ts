import type { Arrival } from '@/db/bulk/bulk.types';
import type { ImportRecords } from '@ironcue/domain/import/reading.types';
import type { Resource } from '@ironcue/domain/sync/resources';

export function arrivalsOf(
  resource: Resource,
  records: Omit<Arrival, 'resource'>[]
): Arrival[] {
  return records.map(record => ({ resource, ...record }));
}

export function trainingArrivals({
  exercises,
  workouts
}: ImportRecords): Arrival[] {
  return arrivalsOf('exercises', exercises).concat(
    workouts.flatMap(({ session, sets, updatedAt }): Arrival[] => [
      { resource: 'sessions', id: session.id, updatedAt, data: session },
      ...sets.map((set): Arrival => ({
        resource: 'sets',
        id: set.id,
        updatedAt,
        data: set
      }))
    ])
  );
}
