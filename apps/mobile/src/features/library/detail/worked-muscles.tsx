import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCrampedLayout } from '@/lib/use-cramped-layout';
import { classes } from '@/lib/classes.utils';
import { opacityOf } from '@/features/library/body/figure-drawing';
import { MuscleFigure } from '@/features/library/components/muscle-figure';
import {
  equipmentName,
  muscleName,
  muscleNames
} from '@/features/library/traits.utils';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SECONDARY_SHADE = 0.3;

function Fact({
  label,
  value,
  shade
}: {
  label: string;
  value: string;
  shade?: number;
}): ReactNode {
  return (
    <View
      accessible
      className={useCrampedLayout() ? 'w-full' : 'grow basis-28'}
    >
      <View className="flex-row items-center gap-1.5">
        {shade ? (
          <View
            className="h-2 w-2 rounded-full bg-ember"
            style={{ opacity: opacityOf(shade) }}
          />
        ) : null}
        <Text variant="caption" tone="quiet" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="small" weight="semibold">
        {value}
      </Text>
    </View>
  );
}

export function WorkedMuscles({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const cramped = useCrampedLayout();
  const { primaryMuscle, secondaryMuscles, equipment, tracking } = exercise;
  const shading = {
    ...Object.fromEntries(
      secondaryMuscles.map(muscle => [muscle, SECONDARY_SHADE])
    ),
    [primaryMuscle]: 1
  };

  return (
    <Card className="flex-row flex-wrap items-center justify-center">
      <MuscleFigure
        label={t('library.detail.figure')}
        shading={shading}
        height={186}
      />
      <View
        className={classes(
          'grow flex-row flex-wrap gap-3',
          cramped ? 'basis-full' : 'basis-28'
        )}
      >
        <Fact
          label={t('library.form.primaryMuscle')}
          value={muscleName(primaryMuscle)}
          shade={1}
        />
        {secondaryMuscles.length > 0 && (
          <Fact
            label={t('library.form.secondaryMuscles')}
            value={muscleNames(secondaryMuscles)}
            shade={SECONDARY_SHADE}
          />
        )}
        <Fact
          label={t('library.form.equipment')}
          value={equipmentName(equipment)}
        />
        <Fact
          label={t('library.form.tracking')}
          value={t(`library.tracking.${tracking}.label`)}
        />
      </View>
    </Card>
  );
}
