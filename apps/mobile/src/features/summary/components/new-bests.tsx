import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { bestLabel, formatBest } from '@/features/library/best-format.utils';
import {
  useRecordsSet,
  type ExerciseRecords
} from '@/features/summary/hooks/use-records-set';
import { joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import type { BestKind } from '@ironcue/domain/training/scores';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function BeatenRecords({ exercise, records }: ExerciseRecords): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();

  function formatChange(kind: BestKind, change: number): string {
    const value = Math.abs(change);

    return t(change < 0 ? 'summary.down' : 'summary.up', {
      amount:
        kind === 'maxReps'
          ? value
          : formatBest({ kind, value }, 'weightReps', units)
    });
  }

  return (
    <View className="flex-row gap-3 py-3">
      <Icon glyph={Trophy} tone="ember-ink" />
      <View className="flex-1 gap-1">
        <Text weight="semibold" numberOfLines={2}>
          {exercise.name}
        </Text>
        {records.map(({ kind, value, change }) => (
          <View
            key={kind}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-2"
          >
            <Text variant="small" tone="quiet">
              {bestLabel(kind, exercise.tracking)}
            </Text>
            <View className="ml-auto shrink flex-row flex-wrap items-center justify-end gap-x-2">
              {change !== null && (
                <Text variant="small" weight="semibold" tone="done" tabular>
                  {formatChange(kind, change)}
                </Text>
              )}
              <Text weight="semibold" tabular className="min-w-16 text-right">
                {formatBest({ kind, value }, exercise.tracking, units)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

export function RecordsSection({
  beaten,
  firsts = []
}: {
  beaten: ExerciseRecords[];
  firsts?: ExerciseRecords[];
}): ReactNode {
  const { t } = useTranslation();

  return (
    beaten.length + firsts.length > 0 && (
      <Section label={t('summary.newBests')}>
        <Card variant="rows">
          <Ruled>
            {beaten.map(group => (
              <BeatenRecords key={group.exercise.id} {...group} />
            ))}
            {firsts.length > 0 && (
              <ListRow
                icon={Flag}
                iconTone="ember-ink"
                title={t('summary.firsts', { count: firsts.length })}
                detail={joinDetails(
                  ...firsts.map(({ exercise }) => exercise.name)
                )}
              />
            )}
          </Ruled>
        </Card>
      </Section>
    )
  );
}

export function NewBests({ sessionId }: { sessionId: string }): ReactNode {
  return <RecordsSection {...useRecordsSet(sessionId)} />;
}
