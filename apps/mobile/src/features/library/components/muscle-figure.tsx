import {
  FigureDrawing,
  type Shading
} from '@/features/library/body/figure-drawing';
import { SIDES } from '@/features/library/body/figure.data';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  shading: Shading;
  height?: number;
}

/** Front and back side by side, to look at only. */
export function MuscleFigure({
  label,
  shading,
  height = 220
}: Props): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-row justify-center gap-1"
    >
      {SIDES.map(side => (
        <FigureDrawing
          key={side}
          side={side}
          height={height}
          shading={shading}
        />
      ))}
    </View>
  );
}
