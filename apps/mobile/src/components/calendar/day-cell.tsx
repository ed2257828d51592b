import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { formatDate } from '@/lib/date-format.utils';
import type { Tone } from '@/theme/theme';
import { cva } from 'class-variance-authority';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const MOST_DOTS = 3;

const TONES = {
  selected: 'on-ember',
  today: 'ember-ink',
  trained: 'ink',
  plain: 'ink'
} satisfies Record<string, Tone>;

const circleOf = cva(
  'h-11 w-11 items-center justify-center rounded-full border',
  {
    variants: {
      look: {
        selected: 'border-ember bg-ember',
        today: 'border-ember bg-ember-tint',
        trained: 'border-line bg-surface',
        plain: 'border-transparent'
      }
    }
  }
);

interface Props {
  date: string;
  workouts: number;
  selected: boolean;
  today: boolean;
  disabled: boolean;
  onPress(date: string): void;
}

export function DayCell({
  date,
  workouts,
  selected,
  today,
  disabled,
  onPress
}: Props): ReactNode {
  const look =
    (selected && 'selected') ||
    (today && 'today') ||
    (workouts > 0 ? 'trained' : 'plain');
  const name = formatDate(date, 'full');

  return (
    <Touchable
      aria-label={
        workouts > 0
          ? t('history.calendar.markedDay', {
              date: name,
              workouts: t('counts.workouts', { count: workouts })
            })
          : name
      }
      // A browser reads the first and a phone the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      aria-current={today ? 'date' : undefined}
      disabled={disabled}
      className="flex-1 items-center rounded-full py-0.5"
      onPress={() => onPress(date)}
    >
      <View className={circleOf({ look })}>
        <Text
          tabular
          tone={TONES[look]}
          weight={look === 'plain' ? 'regular' : 'bold'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
        {workouts > 0 && (
          <View className="absolute bottom-1.5 flex-row gap-0.5">
            {Array.from({ length: Math.min(workouts, MOST_DOTS) }, (_, dot) => (
              <View
                key={dot}
                className={classes(
                  'h-1 w-1 rounded-full',
                  selected ? 'bg-on-ember' : 'bg-ember'
                )}
              />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}
