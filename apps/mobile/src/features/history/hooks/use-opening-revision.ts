import type { DraftSubject } from '@/features/history/drafts.repository';
import { openRevision } from '@/features/history/opening.repository';
import { TWELVE_HOUR } from '@/lib/date-format.utils';
import { useUnits } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useStoreQuery } from '@/providers/store-query';
import type { Revision } from '@ironcue/domain/history/revision';
import { useId, useState } from 'react';

/** Undefined until read. Once found it stays for the visit; until then a pull may still bring it. */
export function useOpeningRevision(
  subject: DraftSubject
): Revision | null | undefined {
  const { clock } = useServices();
  const units = useUnits();
  const visit = useId();
  const [opening, setOpening] = useState<Revision>();
  const read = useStoreQuery({
    key: ['history', 'opening', visit],
    topics: opening ? [] : ['history'],
    read: store =>
      openRevision(store, subject, {
        now: clock.now(),
        units,
        twelveHour: TWELVE_HOUR
      })
  });

  if (read && !opening) {
    setOpening(read);
  }

  return opening ?? read;
}
