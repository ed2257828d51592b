import { Button } from '@/components/ui/button';
import { Hairline } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatSet, joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import type { Effort } from '@ironcue/domain/heart-rate/efforts';
import { placeIn, type Place } from '@ironcue/domain/live/place';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SHOWN_AT_FIRST = 5;
const COLUMN = 'min-w-16 text-right';

function EffortRow({
  place: { set, warmup, number },
  effort: { peak, recovery },
  exercise
}: {
  place: Place;
  effort: Effort;
  exercise: Exercise;
}): ReactNode {
  const { t } = useTranslation();
  const name = joinDetails(
    t(warmup ? 'live.monitor.warmup' : 'live.monitor.set', { number }),
    formatSet(set, exercise, useUnits())
  );

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(
        name,
        t('heartRate.peakOf', { bpm: peak.bpm }),
        recovery !== null && t('heartRate.review.fell', { bpm: recovery })
      )}
      className="flex-row items-center gap-2"
    >
      <Text variant="small" tone="quiet" className="flex-1">
        {name}
      </Text>
      <Text weight="semibold" tabular>
        {peak.bpm}
      </Text>
      <Text tone={recovery ? 'done' : 'quiet'} tabular className={COLUMN}>
        {recovery ? `−${recovery}` : (recovery ?? '–')}
      </Text>
    </View>
  );
}

export function SetEfforts({
  workout,
  efforts,
  exerciseOf
}: {
  workout: Workout;
  efforts: Map<string, Effort>;
  exerciseOf(id: string): Exercise;
}): ReactNode {
  const { t } = useTranslation();
  const [all, setAll] = useState(efforts.size <= SHOWN_AT_FIRST + 1);
  const rows = blocksOf(workout)
    .flatMap(block =>
      block.sets.flatMap(set => (efforts.has(set.id) ? { block, set } : []))
    )
    .slice(0, all ? undefined : SHOWN_AT_FIRST);

  return (
    <View className="gap-1.5">
      <Hairline />
      <View className="flex-row gap-2 pt-1.5">
        <Text variant="caption" tone="quiet" className="flex-1">
          {t('heartRate.review.bySet')}
        </Text>
        <Text variant="caption" tone="quiet">
          {t('heartRate.review.peak')}
        </Text>
        <Text variant="caption" tone="quiet" className={COLUMN}>
          {t('heartRate.review.recovery')}
        </Text>
      </View>
      {rows.map(({ block, set }, index) => (
        <Fragment key={set.id}>
          {rows[index - 1]?.block !== block && (
            <Text weight="semibold" className="pt-1">
              {exerciseOf(block.exerciseId).name}
            </Text>
          )}
          <EffortRow
            place={placeIn(block, set)}
            effort={efforts.get(set.id)!}
            exercise={exerciseOf(block.exerciseId)}
          />
        </Fragment>
      ))}
      {!all && (
        <Button
          compact
          variant="link"
          label={t('heartRate.review.showAll', { sets: efforts.size })}
          onPress={() => setAll(true)}
        />
      )}
      <Text variant="caption" tone="quiet" className="pt-1">
        {t('heartRate.review.key')}
      </Text>
    </View>
  );
}
