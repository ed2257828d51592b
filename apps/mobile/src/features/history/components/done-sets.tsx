import { Text } from '@/components/ui/text';
import { formatSet, joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { runsOf } from '@ironcue/domain/history/review';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  sets: SetEntry[];
  exercise: Exercise;
}

/** One exercise's completed sets, read-only, with equal ones merged. */
export function DoneSets({ sets, exercise }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();

  return (
    <View className="gap-1.5">
      {runsOf(sets).map(({ set, first, last }) => {
        const { id, kind, rpe } = set;
        const warmup = kind === 'warmup';

        return (
          <View key={id} accessible className="flex-row items-center gap-3">
            <Text
              variant="small"
              tone={warmup ? 'caution' : 'quiet'}
              className="flex-1"
            >
              {joinDetails(
                t(`history.sets.${warmup ? 'warmup' : 'working'}`, {
                  first,
                  last,
                  count: last - first + 1
                }),
                (kind === 'drop' || kind === 'failure') &&
                  t(`history.sets.${kind}`),
                rpe !== null && t('logging.rpe', { rpe })
              )}
            </Text>
            <Text tabular weight={warmup ? 'regular' : 'semibold'}>
              {formatSet(set, exercise, units)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
