import { auth } from '@/locales/en/auth';
import { bodyStats } from '@/locales/en/body-stats';
import { history } from '@/locales/en/history';
import { library } from '@/locales/en/library';
import { logging } from '@/locales/en/logging';
import { plates } from '@/locales/en/plates';
import { progress } from '@/locales/en/progress';
import { rest } from '@/locales/en/rest';
import { settings } from '@/locales/en/settings';
import { summary } from '@/locales/en/summary';
import { templates } from '@/locales/en/templates';
import { today } from '@/locales/en/today';
import { workout } from '@/locales/en/workout';
import { shared } from '@/locales/en/shared';

export const english = {
  ...shared,
  auth,
  bodyStats,
  history,
  library,
  logging,
  plates,
  progress,
  rest,
  settings,
  summary,
  templates,
  today,
  workout
};
