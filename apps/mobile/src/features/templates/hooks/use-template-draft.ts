import { attempt } from '@/components/ui/toast';
import {
  keepDraft,
  keptDraftQuery
} from '@/features/templates/templates.repository';
import { problemText } from '@/lib/failure.utils';
import { useStore } from '@/providers/account-context';
import { useStoreQuery } from '@/providers/store-query';
import {
  templateSchema,
  type TemplateData
} from '@ironcue/domain/records/template';
import {
  differsFrom,
  draftOf,
  templateOf,
  type TemplateDraft
} from '@ironcue/domain/templates/draft';
import { useRef, useState } from 'react';

const BLANK: TemplateData = { name: '', items: [] };

export interface DraftSource {
  /** Null for a new template. */
  templateId: string | null;
  stored: TemplateData | null;
  /** What was being edited when the app last closed. */
  kept: TemplateDraft | null;
}

export interface OpenDraft {
  draft: TemplateDraft;
  unsaved: boolean;
  nameError: string | undefined;
  edit(change: (draft: TemplateDraft) => TemplateDraft): void;
  /** The template to save; or null, and `nameError` says why. */
  check(): TemplateData | null;
  forget(): Promise<void>;
}

export function useKeptDraft(
  templateId: string | null
): TemplateDraft | null | undefined {
  return useStoreQuery(keptDraftQuery(templateId));
}

/** Follows the stored template until it is edited; from then on each edit is kept on the device. */
export function useTemplateDraft({
  templateId,
  stored,
  kept
}: DraftSource): OpenDraft {
  const store = useStore();
  const [edited, setEdited] = useState(kept);
  const [checked, setChecked] = useState(false);
  // Sheets and Undo hold on to `edit` across renders.
  const latest = useRef(kept);
  const saved = stored ?? BLANK;
  const draft = edited ?? draftOf(saved);
  const issue = templateSchema.shape.name.safeParse(draft.name).error
    ?.issues[0];

  function edit(change: (draft: TemplateDraft) => TemplateDraft): void {
    const next = change(latest.current ?? draftOf(saved));

    latest.current = next;
    setEdited(next);
    void attempt(() =>
      keepDraft(store, templateId, differsFrom(saved, next) ? next : null)
    );
  }

  return {
    draft,
    unsaved: edited !== null && differsFrom(saved, edited),
    nameError:
      issue && (checked || draft.name.trim())
        ? problemText(issue.message)
        : undefined,
    edit,
    check() {
      setChecked(true);

      return issue ? null : templateOf(draft);
    },
    forget: () => keepDraft(store, templateId, null)
  };
}
