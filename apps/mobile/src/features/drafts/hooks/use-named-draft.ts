import { attempt } from '@/components/ui/toast';
import { keepDraft, type DraftSlot } from '@/features/drafts/drafts.repository';
import { problemText } from '@/lib/failure.utils';
import { useStore } from '@/providers/account-context';
import { templateSchema } from '@ironcue/domain/records/template';
import { useRef, useState } from 'react';

interface Options<Draft> {
  /** Null keeps the edits in memory only. */
  slot: DraftSlot<Draft> | null;
  /** The stored record, as a draft. */
  saved: Draft;
  /** What was being edited when the app last closed. */
  kept: Draft | null;
  isUnsaved(draft: Draft): boolean;
}

export interface NamedDraft<Draft, Checked = Draft> {
  draft: Draft;
  unsaved: boolean;
  nameError: string | undefined;
  edit(change: (draft: Draft) => Draft): void;
  /** What to save; or null, and `nameError` says why. */
  check(): Checked | null;
  forget(): Promise<void>;
}

/** Follows the stored record until it is edited; from then on each edit is kept on the device. */
export function useNamedDraft<Draft extends { name: string }>({
  slot,
  saved,
  kept,
  isUnsaved
}: Options<Draft>): NamedDraft<Draft> {
  const store = useStore();
  const [edited, setEdited] = useState(kept);
  const [checked, setChecked] = useState(false);
  // Sheets and Undo hold on to `edit` across renders.
  const latest = useRef(kept);
  const draft = edited ?? saved;
  const issue = templateSchema.shape.name.safeParse(draft.name).error
    ?.issues[0];

  async function keep(next: Draft | null): Promise<void> {
    if (slot) {
      await keepDraft(store, slot, next);
    }
  }

  function edit(change: (draft: Draft) => Draft): void {
    const next = change(latest.current ?? saved);

    latest.current = next;
    setEdited(next);
    void attempt(() => keep(isUnsaved(next) ? next : null));
  }

  return {
    draft,
    unsaved: edited !== null && isUnsaved(edited),
    nameError:
      issue && (checked || draft.name.trim())
        ? problemText(issue.message)
        : undefined,
    edit,
    check() {
      setChecked(true);

      return issue ? null : draft;
    },
    forget: () => keep(null)
  };
}
