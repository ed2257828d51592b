import { IconButton } from '@/components/ui/button';
import { Covered } from '@/components/ui/covered';
import { BottomPanel, CentredPanel, EXIT } from '@/components/ui/sheet-panels';
import { removeSheet, type OpenSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { askToDiscard } from '@/components/ui/use-leave-guard';
import { SheetGuardContext } from '@/components/ui/use-sheet-guard';
import { useDismissKey } from '@/lib/use-dismiss-key';
import { useFocusHome } from '@/lib/use-focus-home';
import { useWideLayout } from '@/lib/use-wide-layout';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function Sheet({
  sheet,
  onTop
}: {
  sheet: OpenSheet;
  onTop: boolean;
}): ReactNode {
  const { id, title, variant, content, closing, dismiss } = sheet;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  // Chosen once: another panel after turning a tablet would lose what was typed.
  const [centred] = useState(useWideLayout());
  const Panel = centred ? CentredPanel : BottomPanel;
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
      style={{ paddingBottom: centred ? 0 : bottom }}
    >
      <View className="flex-row items-center gap-2 pr-2 pb-1 pl-4">
        <Text
          ref={heading}
          role="heading"
          variant="subheading"
          weight="semibold"
          numberOfLines={3}
          className="min-w-0 flex-1 py-2 web:outline-none"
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
        <SheetGuardContext value={setUnsaved}>{content}</SheetGuardContext>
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
      <Panel sheet={sheet} position={position}>
        {body}
      </Panel>
    </Covered>
  );
}
