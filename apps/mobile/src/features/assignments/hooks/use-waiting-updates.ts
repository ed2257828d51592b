import { attempt } from '@/components/ui/toast';
import { updateText } from '@/features/assignments/assignment-text.utils';
import { useAnswerUpdate } from '@/features/assignments/hooks/use-offer-update';
import {
  setWaiting,
  updateQuery,
  WAITING_EDITS,
  type Edit
} from '@/features/assignments/updates.repository';
import { isWithdrawn } from '@/features/clients/forget-unshared';
import { useStore, useSyncState } from '@/providers/account-context';
import { useServerQuery } from '@/providers/server-query';
import { useLocalValue } from '@/providers/store-query';
import { useEffect } from 'react';

/** None while changes are unsent, since the server would count against an old version. */
export function useWaitingEdits(): Edit[] {
  const [edits] = useLocalValue(WAITING_EDITS);

  return useSyncState(({ unsent }) => unsent === 0) ? edits : [];
}

interface Offer {
  message: string;
  answer(wanted: boolean): void;
}

/** Null until the server says that the edit affects an assignment. */
export function useWaitingOffer(edit: Edit): Offer | null {
  const store = useStore();
  const answer = useAnswerUpdate();
  const query = useServerQuery(updateQuery(edit.source));
  const update = query.isFetchedAfterMount && query.isSuccess && query.data;
  const needless = update ? update.clients === 0 : isWithdrawn(query.error);

  useEffect(() => {
    if (needless) {
      void attempt(() => setWaiting(store, edit, false));
    }
  }, [needless, store, edit]);

  return update && !needless
    ? {
        message: updateText(edit.name, update),
        answer: wanted => void attempt(() => answer(edit, wanted))
      }
    : null;
}
