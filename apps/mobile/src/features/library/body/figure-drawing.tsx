import { FIGURES, FRAME, type Side } from '@/features/library/body/figure.data';
import { pressedBy } from '@/features/library/body/region-press';
import { useTheme } from '@/theme/theme';
import type { Muscle } from '@ironcue/domain/records/exercise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

/** From 0, not worked, to 1. */
export type Shading = Partial<Record<Muscle, number>>;

interface Props {
  side: Side;
  height: number;
  shading: Shading;
  onPress?: (muscle: Muscle) => void;
}

// An unseen rim, so that a tap between two strands of a muscle still counts.
const RIM_WIDTH = 48;

/** Even the least worked muscle stands out from those at rest. */
export function opacityOf(shade = 0): number {
  return shade > 0 ? 0.2 + 0.8 * shade : 0;
}

export function FigureDrawing({
  side,
  height,
  shading,
  onPress
}: Props): ReactNode {
  const { palette } = useTheme();
  const { viewBox, shapes } = FIGURES[side];

  return (
    <View aria-hidden>
      <Svg
        viewBox={viewBox}
        height={height}
        width={(height * FRAME.width) / FRAME.height}
      >
        {onPress &&
          shapes.map(
            ({ muscle, outline }, index) =>
              muscle && (
                <Path
                  key={index}
                  d={outline}
                  fill="none"
                  stroke="transparent"
                  strokeWidth={RIM_WIDTH}
                  strokeLinejoin="round"
                  {...pressedBy(() => onPress(muscle))}
                />
              )
          )}
        {shapes.map(({ muscle, outline }, index) =>
          muscle ? (
            <G
              key={index}
              testID={`region-${muscle}`}
              {...(onPress && pressedBy(() => onPress(muscle)))}
            >
              <Path d={outline} fill={palette.quiet} fillOpacity={0.42} />
              <Path
                d={outline}
                fill={palette.ember}
                fillOpacity={opacityOf(shading[muscle])}
              />
            </G>
          ) : (
            <Path key={index} d={outline} fill={palette.line} />
          )
        )}
      </Svg>
    </View>
  );
}
