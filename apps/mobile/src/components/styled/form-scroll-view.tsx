import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Room under a field for its message. */
const CLEARANCE = 56;

/** Keeps the focused field in view when the keyboard takes part of the height. */
export function FormScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const offset = useRef(0);
  const animated = !useReducedMotion();

  useImperativeHandle(ref, () => scroller.current!);

  function revealField(visibleHeight: number): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + CLEARANCE - visibleHeight);

        if (y > offset.current) {
          scroller.current?.scrollTo({ y, animated });
        }
      }
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => revealField(nativeEvent.layout.height)}
    />
  );
}
