import type { LocalStore, LocalValue, StoreQuery } from '@/db/store.types';
import { trackRecordQuery } from '@/features/logging/logging.repository';
import type {
  Template,
  TemplateData,
  TemplateItem
} from '@ironcue/domain/records/template';
import {
  newItem,
  templateDraftSchema,
  type TemplateDraft
} from '@ironcue/domain/templates/draft';
import { sortTemplates } from '@ironcue/domain/templates/listing';
import type { TrackingOf } from '@ironcue/domain/training/performance';

export const templatesQuery: StoreQuery<Template[]> = {
  key: ['templates'],
  topics: ['templates'],
  read: async ({ templates }) => sortTemplates(await templates.list())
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

/** One for each template, and one (null) for the template not yet saved. */
function draftSlot(id: string | null): LocalValue<TemplateDraft | null> {
  return {
    key: `template-draft/${id ?? ''}`,
    schema: templateDraftSchema.nullable(),
    initial: null
  };
}

export function keptDraftQuery(
  id: string | null
): StoreQuery<TemplateDraft | null> {
  const slot = draftSlot(id);

  return {
    key: ['local', slot.key],
    topics: [`local:${slot.key}`],
    read: ({ local }) => local.get(slot)
  };
}

export function keepDraft(
  { local }: LocalStore,
  id: string | null,
  draft: TemplateDraft | null
): Promise<void> {
  return local.set(draftSlot(id), draft);
}

export function itemsFromLastTime(
  store: LocalStore,
  exerciseIds: string[],
  trackingOf: TrackingOf
): Promise<TemplateItem[]> {
  return Promise.all(
    exerciseIds.map(async id => {
      const { lastTime } = await trackRecordQuery(id).read(store);

      return newItem(id, lastTime.flat(), trackingOf(id));
    })
  );
}
