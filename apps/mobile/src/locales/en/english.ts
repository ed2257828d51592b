import { aiBuild } from '@/locales/en/ai-build';
import { assignments } from '@/locales/en/assignments';
import { auth } from '@/locales/en/auth';
import { bodyStats } from '@/locales/en/body-stats';
import { clients } from '@/locales/en/clients';
import { comments } from '@/locales/en/comments';
import { devices } from '@/locales/en/devices';
import { exporting } from '@/locales/en/exporting';
import { health } from '@/locales/en/health';
import { heartRate } from '@/locales/en/heart-rate';
import { history } from '@/locales/en/history';
import { importing } from '@/locales/en/importing';
import { inbox } from '@/locales/en/inbox';
import { library } from '@/locales/en/library';
import { live } from '@/locales/en/live';
import { logging } from '@/locales/en/logging';
import { plates } from '@/locales/en/plates';
import { programmes } from '@/locales/en/programmes';
import { progress } from '@/locales/en/progress';
import { reminders } from '@/locales/en/reminders';
import { rest } from '@/locales/en/rest';
import { settings } from '@/locales/en/settings';
import { shared } from '@/locales/en/shared';
import { sharing } from '@/locales/en/sharing';
import { social } from '@/locales/en/social';
import { summary } from '@/locales/en/summary';
import { templates } from '@/locales/en/templates';
import { today } from '@/locales/en/today';
import { trainer } from '@/locales/en/trainer';
import { watch } from '@/locales/en/watch';
import { workout } from '@/locales/en/workout';

export const english = {
  ...shared,
  aiBuild,
  assignments,
  auth,
  bodyStats,
  clients,
  comments,
  devices,
  exporting,
  health,
  heartRate,
  history,
  importing,
  inbox,
  library,
  live,
  logging,
  plates,
  programmes,
  progress,
  reminders,
  rest,
  settings,
  sharing,
  social,
  summary,
  templates,
  today,
  trainer,
  watch,
  workout
};
