import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDate, formatTimeOfDay } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Answer {
  label: string;
  onPress(): unknown;
}

export function WorkoutNotice({
  title,
  about: { localDate, startedAt, sets },
  message,
  other,
  main
}: {
  title: string;
  about: Pick<WorkoutSummary, 'localDate' | 'startedAt' | 'sets'>;
  message: string;
  other: Answer;
  main: Answer;
}): ReactNode {
  const { t } = useTranslation();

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
      <Text variant="small">{message}</Text>
      <View className="flex-row gap-2">
        <Button variant="outline" {...other} />
        <Button variant="outline" className="flex-1 px-2" {...main} />
      </View>
    </Card>
  );
}
