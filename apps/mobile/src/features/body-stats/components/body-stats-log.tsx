import { Hairline, ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { formatBodyValue } from '@/features/body-stats/body-format.utils';
import { BodyTrend } from '@/features/body-stats/components/body-trend';
import { formatDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import {
  BODY_MEASURES,
  shownMeasure
} from '@ironcue/domain/history/body-measures';
import type { BodyStat } from '@ironcue/domain/records/body-stat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  /** Newest first. */
  stats: BodyStat[];
  /** Without these, the log is read-only. */
  onAdd?(): void;
  onOpen?(stat: BodyStat): void;
}

function BodyStatRow({
  stat,
  onOpen
}: Pick<Props, 'onOpen'> & { stat: BodyStat }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [weight, ...others] = BODY_MEASURES.map(measure =>
    stat[measure] === null
      ? undefined
      : t(`bodyStats.logged.${measure}`, {
          value: formatBodyValue(
            shownMeasure(stat[measure], measure, units),
            measure,
            units
          )
        })
  );

  return (
    <ListRow
      title={formatDate(stat.date, 'dayMonthYear')}
      detail={joinDetails(...others)}
      value={weight}
      onPress={onOpen && (() => onOpen(stat))}
    />
  );
}

/** The trend, and every entry below it. Scrolls and pads itself. */
export function BodyStatsLog({ stats, onAdd, onOpen }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <LongList
      data={stats}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16, paddingTop: 0 }}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={
        <View className="gap-3">
          <BodyTrend stats={stats} />
          <Section
            label={t('bodyStats.log')}
            action={onAdd && { label: t('bodyStats.add'), onPress: onAdd }}
          />
        </View>
      }
      renderItem={({ item }) => <BodyStatRow stat={item} onOpen={onOpen} />}
    />
  );
}
