import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { CALLOUTS, MAP_HEIGHT } from '@/features/library/body/callouts.data';
import { FigureDrawing } from '@/features/library/body/figure-drawing';
import { SIDES, type Side } from '@/features/library/body/figure.data';
import { MuscleCallout } from '@/features/library/body/muscle-callout';
import { haptic } from '@/lib/haptics';
import type { Muscle } from '@ironcue/domain/records/exercise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  value: Muscle | undefined;
  onChange: (muscle: Muscle) => void;
}

function sideLabelling(muscle: Muscle | undefined): Side {
  return (
    SIDES.find(side =>
      CALLOUTS[side].some(callout => callout.muscle === muscle)
    ) ?? 'front'
  );
}

export function BodyMap({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [side, setSide] = useState(() => sideLabelling(value));

  function choose(muscle: Muscle): void {
    haptic('selection');
    onChange(muscle);
  }

  return (
    <Card
      role="group"
      aria-label={t('library.map.toggle')}
      className="mx-4 gap-2 p-3"
    >
      <Segments<Side>
        label={t('library.map.side')}
        options={SIDES}
        labelOf={option => t(`library.map.${option}`)}
        value={side}
        onChange={setSide}
      />
      <View className="w-full max-w-[332px] items-center self-center">
        <FigureDrawing
          key={side}
          side={side}
          height={MAP_HEIGHT}
          shading={value ? { [value]: 1 } : {}}
          onPress={choose}
        />
        {CALLOUTS[side].map(callout => (
          <MuscleCallout
            key={callout.muscle}
            {...callout}
            selected={callout.muscle === value}
            onPress={() => choose(callout.muscle)}
          />
        ))}
      </View>
    </Card>
  );
}
