import { Text } from '@/components/ui/text';
import { thinnedRuns } from '@/features/heart-rate/trace.utils';
import { useTheme } from '@/theme/theme';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

/** Half a label's height, so that each label sits on its line. */
const INSET = 8;
const DOT = 6;
const STEPS = 240;

interface Props {
  samples: Sample[];
  fromMs: number;
  spanMs: number;
  /** The line breaks across a longer silence. */
  gapMs: number;
  height: number;
  dots?: Sample[];
  /** Spread evenly under the trace. */
  times?: string[];
}

function Label({ text }: { text: string | number }): ReactNode {
  return (
    <Text variant="caption" tone="quiet" tabular maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

export function HeartRateTrace({
  samples,
  fromMs,
  spanMs,
  gapMs,
  height,
  dots = [],
  times = []
}: Props): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const [width, setWidth] = useState(0);
  const runs = thinnedRuns(samples, spanMs / STEPS, gapMs);
  const values = runs.flat().map(({ bpm }) => bpm);
  const low = Math.floor((Math.min(...values) - 1) / 10) * 10;
  const high = Math.ceil((Math.max(...values) + 1) / 10) * 10;
  const levels = [high, (high + low) / 2, low];
  const yOf = (bpm: number): number =>
    INSET + ((high - bpm) / (high - low)) * (height - 2 * INSET);
  const pointOf = (sample: Sample): string =>
    `${DOT / 2 + ((sample.t - fromMs) / spanMs) * (width - DOT)} ${yOf(sample.bpm)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('live.heart.trace', { low, high })}
      className="flex-row gap-2"
    >
      <View className="justify-between" style={{ height }}>
        {levels.map(level => (
          <Label key={level} text={level} />
        ))}
      </View>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={height}>
          {levels.map(yOf).map(y => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={palette.line} />
          ))}
          <Path
            d={runs.map(run => `M${run.map(pointOf).join('L')}`).join('')}
            fill="none"
            stroke={palette.alert}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path
            d={dots.map(dot => `M${pointOf(dot)}h0.01`).join('')}
            stroke={palette.ink}
            strokeWidth={DOT}
            strokeLinecap="round"
          />
        </Svg>
        <View className="flex-row justify-between">
          {times.map((time, index) => (
            <Label key={index} text={time} />
          ))}
        </View>
      </View>
    </View>
  );
}
