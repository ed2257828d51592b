import { DayCell } from '@/components/calendar/day-cell';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { FIRST_WEEKDAY, formatDate } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { monthOf } from '@ironcue/domain/dates';
import { weeksOf } from '@ironcue/domain/history/months';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface DateBounds {
  /** The first and last dates that can be chosen. */
  min?: string;
  max?: string;
}

export interface MonthGridProps extends DateBounds {
  /** YYYY-MM. */
  month: string;
  selected: string | null;
  /** The date of each workout; a day gets a dot for each. */
  workoutDates?: string[];
  onSelect(date: string): void;
}

export function MonthGrid({
  month,
  selected,
  workoutDates = [],
  min,
  max,
  onSelect
}: MonthGridProps): ReactNode {
  const today = useToday();
  const weeks = weeksOf(month, FIRST_WEEKDAY);

  return (
    <>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]!.map((date, weekday) => (
          <Text
            key={weekday}
            variant="small"
            tone="quiet"
            maxFontSizeMultiplier={MAX_PINNED_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((date, weekday) =>
            monthOf(date) === month ? (
              <DayCell
                key={weekday}
                date={date}
                workouts={workoutDates.filter(each => each === date).length}
                selected={date === selected}
                today={date === today}
                disabled={date < (min ?? date) || date > (max ?? date)}
                onPress={onSelect}
              />
            ) : (
              <View key={weekday} className="flex-1" />
            )
          )}
        </View>
      ))}
    </>
  );
}
