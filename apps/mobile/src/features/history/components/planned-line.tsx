import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { plannedExerciseOf } from '@ironcue/domain/history/against-plan';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { BlockWithSets } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  block: BlockWithSets;
  exerciseOf(id: string): Exercise;
}

function shortfallOf({ sets, plan }: BlockWithSets): string | null {
  const done = sets.filter(({ kind }) => kind !== 'warmup').length;

  if (!plan || done >= plan.targetSets) {
    return null;
  }

  return sets.length > 0
    ? t('history.sets.ofPlanned', { done, planned: plan.targetSets })
    : t('history.sets.notDone');
}

/** What was planned in a block's place, and how the block departs from it. */
export function PlannedLine({ block, exerciseOf }: Props): ReactNode {
  const units = useUnits();
  const planned = exerciseOf(plannedExerciseOf(block));
  const swapped = planned.id !== block.exerciseId;
  const shortfall = shortfallOf(block);
  const targets = joinDetails(
    swapped && planned.name,
    block.plan && formatTargets(block.plan, planned, units)
  );

  return targets ? (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="small" tone="quiet" className="shrink grow">
        {t('history.sets.planned', { targets })}
      </Text>
      {(swapped || shortfall !== null) && (
        <View className="flex-row gap-2">
          {swapped && (
            <Badge tone="caution" label={t('history.sets.swapped')} />
          )}
          {shortfall !== null && <Badge tone="caution" label={shortfall} />}
        </View>
      )}
    </View>
  ) : null;
}
