import { attemptOnce } from '@/components/ui/attempt-once';
import { askToConfirm } from '@/components/ui/question';
import { attempt, toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import {
  createDraftStore,
  type OpenDraft
} from '@/features/history/draft.store';
import {
  keepDraft,
  type DraftSubject
} from '@/features/history/drafts.repository';
import { saveRevision } from '@/features/history/history.repository';
import { settleEntries } from '@/features/logging/unsaved-entries.store';
import { useClock } from '@/lib/use-clock';
import { useStore } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import {
  detailProblems,
  hasChanges,
  type DetailProblems,
  type Details,
  type Revision
} from '@ironcue/domain/history/revision';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import { Refusal } from '@ironcue/domain/problems';
import { startOfMinute } from 'date-fns/startOfMinute';
import { t } from 'i18next';
import { useState } from 'react';
import { useStore as useZustand } from 'zustand';

interface Options {
  subject: DraftSubject;
  opening: Revision;
  /** Save was pressed while a detail has a problem. */
  onRefused(): void;
  onSaved(sessionId: string): void;
}

interface Revising extends Pick<OpenDraft, 'revision' | 'edit'> {
  problems: DetailProblems;
  type(details: Partial<Details>): void;
  save(): Promise<void>;
}

async function confirmSets({
  original,
  workout,
  isNew
}: Revision): Promise<boolean> {
  const ticked = tickedSets(workout);
  const unticked = workout.sets.length - ticked;

  // One that never had sets, as from a health store, can still be renamed.
  if (ticked === 0 && (isNew || tickedSets(original) > 0)) {
    throw new Refusal('no_done_set');
  }

  return (
    unticked === 0 ||
    askToConfirm({
      title: t('history.editor.unticked.title', { count: unticked }),
      message: t('history.editor.unticked.message'),
      confirm: t('history.editor.unticked.confirm'),
      cancel: t('common.leave.cancel')
    })
  );
}

export function useRevision({
  subject,
  opening,
  onRefused,
  onSaved
}: Options): Revising {
  const { id } = opening.original.session;
  const store = useStore();
  const { clock } = useServices();
  const minute = useClock(now => startOfMinute(now).getTime(), 1000);
  const [draft] = useState(() =>
    createDraftStore(opening, revision => keepDraft(store, subject, revision))
  );
  const { revision, edit, type, latest, close } = useZustand(draft);
  const allowLeaving = useLeaveGuard(hasChanges(revision), () => close());

  async function save(): Promise<void> {
    if (!(await settleEntries(id))) {
      return;
    }

    const settled = await latest();

    if (Object.values(detailProblems(settled, clock.now())).some(Boolean)) {
      onRefused();
    } else if (await confirmSets(settled)) {
      await close(final => saveRevision(store, final));
      allowLeaving();
      onSaved(id);
      toast(t('history.editor.saved'));
    }
  }

  return {
    revision,
    edit,
    problems: detailProblems(revision, new Date(minute)),
    type: details => void attempt(() => type(details)),
    save: () => attemptOnce(save)
  };
}
