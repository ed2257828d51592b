import { Button } from '@/components/ui/button';
import { ChipChoice } from '@/components/ui/chip';
import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { NothingHere } from '@/components/ui/states';
import { weekText } from '@/features/assignments/assignment-text.utils';
import {
  AssignmentRow,
  type RowActions
} from '@/features/assignments/components/assignment-row';
import {
  RECENT_DAYS,
  type ScheduleRange
} from '@/features/assignments/hooks/use-schedule';
import { FIRST_WEEKDAY } from '@/lib/date-format.utils';
import { groupSchedule } from '@ironcue/domain/coaching/agenda';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { weekStartOf } from '@ironcue/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const VIEWS = ['current', 'past'] as const;

interface Props {
  range: ScheduleRange;
  assignments: Assignment[] | undefined;
  /** Shown until there are `assignments`. */
  waiting: ReactNode;
  actions: RowActions;
  /** The way on from an empty schedule, where no footer has one. */
  add?: { label: string; onPress(): void };
}

export function ScheduleList({
  range: { view, setView, showEarlier },
  assignments,
  waiting,
  actions,
  add
}: Props): ReactNode {
  const { t } = useTranslation();
  const thisWeek = weekStartOf(actions.today, FIRST_WEEKDAY);
  const rows = groupSchedule(assignments ?? [], view, thisWeek).flatMap(
    group => [weekText(group.week, thisWeek), ...group.assignments]
  );
  const empty =
    view === 'current'
      ? { message: t('assignments.schedule.empty'), action: add }
      : {
          message: showEarlier
            ? t('assignments.schedule.noRecent', { days: RECENT_DAYS })
            : t('assignments.schedule.noPast')
        };

  return (
    <LongList
      data={rows}
      getItemType={row => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <ChipChoice
          label={t('assignments.schedule.show')}
          options={VIEWS}
          labelOf={each => t(`assignments.schedule.views.${each}`)}
          value={view}
          onChange={setView}
          className="px-4"
        />
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View className="px-4 pt-3">
            <Section label={item} />
          </View>
        ) : (
          <View className="px-4">
            <AssignmentRow assignment={item} actions={actions} />
          </View>
        )
      }
      ListEmptyComponent={
        <View className="px-4">
          {assignments ? (
            <NothingHere className="pt-20" icon={CalendarDays} {...empty} />
          ) : (
            waiting
          )}
        </View>
      }
      ListFooterComponent={
        <View className="p-4">
          {assignments && showEarlier && (
            <Button
              variant="outline"
              label={t('assignments.schedule.earlier')}
              onPress={showEarlier}
            />
          )}
        </View>
      }
    />
  );
}
