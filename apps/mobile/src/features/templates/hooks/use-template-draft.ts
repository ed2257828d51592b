import { localQuery } from '@/db/topics';
import { draftSlot, type DraftSlot } from '@/features/drafts/drafts.repository';
import {
  useNamedDraft,
  type NamedDraft
} from '@/features/drafts/hooks/use-named-draft';
import { useStoreQuery } from '@/providers/store-query';
import type { TemplateData } from '@ironcue/domain/records/template';
import {
  differsFrom,
  draftOf,
  templateDraftSchema,
  templateOf,
  type TemplateDraft
} from '@ironcue/domain/templates/draft';

const BLANK: TemplateData = { name: '', items: [] };

export interface DraftSource {
  /** Null for a new template. */
  templateId: string | null;
  stored: TemplateData | null;
  kept: TemplateDraft | null;
}

export type OpenDraft = NamedDraft<TemplateDraft, TemplateData>;

function slotOf(templateId: string | null): DraftSlot<TemplateDraft> {
  return draftSlot('template', templateDraftSchema, templateId);
}

export function useKeptDraft(
  templateId: string | null
): TemplateDraft | null | undefined {
  return useStoreQuery(localQuery(slotOf(templateId)));
}

export function useTemplateDraft({
  templateId,
  stored,
  kept
}: DraftSource): OpenDraft {
  const saved = stored ?? BLANK;
  const open = useNamedDraft({
    slot: slotOf(templateId),
    saved: draftOf(saved),
    kept,
    isUnsaved: draft => differsFrom(saved, draft)
  });

  return { ...open, check: () => open.check() && templateOf(open.draft) };
}
