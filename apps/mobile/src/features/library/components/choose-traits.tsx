import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { chooseOne } from '@/components/ui/menu';
import { openSheet } from '@/components/ui/sheet.store';
import { toggled } from '@/features/library/selection.utils';
import { equipmentName, muscleName } from '@/features/library/traits.utils';
import {
  EQUIPMENT,
  MUSCLES,
  TRACKINGS,
  type Equipment,
  type Muscle,
  type Tracking
} from '@ironcue/domain/records/exercise';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const CLOUD = 'flex-row flex-wrap gap-2';

// As chips, all sixteen muscles are under the thumb with no scrolling.
function chooseChip<Value extends string>(
  title: string,
  options: readonly Value[],
  nameOf: (option: Value) => string,
  current?: Value
): Promise<Value | undefined> {
  return openSheet<Value>({
    title,
    render: close => (
      <View role="radiogroup" aria-label={title} className={CLOUD}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={nameOf(option)}
            selected={option === current}
            onPress={() => close(option)}
          />
        ))}
      </View>
    )
  });
}

export function chooseMuscle(
  title: string,
  current?: Muscle
): Promise<Muscle | undefined> {
  return chooseChip(title, MUSCLES, muscleName, current);
}

export function chooseEquipment(
  title: string,
  current?: Equipment
): Promise<Equipment | undefined> {
  return chooseChip(title, EQUIPMENT, equipmentName, current);
}

export function chooseTracking(
  title: string,
  current?: Tracking
): Promise<Tracking | undefined> {
  const options = TRACKINGS.map(value => ({
    value,
    label: t(`library.tracking.${value}.label`),
    detail: t(`library.tracking.${value}.detail`)
  }));

  return chooseOne(title, options, current);
}

function MuscleChecklist({
  current,
  onDone
}: {
  current: Muscle[];
  onDone: (muscles: Muscle[]) => void;
}): ReactNode {
  const [ticked, setTicked] = useState(current);

  return (
    <>
      <View className={CLOUD}>
        {MUSCLES.map(muscle => (
          <Chip
            key={muscle}
            role="checkbox"
            label={muscleName(muscle)}
            selected={ticked.includes(muscle)}
            onPress={() => setTicked(toggled(ticked, muscle))}
          />
        ))}
      </View>
      <Button label={t('common.done')} onPress={() => onDone(ticked)} />
    </>
  );
}

export function chooseMuscles(
  title: string,
  current: Muscle[] = []
): Promise<Muscle[] | undefined> {
  return openSheet<Muscle[]>({
    title,
    variant: 'form',
    render: close => <MuscleChecklist current={current} onDone={close} />
  });
}
