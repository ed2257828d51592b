import { ask } from '@/components/ui/question';
import { attempt, toast } from '@/components/ui/toast';
import { updateText } from '@/features/assignments/assignment-text.utils';
import { useRefreshSchedules } from '@/features/assignments/hooks/use-refresh-schedules';
import {
  applyUpdate,
  describeEdit,
  setWaiting,
  updateQuery,
  type Edit
} from '@/features/assignments/updates.repository';
import { useAccount, type Account } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import type {
  AssignmentUpdate,
  EditedSource
} from '@ironcue/domain/coaching/assignment';
import { t } from 'i18next';

/** Any later, a sheet would interrupt whatever the user has moved on to. */
const PROMPT_MS = 5000;

/** Undefined if the server lacks the edit or can't be asked. */
async function countUpdate(
  { api, sync }: Account,
  source: EditedSource
): Promise<AssignmentUpdate | undefined> {
  await sync.syncNow();

  return sync.state().unsent > 0
    ? undefined
    : updateQuery(source)
        .read(api)
        .catch(() => undefined);
}

function askToUpdate(message: string): Promise<boolean | undefined> {
  return ask<boolean>({
    title: t('assignments.update.title'),
    message,
    answers: [
      {
        label: t('assignments.update.cancel'),
        value: false,
        variant: 'outline'
      },
      { label: t('assignments.update.confirm'), value: true, variant: 'solid' }
    ]
  });
}

/** An update that fails stays on offer. */
export function useAnswerUpdate(): (
  edit: Edit,
  wanted: boolean
) => Promise<void> {
  const { api, store } = useAccount();
  const refresh = useRefreshSchedules();

  async function apply({ source }: Edit): Promise<void> {
    await applyUpdate(api, source);
    refresh();
    toast(t('assignments.update.done'));
  }

  return async (edit, wanted) =>
    setWaiting(store, edit, wanted && !(await attempt(() => apply(edit))));
}

/**
 * Call after saving an edit: offers to update the assignments not yet started.
 * With `later`, offline or on a slow network, the offer waits on Today. Never rejects.
 */
export function useOfferUpdate(): (
  source: EditedSource,
  when?: 'now' | 'later'
) => Promise<void> {
  const account = useAccount();
  const { clock } = useServices();
  const answer = useAnswerUpdate();

  return async (source, when = 'now') => {
    const deadline = clock.now().getTime() + PROMPT_MS;

    await attempt(async () => {
      const edit = await describeEdit(account.store, source);
      const update =
        when === 'now' ? await countUpdate(account, source) : undefined;

      if (update?.clients === 0) {
        return answer(edit, false);
      }

      const wanted =
        update && clock.now().getTime() <= deadline
          ? await askToUpdate(updateText(edit.name, update))
          : undefined;

      return wanted === undefined
        ? setWaiting(account.store, edit, true)
        : answer(edit, wanted);
    });
  };
}
