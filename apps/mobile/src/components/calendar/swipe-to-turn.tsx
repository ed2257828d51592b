import {
  Fragment,
  useState,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';

const SLACK = 12;
const TURN_DISTANCE = 48;
const FADE_DISTANCE = 300;

/** Follows a sideways drag, and turns forwards (1) or back (-1) when it is let go. */
export function SwipeToTurn({
  onTurn,
  children
}: PropsWithChildren<{ onTurn(pages: number): void }>): ReactNode {
  // A browser clicks whatever a mouse drag began on, unless it has been replaced.
  const [swipes, setSwipes] = useState(0);
  const drag = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    opacity: Math.max(0.3, 1 - Math.abs(drag.get()) / FADE_DISTANCE),
    transform: [{ translateX: drag.get() / 2 }]
  }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onUpdate(({ translationX }) => drag.set(translationX))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= TURN_DISTANCE) {
        onTurn(-Math.sign(translationX));
        // The next page comes in from the other side.
        drag.set(-translationX);
      }

      setSwipes(count => count + 1);
      drag.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={{ overflow: 'hidden' }}>
        <Animated.View style={following}>
          <Fragment key={swipes}>{children}</Fragment>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
