import type { LocalStore, StoreQuery } from '@/db/store.types';
import { storeTemplate } from '@/features/templates/templates.repository';
import {
  programmeOf,
  type ProgrammeDraft
} from '@ironcue/domain/programmes/draft';
import type { Programme } from '@ironcue/domain/records/programme';
import { sortByName } from '@ironcue/domain/names';

export const programmesQuery: StoreQuery<Programme[]> = {
  key: ['programmes'],
  topics: ['programmes'],
  read: async ({ programmes }) => sortByName(await programmes.list())
};

export function programmeQuery(id: string): StoreQuery<Programme | null> {
  return {
    key: ['programme', id],
    topics: ['programmes'],
    read: ({ programmes }) => programmes.get(id)
  };
}

/** Its templates go first, so that a save cut short leaves no day without one. */
export async function storeProgramme(
  store: LocalStore,
  id: string,
  draft: ProgrammeDraft
): Promise<void> {
  await Promise.all(
    draft.templates.map(template => storeTemplate(store, template.id, template))
  );
  await store.programmes.put(id, programmeOf(draft));
}

export function eraseProgramme(
  { programmes }: LocalStore,
  id: string
): Promise<void> {
  return programmes.remove(id);
}
