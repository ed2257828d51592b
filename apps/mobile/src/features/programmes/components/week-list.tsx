import { Button } from '@/components/ui/button';
import { LongList } from '@/components/ui/long-list';
import { Text } from '@/components/ui/text';
import { MissingTemplate } from '@/features/programmes/components/missing-template';
import { WeekCard } from '@/features/programmes/components/week-card';
import { dayActionsFor } from '@/features/programmes/day-actions.service';
import type { DraftEdits } from '@/features/programmes/draft-edits.utils';
import { useWeekActions } from '@/features/programmes/hooks/use-week-actions';
import {
  firstMissing,
  firstUnscalable,
  type TemplatesById
} from '@ironcue/domain/programmes/draft';
import {
  daysUsing,
  replaceTemplate,
  type Week
} from '@ironcue/domain/programmes/weeks';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

const GRID_FROM_WIDTH = 720;

interface Props {
  weeks: Week[];
  templates: TemplatesById;
  edits: DraftEdits;
}

export function WeekList({ weeks, templates, edits }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const grid = width / fontScale >= GRID_FROM_WIDTH;
  const actions = useWeekActions(weeks, edits);
  const days = dayActionsFor(weeks, templates, edits);
  const missing = firstMissing(weeks, templates);
  const unscalable = firstUnscalable(weeks, templates);
  const last = weeks.at(-1);

  return (
    <LongList
      data={weeks}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <Text variant="small" tone="quiet">
            {t('programmes.editor.hint')}
          </Text>
          {unscalable !== undefined && (
            <Text variant="small" tone="caution">
              {t('programmes.editor.unscalable', { name: unscalable })}
            </Text>
          )}
          {missing !== undefined && (
            <MissingTemplate
              days={daysUsing(weeks, missing)}
              onReplace={() =>
                days.replace(missing, t('programmes.missing.replaceTitle'))
              }
              onClear={() =>
                edits.weeks(now => replaceTemplate(now, missing, null))
              }
            />
          )}
        </View>
      }
      renderItem={({ item: week, index }) => (
        <WeekCard
          {...{ week, templates, grid }}
          number={index + 1}
          unfolded={actions.unfolded === index}
          onToggle={() => actions.toggle(index)}
          onMenu={() => actions.openMenu(week, index)}
          onDay={day => days.open(week, index, day)}
        />
      )}
      ListFooterComponent={
        actions.hasRoom ? (
          <View className="flex-row flex-wrap gap-2 pt-1">
            <Button
              compact
              variant="outline"
              className="grow"
              icon={Plus}
              label={t('programmes.week.add')}
              onPress={actions.add}
            />
            {last && last.days.length > 0 && (
              <Button
                compact
                variant="outline"
                className="grow"
                icon={Repeat}
                label={t('programmes.repeat.title', { week: weeks.length })}
                onPress={() => actions.repeat(last, weeks.length - 1)}
              />
            )}
          </View>
        ) : (
          <Text variant="small" tone="quiet" className="pt-1 text-center">
            {t('problems.weeks_range')}
          </Text>
        )
      }
    />
  );
}
