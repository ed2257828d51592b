import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import {
  formatTimeSpan,
  formatWeight,
  joinDetails
} from '@/lib/number-format.utils';
import { workoutName } from '@/lib/workout-name.utils';
import { useUnits } from '@/providers/account-context';
import { markOf } from '@ironcue/domain/history/review';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  summary: WorkoutSummary;
  /** Its date or its time, as suits the list. */
  when: string;
  onPress(): void;
}

export function SessionRow({ summary, when, onPress }: Props): ReactNode {
  const { durationSeconds, sets, volumeKg } = summary;
  const { t } = useTranslation();
  const units = useUnits();
  const mark = markOf(summary);

  return (
    <ListRow
      title={workoutName(summary)}
      detail={joinDetails(
        when,
        durationSeconds > 0 && formatTimeSpan(durationSeconds),
        sets > 0 && t('counts.sets', { count: sets }),
        volumeKg > 0 && formatWeight(volumeKg, units, 0)
      )}
      trailing={
        mark && (
          <Badge
            label={t(`history.marks.${mark}`)}
            tone={mark === 'autoClosed' ? 'caution' : 'rest'}
          />
        )
      }
      onPress={onPress}
    />
  );
}
