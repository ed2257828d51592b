import {
  MonthGrid,
  type MonthGridProps
} from '@/components/calendar/month-grid';
import { chooseMonth } from '@/components/calendar/month-jump';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatDate } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { monthOf } from '@ironcue/domain/dates';
import { shiftMonth, yearsSpanning } from '@ironcue/domain/history/months';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwipeToTurn } from '@/components/calendar/swipe-to-turn';

interface Props extends MonthGridProps {
  /** Oldest first. The jump marks them and reaches back to the first; without them, ten years. */
  trainedMonths?: string[];
  onMonth(month: string): void;
}

export function MonthPager({
  trainedMonths,
  onMonth,
  ...grid
}: Props): ReactNode {
  const { month, min, max } = grid;
  const { t } = useTranslation();
  const thisMonth = monthOf(useToday());
  const title = formatDate(`${month}-01`, 'monthYear');

  function nearestAllowed(wanted: string): string {
    if (min && wanted < monthOf(min)) {
      return monthOf(min);
    }

    return max && wanted > monthOf(max) ? monthOf(max) : wanted;
  }

  function turned(pages: number): string {
    return nearestAllowed(shiftMonth(month, pages));
  }

  async function jump(): Promise<void> {
    const reach = [trainedMonths ? -12 : -120, 12].map(months =>
      nearestAllowed(shiftMonth(thisMonth, months))
    );
    const chosen = await chooseMonth({
      current: month,
      years: yearsSpanning([month, ...reach, ...(trainedMonths ?? [])]),
      trainedMonths: trainedMonths ?? [],
      isAllowed: each => nearestAllowed(each) === each
    });

    if (chosen) {
      onMonth(chosen);
    }
  }

  return (
    // Into the gutters, so that seven 44-point days fit the smallest phone.
    <View className="-mx-2.5">
      <View className="flex-row items-center">
        <Touchable
          aria-label={t('history.calendar.jumpFrom', { month: title })}
          className="mr-auto min-h-11 shrink flex-row items-center gap-1.5 px-2.5"
          onPress={jump}
        >
          <Text
            variant="subheading"
            weight="semibold"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_PINNED_SCALE}
            className="shrink"
          >
            {title}
          </Text>
          <Icon glyph={ChevronDown} tone="quiet" size={18} />
        </Touchable>
        <IconButton
          compact
          icon={ChevronLeft}
          label={t('history.calendar.previous')}
          disabled={turned(-1) === month}
          onPress={() => onMonth(turned(-1))}
        />
        <IconButton
          compact
          icon={ChevronRight}
          label={t('history.calendar.next')}
          disabled={turned(1) === month}
          onPress={() => onMonth(turned(1))}
        />
      </View>
      <SwipeToTurn onTurn={pages => onMonth(turned(pages))}>
        <MonthGrid {...grid} />
      </SwipeToTurn>
    </View>
  );
}
