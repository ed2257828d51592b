import { MonthPager } from '@/components/calendar/month-pager';
import { Button, IconButton } from '@/components/ui/button';
import { TabTitle } from '@/components/ui/headers';
import { Hairline } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { LoadingRows, NothingHere } from '@/components/ui/states';
import { KeptDrafts } from '@/features/history/components/kept-drafts';
import { MonthTotals } from '@/features/history/components/month-totals';
import { SessionRow } from '@/features/history/components/session-row';
import {
  useHistoryMonth,
  useTrainedMonths
} from '@/features/history/hooks/use-history';
import { ImportOffer } from '@/features/import/components/import-offer';
import { formatDate, formatTimeOfDay } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { monthOf } from '@ironcue/domain/dates';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [place, setPlace] = useState<{ month?: string; day?: string }>({});
  const { day } = place;
  const month = place.month ?? monthOf(today);
  const trainedMonths = useTrainedMonths();
  const latest = trainedMonths?.at(-1);
  const loaded = useHistoryMonth(month);
  const sessions = loaded?.sessions ?? [];
  const workoutDates = sessions.map(({ localDate }) => localDate);
  const listed = day
    ? sessions.filter(({ localDate }) => localDate === day)
    : sessions;
  const monthName = formatDate(`${loaded?.month ?? month}-01`, 'monthYear');
  // A workout logged further east can be dated after this device's today.
  const lastDay = [today, ...workoutDates, `${latest ?? monthOf(today)}-01`]
    .sort()
    .at(-1);
  const nothingIn = trainedMonths?.length === 0 ? 'ever' : 'month';
  const logPast = {
    label: t('history.logPast'),
    icon: Plus,
    onPress: () =>
      navigation.navigate('PastWorkout', {
        date: day ?? (month < monthOf(today) ? `${month}-01` : today)
      })
  };

  return (
    <Screen
      scroll={false}
      header={
        <TabTitle title={t('tabs.History')}>
          {month !== monthOf(today) && (
            <Button
              variant="outline"
              className="px-4"
              label={t('history.calendar.today')}
              aria-label={t('history.calendar.goToToday')}
              onPress={() => setPlace({})}
            />
          )}
          {listed.length > 0 && <IconButton variant="outline" {...logPast} />}
        </TabTitle>
      }
    >
      <LongList
        data={listed}
        keyExtractor={({ sessionId }) => sessionId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingTop: 8 }}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={
          <View className="gap-2">
            <KeptDrafts />
            {nothingIn === 'ever' && <ImportOffer />}
            <MonthPager
              month={month}
              selected={day ?? null}
              max={lastDay}
              workoutDates={workoutDates}
              trainedMonths={trainedMonths}
              onMonth={next => setPlace({ month: next })}
              onSelect={date =>
                setPlace({ month, day: date === day ? undefined : date })
              }
            />
            {!day && <MonthTotals sessions={sessions} />}
            {day ? (
              <Section
                label={formatDate(day, 'weekdayDayMonth')}
                action={{
                  label: t('history.wholeMonth'),
                  onPress: () => setPlace({ month })
                }}
              />
            ) : (
              listed.length > 0 && <Section label={monthName} />
            )}
          </View>
        }
        ListEmptyComponent={
          loaded ? (
            <>
              <NothingHere
                className="py-4"
                icon={CalendarDays}
                message={t(`history.empty.${day ? 'day' : nothingIn}`, {
                  month: monthName
                })}
                action={logPast}
              />
              {latest && latest < month && (
                <Button
                  variant="link"
                  className="self-center"
                  label={t('history.latest', {
                    month: formatDate(`${latest}-01`, 'monthYear')
                  })}
                  onPress={() => setPlace({ month: latest })}
                />
              )}
            </>
          ) : (
            <LoadingRows />
          )
        }
        renderItem={({ item }) => (
          <SessionRow
            summary={item}
            when={
              day
                ? formatTimeOfDay(item.startedAt)
                : formatDate(item.localDate, 'dayMonth')
            }
            onPress={() =>
              navigation.navigate('SessionDetail', {
                sessionId: item.sessionId
              })
            }
          />
        )}
      />
    </Screen>
  );
}
