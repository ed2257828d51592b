import { formatNumber } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { useTheme, type Tone } from '@/theme/theme';
import { TYPEFACES } from '@/theme/typefaces';
import { PLATE_SIZES } from '@ironcue/domain/plates/gear';
import type { Stack } from '@ironcue/domain/plates/loading';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

const HEIGHT = 150;
const AXIS = 66;
const SLEEVE_START = 62;
const PITCH = 33;
const LABEL = {
  fontFamily: TYPEFACES.bold,
  fontSize: 12,
  textAnchor: 'middle'
} as const;

/** From the heaviest size down: the red, blue, yellow and green of competition plates. */
const TONES: Tone[] = ['alert', 'rest', 'caution', 'done', 'ink'];
const DIAMETERS = [128, 128, 114, 100, 82, 68, 56, 48, 42, 36];

function Part({
  x,
  width,
  height,
  fill
}: Record<'x' | 'width' | 'height', number> & { fill: string }): ReactNode {
  return (
    <Rect
      x={x}
      y={AXIS - height / 2}
      width={width}
      height={height}
      rx={5}
      fill={fill}
    />
  );
}

/** One end of the bar. The text beside it says the same. */
export function LoadedBar({ stacks }: { stacks: Stack[] }): ReactNode {
  const { palette } = useTheme();
  const units = useUnits();
  const width = Math.max(300, SLEEVE_START + stacks.length * PITCH + 16);

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Part x={0} width={SLEEVE_START} height={12} fill={palette.line} />
        <Part x={48} width={width - 48} height={20} fill={palette.line} />
        <Part x={46} width={13} height={40} fill={palette.quiet} />
        {stacks.map(({ size, count }, index) => {
          const rank = PLATE_SIZES[units].indexOf(size);
          const x = SLEEVE_START + index * PITCH;

          return (
            <G key={index}>
              <Part
                x={x}
                width={30}
                height={DIAMETERS.at(rank)!}
                fill={palette[TONES[rank] ?? 'quiet']}
              />
              <SvgText
                {...LABEL}
                x={x + 15}
                y={AXIS + 4}
                fill={palette.surface}
              >
                {formatNumber(size)}
              </SvgText>
              {count > 1 && (
                <SvgText
                  {...LABEL}
                  x={x + 15}
                  y={HEIGHT - 4}
                  fill={palette.ink}
                >
                  {`×${count}`}
                </SvgText>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
