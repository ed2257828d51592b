import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { HeartRateTrace } from '@/features/heart-rate/components/heart-rate-trace';
import { useClock } from '@/lib/use-clock';
import {
  averageOf,
  isCurrent,
  STALE_MS,
  type HeartRate
} from '@ironcue/domain/live/heart-rate';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SHORTEST_SPAN_MS = 30_000;

export function HeartRateCard({
  heartRate,
  live
}: {
  heartRate: HeartRate;
  live: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const current = useClock(now => live && isCurrent(heartRate, now));
  const { trace, latest } = heartRate;
  const fromMs = (trace[0] ?? latest).atMs;

  return (
    <Card role="group" aria-label={t('live.heart.title')}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon glyph={Heart} tone={current ? 'alert' : 'quiet'} size={22} />
        <Text variant="title" tone={current ? 'ink' : 'quiet'} tabular>
          {current ? heartRate.latest.bpm : '–'}
        </Text>
        <Text tone="quiet">
          {t(current ? 'live.heart.bpm' : 'live.heart.lost')}
        </Text>
        <View className="grow items-end">
          <Text variant="small" tone="quiet" tabular>
            {t('live.heart.figures', {
              average: averageOf(heartRate),
              max: heartRate.max
            })}
          </Text>
          <Text variant="caption" tone="quiet">
            {t('live.heart.since')}
          </Text>
        </View>
      </View>
      <HeartRateTrace
        samples={trace.map(({ atMs, bpm }) => ({ t: atMs, bpm }))}
        fromMs={fromMs}
        spanMs={Math.max(latest.atMs - fromMs, SHORTEST_SPAN_MS)}
        gapMs={STALE_MS}
        height={88}
      />
    </Card>
  );
}
