import { Icon } from '@/components/ui/icon';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { useWeek } from '@/features/today/hooks/use-week';
import { classes } from '@/lib/classes.utils';
import { formatDate } from '@/lib/date-format.utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function WeekStrip({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const days = useWeek(today);

  return (
    <View
      role="group"
      aria-label={t('today.week')}
      className="flex-row justify-between"
    >
      {days.map(({ date, trained }) => {
        const name = formatDate(date, 'weekdayDayMonth');

        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={trained ? t('today.trained', { date: name }) : name}
            className="w-[13%] max-w-10 items-center gap-1"
          >
            <Text
              variant="caption"
              tone="quiet"
              maxFontSizeMultiplier={MAX_PINNED_SCALE}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
            <View
              className={classes(
                'aspect-square w-full items-center justify-center rounded-full border border-line',
                trained && 'border-done bg-done-tint',
                date === today && 'border-ember'
              )}
            >
              {trained ? (
                <Icon glyph={Check} tone="done" size={18} />
              ) : (
                <Text
                  tabular
                  weight="semibold"
                  tone={date === today ? 'ember-ink' : 'quiet'}
                  maxFontSizeMultiplier={MAX_PINNED_SCALE}
                >
                  {Number(date.slice(8))}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
