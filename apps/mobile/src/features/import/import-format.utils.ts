import type { Counts } from '@/db/bulk/bulk.types';
import type { Contents, Notice } from '@/features/import/import.types';
import { formatDate } from '@/lib/date-format.utils';
import { failureText, problemText } from '@/lib/failure.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { StorageFailure } from '@/services/storage/storage-failure';
import { BackupRefusal } from '@ironcue/domain/export/backup-notices';
import { FileRefusal } from '@ironcue/domain/import/notices';
import { t } from 'i18next';

const COUNTED = [
  ['sessions', 'counts.workouts'],
  ['sets', 'counts.sets'],
  ['exercises', 'importing.counts.exercises'],
  ['templates', 'importing.counts.templates'],
  ['programmes', 'importing.counts.programmes'],
  ['body-stats', 'importing.counts.bodyStats'],
  ['heart-rate-chunks', 'importing.counts.heartRate']
] as const;

/** "3 workouts · 41 sets", or nothing when all are zero. */
export function formatCounts(counts: Counts): string {
  return joinDetails(
    ...COUNTED.map(([resource, key]) => {
      const count = counts[resource] ?? 0;

      return count > 0 && t(key, { count });
    })
  );
}

export function formatDateRange({
  firstDate,
  lastDate
}: Contents['totals']): string {
  return [...new Set([firstDate, lastDate])]
    .flatMap(date => (date ? formatDate(date, 'dayMonthYear') : []))
    .join(' – ');
}

export function presentNotice(notice: Notice): {
  title: string;
  detail: string;
} {
  if ('line' in notice) {
    const { line, reason, value } = notice;

    return {
      title: t('importing.preview.line', { line }),
      detail: t(`importing.reasons.${reason}`, { value })
    };
  }

  const { list, position, label, field, problem } = notice;

  return {
    title: joinDetails(t('importing.preview.entry', { list, position }), label),
    detail: joinDetails(field, problemText(problem))
  };
}

export function causeOf(error: unknown): string {
  if (error instanceof FileRefusal || error instanceof BackupRefusal) {
    return t(`importing.refusals.${error.code}`, {
      replace: error.values,
      defaultValue: error.message
    });
  }

  return error instanceof StorageFailure
    ? t('importing.failed.full')
    : failureText(error);
}
