import type { LocalStore, StoreQuery } from '@/db/store.types';
import { trackRecordQuery } from '@/features/logging/logging.repository';
import type { User } from '@ironcue/domain/accounts/user';
import type {
  Template,
  TemplateData,
  TemplateItem
} from '@ironcue/domain/records/template';
import { newItem } from '@ironcue/domain/templates/draft';
import { sortByName } from '@ironcue/domain/names';
import type { TrackingOf } from '@ironcue/domain/training/performance';

export const templatesQuery: StoreQuery<Template[]> = {
  key: ['templates'],
  topics: ['templates'],
  read: async ({ templates }) => sortByName(await templates.list())
};

export function templateQuery(id: string | null): StoreQuery<Template | null> {
  return {
    key: ['template', id],
    topics: ['templates'],
    read: async ({ templates }) => (id === null ? null : templates.get(id))
  };
}

export function storeTemplate(
  { templates }: LocalStore,
  id: string,
  { name, items }: TemplateData
): Promise<void> {
  return templates.put(id, { name, items });
}

export function eraseTemplate(
  { templates }: LocalStore,
  id: string
): Promise<void> {
  return templates.remove(id);
}

/** From last time, except for a trainer, whose own lifts must not become a client's prescription. */
export function startingItems(
  store: LocalStore,
  { role }: Pick<User, 'role'>,
  exerciseIds: string[],
  trackingOf: TrackingOf
): Promise<TemplateItem[]> {
  return Promise.all(
    exerciseIds.map(async id => {
      const lastTime =
        role === 'trainer'
          ? []
          : (await trackRecordQuery(id).read(store)).lastTime;

      return newItem(id, lastTime.flat(), trackingOf(id));
    })
  );
}
