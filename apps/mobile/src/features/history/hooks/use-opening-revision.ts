import type { DraftSubject } from '@/features/history/drafts.repository';
import { openRevision } from '@/features/history/opening.repository';
import { TWELVE_HOUR } from '@/lib/date-format.utils';
import { useUnits } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useStoreQuery } from '@/providers/store-query';
import type { Revision } from '@ironcue/domain/history/revision';
import { useId } from 'react';

/** Read once for each visit, and undefined until then. */
export function useOpeningRevision(
  subject: DraftSubject
): Revision | null | undefined {
  const { clock } = useServices();
  const units = useUnits();
  const visit = useId();

  return useStoreQuery({
    key: ['history', 'opening', visit],
    topics: [],
    read: store =>
      openRevision(store, subject, {
        now: clock.now(),
        units,
        twelveHour: TWELVE_HOUR
      })
  });
}
