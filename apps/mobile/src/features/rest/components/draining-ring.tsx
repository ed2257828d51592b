import { useTheme } from '@/theme/theme';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 208;
const STROKE = 10;
const CENTRE = SIZE / 2;
const RING = {
  cx: CENTRE,
  cy: CENTRE,
  r: CENTRE - STROKE / 2,
  strokeWidth: STROKE,
  fill: 'none'
};
const LENGTH = 2 * Math.PI * RING.r;

const Arc = Animated.createAnimatedComponent(Circle);

/** `share` runs from 1 to 0 in steps of a second, and the ring glides between them. */
export function DrainingRing({
  share,
  children
}: PropsWithChildren<{ share: number }>): ReactNode {
  const { palette } = useTheme();
  const drawn = useSharedValue(share);
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - drawn.get())
  }));

  useEffect(() => {
    drawn.set(withTiming(share, { duration: 1000, easing: Easing.linear }));
  }, [drawn, share]);

  return (
    <View className="self-center">
      <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.line} />
          <Arc
            {...RING}
            stroke={palette.rest}
            strokeLinecap="round"
            strokeDasharray={[LENGTH, LENGTH]}
            animatedProps={arc}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
