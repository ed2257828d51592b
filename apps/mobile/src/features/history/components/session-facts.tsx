import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDate, formatTimeOfDay } from '@/lib/date-format.utils';
import { markOf } from '@ironcue/domain/history/review';
import { endOf, type Workout } from '@ironcue/domain/training/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** When a finished workout took place, its note, and whether it is external or auto-closed. */
export function SessionFacts({ workout }: { workout: Workout }): ReactNode {
  const { localDate, startedAt, note } = workout.session;
  const { t } = useTranslation();
  const mark = markOf(workout.session);

  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold">{formatDate(localDate, 'full')}</Text>
        <Text variant="small" tone="quiet" tabular>
          {t('history.detail.times', {
            start: formatTimeOfDay(startedAt),
            end: formatTimeOfDay(endOf(workout))
          })}
        </Text>
      </View>
      {note ? <Text selectable>{note}</Text> : null}
      {mark && (
        <Card
          variant={mark === 'autoClosed' ? 'caution' : 'plain'}
          className="gap-0"
        >
          <Text weight="semibold">{t(`history.marks.${mark}`)}</Text>
          <Text variant="small" tone="quiet">
            {t(`history.detail.${mark}`)}
          </Text>
        </Card>
      )}
    </>
  );
}
