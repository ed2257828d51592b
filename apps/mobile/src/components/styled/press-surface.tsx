import type { ReactNode } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressSurfaceProps extends ViewProps {
  disabled?: boolean;
  onPress?(): void;
}

/** Reanimated makes the timings immediate under reduced motion. */
export function PressSurface({
  style,
  onPress,
  ...props
}: PressSurfaceProps): ReactNode {
  const scale = useSharedValue(1);
  const shrink = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }]
  }));

  return (
    <AnimatedPressable
      {...props}
      style={[style, shrink]}
      onPress={onPress && (() => onPress())}
      onPressIn={() => scale.set(withTiming(0.97, { duration: 120 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 100 }))}
    />
  );
}
