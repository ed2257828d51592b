import { IconButton } from '@/components/ui/button';
import { Covered } from '@/components/ui/covered';
import {
  InSheetContext,
  removeSheet,
  type OpenSheet
} from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { askToDiscard } from '@/components/ui/use-leave-guard';
import { SheetGuardContext } from '@/components/ui/use-sheet-guard';
import { useDismissKey } from '@/lib/use-dismiss-key';
import { useFocusHome } from '@/lib/use-focus-home';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ENTER = { duration: 180, easing: Easing.out(Easing.cubic) };
const EXIT = { duration: 160, easing: Easing.in(Easing.cubic) };
const FULL_HEIGHT = ['100%'];

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={style}>
      <View className="flex-1 rounded-t-sheet bg-surface" />
    </View>
  );
}

export function Sheet({
  sheet,
  onTop
}: {
  sheet: OpenSheet;
  onTop: boolean;
}): ReactNode {
  const { id, title, variant, content, closing, dismiss } = sheet;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const panel = useRef<BottomSheet>(null);
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));
  const heading = useFocusHome(onTop);
  const tall = variant === 'tall';
  const [unsaved, setUnsaved] = useState(false);

  async function leave(): Promise<void> {
    if (!unsaved || (await askToDiscard())) {
      dismiss();
    }
  }

  useDismissKey(onTop ? leave : undefined);

  useEffect(() => {
    if (!closing) {
      return;
    }

    panel.current?.close(EXIT);

    // A sheet closed before it has opened reports no end of its animation.
    const timer = setTimeout(() => removeSheet(id), EXIT.duration);

    return () => clearTimeout(timer);
  }, [closing, id]);

  const body = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={leave}
      className={tall ? 'flex-1' : ''}
      style={{ paddingBottom: bottom }}
    >
      <View className="flex-row items-center gap-2 pr-2 pb-1 pl-4">
        <Text
          ref={heading}
          role="heading"
          variant="subheading"
          weight="semibold"
          numberOfLines={3}
          className="min-w-0 flex-1 web:outline-none"
        >
          {title}
        </Text>
        <IconButton
          compact
          icon={X}
          tone="quiet"
          label={t('common.close')}
          onPress={leave}
        />
      </View>
      <View className={tall ? 'flex-1' : 'gap-4 px-4 pb-4'}>
        <InSheetContext value>
          <SheetGuardContext value={setUnsaved}>{content}</SheetGuardContext>
        </InSheetContext>
      </View>
    </View>
  );

  return (
    <Covered covered={!onTop} className="absolute inset-0">
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="flex-1 bg-scrim"
          onPress={variant === 'form' ? undefined : dismiss}
        />
      </Animated.View>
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
            body
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {body}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Covered>
  );
}

function Grip(): ReactNode {
  return (
    <View className="items-center pt-2 pb-1">
      <View className="h-1 w-9 rounded-full bg-line" />
    </View>
  );
}
