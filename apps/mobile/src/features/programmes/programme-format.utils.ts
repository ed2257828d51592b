import { formatNumber } from '@/lib/number-format.utils';
import type { TemplatesById } from '@ironcue/domain/programmes/draft';
import type { WeekDay } from '@ironcue/domain/programmes/weeks';
import { t } from 'i18next';

/** "105%", or "90–105%" where the days differ; empty for none. */
export function formatLoads(days: WeekDay[]): string {
  if (days.length === 0) {
    return '';
  }

  const loads = days.map(({ loadPercent }) => loadPercent);
  const min = formatNumber(Math.min(...loads));
  const max = formatNumber(Math.max(...loads));

  return min === max
    ? t('programmes.percent', { load: min })
    : t('programmes.percentRange', { min, max });
}

export function plannedName(
  workout: WeekDay | undefined,
  templates: TemplatesById
): string {
  return workout
    ? (templates.get(workout.templateId)?.name ?? t('programmes.missing.name'))
    : t('programmes.day.rest');
}
