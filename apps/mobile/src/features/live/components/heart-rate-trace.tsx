import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme';
import { STALE_MS, type HeartRate } from '@ironcue/domain/live/heart-rate';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

const HEIGHT = 88;
/** Half a label's height, so that each label sits on its line. */
const INSET = 8;
const SHORTEST_SPAN_MS = 30_000;

export function HeartRateTrace({ trace, latest }: HeartRate): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const [width, setWidth] = useState(0);
  const values = trace.map(({ bpm }) => bpm);
  const low = Math.floor((Math.min(...values) - 1) / 10) * 10;
  const high = Math.ceil((Math.max(...values) + 1) / 10) * 10;
  const levels = [high, (high + low) / 2, low];
  const startMs = (trace[0] ?? latest).atMs;
  const spanMs = Math.max(latest.atMs - startMs, SHORTEST_SPAN_MS);
  const yOf = (bpm: number): number =>
    INSET + ((high - bpm) / (high - low)) * (HEIGHT - 2 * INSET);
  const steps = trace.map(({ atMs, bpm }, index) => {
    const point = `${1 + ((atMs - startMs) / spanMs) * (width - 2)} ${yOf(bpm)}`;
    // The line breaks where the monitor was silent.
    const joined = atMs - (trace[index - 1]?.atMs ?? -Infinity) < STALE_MS;

    return joined ? `L${point}` : `M${point}h0`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('live.heart.trace', { low, high })}
      className="flex-row gap-2"
    >
      <View className="justify-between">
        {levels.map(level => (
          <Text
            key={level}
            variant="caption"
            tone="quiet"
            tabular
            maxFontSizeMultiplier={1.2}
          >
            {level}
          </Text>
        ))}
      </View>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {levels.map(yOf).map(y => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={palette.line} />
          ))}
          <Path
            d={steps.join('')}
            fill="none"
            stroke={palette.alert}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}
