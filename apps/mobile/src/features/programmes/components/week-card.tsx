import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { DaySlot } from '@/features/programmes/components/day-slot';
import { formatLoads } from '@/features/programmes/programme-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import {
  firstMissing,
  type TemplatesById
} from '@ironcue/domain/programmes/draft';
import {
  DAY_NUMBERS,
  workoutOn,
  type Week
} from '@ironcue/domain/programmes/weeks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  week: Week;
  number: number;
  templates: TemplatesById;
  /** With room for seven days side by side, a week does not fold. */
  grid: boolean;
  unfolded: boolean;
  onToggle(): void;
  onMenu(): void;
  onDay(day: number): void;
}

export function WeekCard({
  week,
  number,
  templates,
  grid,
  unfolded,
  onToggle,
  onMenu,
  onDay
}: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('programmes.week.title', { week: number });
  const count = week.days.length;
  const broken = firstMissing([week], templates) !== undefined;

  return (
    <Card role="group" aria-label={title} className="mb-2 gap-0 p-0">
      <View className="flex-row items-center gap-1 pr-1">
        <ListRow
          title={title}
          detail={joinDetails(
            count > 0
              ? t('counts.workouts', { count })
              : t('programmes.week.rest'),
            broken ? t('programmes.missing.name') : formatLoads(week.days)
          )}
          detailTone={broken ? 'alert' : 'quiet'}
          trailing={
            week.deload ? (
              <Badge tone="rest" label={t('programmes.week.deload')} />
            ) : null
          }
          className="flex-1 gap-2 pl-3"
          {...(!grid && {
            icon: unfolded ? ChevronDown : ChevronRight,
            'aria-expanded': unfolded,
            onPress: onToggle
          })}
        />
        <IconButton
          compact
          icon={Ellipsis}
          tone="quiet"
          label={t('programmes.week.actions', { week: number })}
          onPress={onMenu}
        />
      </View>
      {(grid || unfolded) && (
        <View className={grid ? 'flex-row gap-1.5 px-3 pb-3' : ''}>
          {DAY_NUMBERS.map(day => (
            <DaySlot
              key={day}
              {...{ day, templates, grid }}
              week={number}
              workout={workoutOn(week, day)}
              onPress={() => onDay(day)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
