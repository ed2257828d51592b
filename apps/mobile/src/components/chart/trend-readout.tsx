import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  value: number;
  /** Since the start of the range. */
  change: number;
  detail: string;
  better?: 'up' | 'down';
  formatValue(value: number): string;
}

export function TrendReadout({
  value,
  change,
  detail,
  better,
  formatValue
}: Props): ReactNode {
  const { t } = useTranslation();
  const direction = change > 0 ? 'up' : 'down';
  const amount = formatValue(Math.abs(change));

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="title" tabular>
          {formatValue(value)}
        </Text>
        {change !== 0 && (
          <View
            accessible
            role="img"
            aria-label={t(`progress.chart.${direction}`, { amount })}
          >
            <Badge
              label={amount}
              icon={change > 0 ? TrendingUp : TrendingDown}
              tone={direction === better ? 'done' : 'quiet'}
            />
          </View>
        )}
      </View>
      <Text variant="small" tone="quiet">
        {detail}
      </Text>
    </View>
  );
}
