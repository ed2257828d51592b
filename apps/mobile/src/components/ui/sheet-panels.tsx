import { FormScrollView } from '@/components/styled/form-scroll-view';
import { InSheetContext, type OpenSheet } from '@/components/ui/sheet.store';
import { classes } from '@/lib/classes.utils';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ENTER = { duration: 180, easing: Easing.out(Easing.cubic) };

export const EXIT = { duration: 160, easing: Easing.in(Easing.cubic) };

const FULL_HEIGHT = ['100%'];
const FILL = { flex: 1 };

interface Props extends PropsWithChildren {
  sheet: OpenSheet;
  /** The panel moves it from -1, closed, to 0, open. */
  position: SharedValue<number>;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={style}>
      <View className="flex-1 rounded-t-sheet bg-surface" />
    </View>
  );
}

function Grip(): ReactNode {
  return (
    <View className="items-center pt-2 pb-1">
      <View className="h-1 w-9 rounded-full bg-line" />
    </View>
  );
}

export function BottomPanel({
  sheet: { variant, closing, dismiss },
  position,
  children
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const panel = useRef<BottomSheet>(null);
  const tall = variant === 'tall';
  const body = <InSheetContext value>{children}</InSheetContext>;

  useEffect(() => {
    if (closing) {
      panel.current?.close(EXIT);
    }
  }, [closing]);

  return (
    <View
      pointerEvents="box-none"
      // Merely hidden, the overflow scrolls when a field takes focus mid-slide.
      className="w-full max-w-[560px] flex-1 self-center web:*:overflow-clip!"
    >
      <BottomSheet
        ref={panel}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={position}
        animationConfigs={ENTER}
        topInset={top + 24}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose={variant !== 'form'}
        enableContentPanningGesture={variant === 'fit'}
        keyboardBehavior={tall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleComponent={Grip}
        onClose={dismiss}
      >
        {tall ? (
          // The sheet has no height until it is measured, and a list would draw every row.
          <View className="flex-1 web:max-h-screen">{body}</View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {body}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

export function CentredPanel({
  sheet: { variant, closing },
  position,
  children
}: Props): ReactNode {
  const tall = variant === 'tall';
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

  useEffect(() => {
    position.set(closing ? withTiming(-1, EXIT) : withTiming(0, ENTER));
  }, [closing, position]);

  return (
    <Animated.View pointerEvents="box-none" style={[FILL, fade]}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={FILL}
      >
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-center p-8"
        >
          <View
            className={classes(
              'w-full max-w-[480px] shrink overflow-hidden rounded-sheet border border-line bg-surface pt-2',
              tall && 'h-[760px]'
            )}
          >
            {tall ? (
              children
            ) : (
              <FormScrollView keyboardShouldPersistTaps="handled">
                {children}
              </FormScrollView>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
