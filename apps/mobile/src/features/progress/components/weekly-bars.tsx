import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes.utils';
import { formatDate } from '@/lib/date-format.utils';
import { formatNumber, formatWeight } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import type { WeekTotal } from '@ironcue/domain/progress/weeks';
import { fromKg, roundTo } from '@ironcue/domain/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MEASURES = ['workouts', 'volumeKg'] as const;
const TALLEST = 88;

type Measure = (typeof MEASURES)[number];

interface BarProps {
  week: WeekTotal;
  measure: Measure;
  most: number;
  weeksAgo: number;
}

function Bar({ week, measure, most, weeksAgo }: BarProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const date = formatDate(week.start, 'dayMonth');
  const amount =
    measure === 'workouts' ? week.workouts : fromKg(week.volumeKg, units, 0);
  const thousands = roundTo(amount / 1000, amount < 10_000 ? 1 : 0);

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.weeks.bar', {
        date,
        workouts: t('counts.workouts', { count: week.workouts }),
        volume: formatWeight(week.volumeKg, units, 0)
      })}
      className="flex-1 items-center justify-end gap-1"
    >
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
        {amount < 1000
          ? formatNumber(amount)
          : t('progress.weeks.thousands', { value: formatNumber(thousands) })}
      </Text>
      <View
        className={classes(
          'w-3/5 max-w-10 rounded-[4px]',
          weeksAgo === 0 ? 'bg-ember' : 'bg-line'
        )}
        style={{ height: Math.max(2, (TALLEST * week[measure]) / most) }}
      />
      <View className="h-5 w-16">
        {weeksAgo % 2 === 0 && (
          <Text
            variant="caption"
            tone="quiet"
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {date}
          </Text>
        )}
      </View>
    </View>
  );
}

/** `weeks` is oldest first, and ends with the current one. */
export function WeeklyBars({ weeks }: { weeks: WeekTotal[] }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [measure, setMeasure] = useState<Measure>('workouts');
  const most = Math.max(1, ...weeks.map(week => week[measure]));

  return (
    <Section label={t('progress.weeks.title')}>
      <Card className="gap-2 pb-3">
        <View className="flex-row">
          {weeks.map((week, index) => (
            <Bar
              key={week.start}
              week={week}
              measure={measure}
              most={most}
              weeksAgo={weeks.length - 1 - index}
            />
          ))}
        </View>
        <Segments<Measure>
          label={t('progress.weeks.measure')}
          options={MEASURES}
          labelOf={option =>
            t(`progress.weeks.measures.${option}`, {
              unit: t(`units.${units}`)
            })
          }
          value={measure}
          onChange={setMeasure}
        />
      </Card>
    </Section>
  );
}
