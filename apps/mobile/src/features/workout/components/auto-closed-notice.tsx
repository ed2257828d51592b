import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import {
  useAutoClosed,
  useEditWorkout
} from '@/features/workout/hooks/use-workout';
import { formatDate, formatTimeOfDay } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { workoutName } from '@/lib/workout-name.utils';
import { finished } from '@ironcue/domain/lifecycle/finish';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function ClosedWorkout({ summary }: { summary: WorkoutSummary }): ReactNode {
  const { sessionId, localDate, startedAt, sets } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useEditWorkout(sessionId);
  const title = t('workout.autoClosed.title', { name: workoutName(summary) });

  return (
    <Card variant="caution" role="group" aria-label={title}>
      <View>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" tone="quiet">
          {joinDetails(
            formatDate(localDate, 'dayMonth'),
            formatTimeOfDay(startedAt),
            t('counts.sets', { count: sets })
          )}
        </Text>
      </View>
      <Text variant="small">{t('workout.autoClosed.message')}</Text>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t('workout.autoClosed.open')}
          onPress={() => navigation.navigate('SessionDetail', { sessionId })}
        />
        <Button
          variant="outline"
          className="flex-1 px-2"
          label={t('workout.autoClosed.confirm')}
          onPress={() => attempt(() => edit(finished))}
        />
      </View>
    </Card>
  );
}

/** Tells of each workout that was closed because another device started a later one. */
export function AutoClosedNotice(): ReactNode {
  return useAutoClosed().map(summary => (
    <ClosedWorkout key={summary.sessionId} summary={summary} />
  ));
}
