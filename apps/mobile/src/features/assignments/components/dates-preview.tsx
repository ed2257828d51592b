import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/date-format.utils';
import { problemText } from '@/lib/failure.utils';
import { formatNumber, joinDetails } from '@/lib/number-format.utils';
import { groupBy } from '@ironcue/domain/collections';
import {
  scheduleOf,
  type ScheduledDay
} from '@ironcue/domain/programmes/schedule';
import type { Programme } from '@ironcue/domain/records/programme';
import type { Template } from '@ironcue/domain/records/template';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const FIRST_WEEKS = 2;

interface Props {
  programme: Programme;
  templates: Template[];
  startDate: string;
}

function DateLine({
  day: { dueDate, loadPercent },
  name
}: {
  day: ScheduledDay;
  name: string | undefined;
}): ReactNode {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-baseline justify-between gap-x-3"
    >
      <Text tone={name ? 'ink' : 'alert'} className="shrink">
        {joinDetails(
          name ?? t('assignments.assign.deletedTemplate'),
          loadPercent !== 100 &&
            t('assignments.assign.load', { percent: formatNumber(loadPercent) })
        )}
      </Text>
      <Text variant="small" tone="quiet" tabular>
        {`${formatDate(dueDate, 'weekday')} ${formatDate(dueDate, 'dayMonth')}`}
      </Text>
    </View>
  );
}

export function DatesPreview({
  programme,
  templates,
  startDate
}: Props): ReactNode {
  const [whole, setWhole] = useState(false);
  const names = new Map(templates.map(({ id, name }) => [id, name]));
  const days = scheduleOf(programme, startDate);
  const weeks = [...groupBy(days, ({ week }) => week)];
  const shown = whole ? weeks : weeks.slice(0, FIRST_WEEKS);
  const [first, last] = [days[0], days.at(-1)];

  if (!first || !last) {
    return <Text tone="quiet">{problemText('programme_empty')}</Text>;
  }

  return (
    <Section label={t('assignments.assign.dates')}>
      <Card>
        <Text weight="semibold">
          {joinDetails(
            t('counts.workouts', { count: days.length }),
            t('assignments.assign.span', {
              from: formatDate(first.dueDate, 'dayMonth'),
              to: formatDate(last.dueDate, 'dayMonthYear')
            })
          )}
        </Text>
        {shown.map(([week, ofWeek]) => (
          <View key={week} className="gap-1 border-t border-line pt-3">
            <Text variant="label">
              {joinDetails(
                t('assignments.assign.weekNumber', { week }),
                programme.deloadWeeks.includes(week) && t('assignments.deload')
              )}
            </Text>
            {ofWeek.map(day => (
              <DateLine
                key={day.dueDate}
                day={day}
                name={names.get(day.templateId)}
              />
            ))}
          </View>
        ))}
        {shown.length < weeks.length && (
          <Button
            compact
            variant="link"
            className="-my-2"
            label={t('assignments.assign.allWeeks')}
            onPress={() => setWhole(true)}
          />
        )}
      </Card>
    </Section>
  );
}
