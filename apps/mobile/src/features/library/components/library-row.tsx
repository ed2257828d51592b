import { Hairline, ListRow } from '@/components/ui/list-row';
import { Tick } from '@/components/ui/tick';
import { headlineBest } from '@/features/library/best-format.utils';
import { equipmentName, muscleName } from '@/features/library/traits.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Bests } from '@ironcue/domain/training/bests';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  exercise: Exercise;
  bests: Bests | undefined;
  /** Makes the row a checkbox. */
  checked: boolean | undefined;
  onPress: (id: string) => void;
}

export function LibraryRow({
  exercise,
  bests,
  checked,
  onPress
}: Props): ReactNode {
  const units = useUnits();
  const detail = joinDetails(
    muscleName(exercise.primaryMuscle),
    equipmentName(exercise.equipment),
    exercise.ownerId !== null && t('library.own'),
    bests && headlineBest(bests, exercise.tracking, units)
  );

  return (
    <View className="px-4">
      <ListRow
        role={checked === undefined ? 'button' : 'checkbox'}
        testID="exercise-row"
        aria-label={exercise.name}
        aria-checked={checked}
        accessibilityHint={detail}
        title={exercise.name}
        detail={detail}
        trailing={
          checked === undefined ? undefined : <Tick checked={checked} />
        }
        onPress={() => onPress(exercise.id)}
      />
      <Hairline />
    </View>
  );
}
