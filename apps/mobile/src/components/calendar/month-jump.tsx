import { Chip } from '@/components/ui/chip';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { formatDate } from '@/lib/date-format.utils';
import { shiftMonth } from '@ironcue/domain/history/months';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface Jump {
  current: string;
  /** The years on offer, oldest first. */
  years: string[];
  trainedMonths: string[];
  isAllowed(month: string): boolean;
}

function MonthChoice({
  current,
  years,
  trainedMonths,
  isAllowed,
  onChoose
}: Jump & { onChoose(month: string): void }): ReactNode {
  const [year, setYear] = useState(current.slice(0, 4));
  const months = Array.from({ length: 12 }, (_, index) =>
    shiftMonth(`${year}-01`, index)
  );

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('history.calendar.year')}
        className="-m-1 flex-row flex-wrap"
      >
        {years.map(each => (
          <View key={each} className="w-1/4 p-1">
            <Chip
              role="radio"
              className="px-0"
              label={each}
              selected={each === year}
              onPress={() => setYear(each)}
            />
          </View>
        ))}
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {months.map(month => {
          const name = formatDate(`${month}-01`, 'monthYear');
          const trained = trainedMonths.includes(month);

          return (
            <View key={month} className="w-1/4 p-1">
              <Touchable
                aria-label={
                  trained
                    ? t('history.calendar.markedMonth', { month: name })
                    : name
                }
                disabled={!isAllowed(month)}
                className={classes(
                  'min-h-14 items-center justify-center rounded-input border',
                  month === current
                    ? 'border-ember bg-ember-tint'
                    : 'border-fill bg-fill'
                )}
                onPress={() => onChoose(month)}
              >
                <Text
                  weight="semibold"
                  tone={month === current ? 'ember-ink' : 'ink'}
                >
                  {formatDate(`${month}-01`, 'month')}
                </Text>
                {trained && (
                  <View className="absolute bottom-2 h-1 w-1 rounded-full bg-ember" />
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
    </>
  );
}

/** Any month in two taps. Undefined if dismissed. */
export function chooseMonth(jump: Jump): Promise<string | undefined> {
  return openSheet<string>({
    title: t('history.calendar.jump'),
    render: close => <MonthChoice {...jump} onChoose={close} />
  });
}
