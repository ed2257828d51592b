import { DISCARDED_ELSEWHERE } from '@/db/discarded-elsewhere';
import { OPEN_CHUNK } from '@/db/heart-rate';
import { WAITING_EDITS } from '@/features/assignments/updates.repository';
import { REPORTED_ZONE } from '@/features/auth/time-zone.repository';
import { draftSlot } from '@/features/drafts/drafts.repository';
import {
  LAST_IMPORT,
  ON_SINCE,
  RECENT,
  TROUBLE,
  writtenSlot
} from '@/features/health/health.repository';
import { RECORDED } from '@/features/heart-rate/figures.repository';
import { PAIRED_MONITOR } from '@/features/heart-rate/heart-rate.repository';
import { DRAFTS } from '@/features/history/drafts.repository';
import { CHOICES } from '@/features/import/matches.repository';
import { PAST_IMPORTS } from '@/features/import/past-imports';
import { ANNOUNCED } from '@/features/inbox/announced.repository';
import { MARKS } from '@/features/inbox/inbox.repository';
import { MUTED } from '@/features/inbox/muted.repository';
import { TRAY } from '@/features/live/cues.repository';
import { STOPWATCHES } from '@/features/logging/stopwatch.repository';
import { barSlot, sizesSlot } from '@/features/plates/plates.repository';
import {
  DEFAULT_REST,
  LAST_REST,
  PERMISSION_ASKED,
  REST_SOUND
} from '@/features/rest/rest.repository';
import { FEED_COPY } from '@/features/social/feed.repository';
import { LEDGER } from '@/features/watch/watch.repository';
import { programmeDraftSchema } from '@ironcue/domain/programmes/draft';
import { templateDraftSchema } from '@ironcue/domain/templates/draft';

/** Every value that the app keeps under `local/`, or one of each family. */
export const LOCAL_SLOTS = [
  ANNOUNCED,
  CHOICES,
  DEFAULT_REST,
  DISCARDED_ELSEWHERE,
  DRAFTS,
  FEED_COPY,
  LAST_IMPORT,
  LAST_REST,
  LEDGER,
  MARKS,
  MUTED,
  OPEN_CHUNK,
  PAIRED_MONITOR,
  PAST_IMPORTS,
  PERMISSION_ASKED,
  RECENT,
  RECORDED,
  REPORTED_ZONE,
  REST_SOUND,
  STOPWATCHES,
  TRAY,
  WAITING_EDITS,
  ...Object.values(ON_SINCE),
  ...Object.values(TROUBLE),
  barSlot('barbell', 'kg'),
  draftSlot('programme', programmeDraftSchema, null),
  draftSlot('template', templateDraftSchema, 'legs'),
  sizesSlot('kg'),
  writtenSlot('monday')
];
