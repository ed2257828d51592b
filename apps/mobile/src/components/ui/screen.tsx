import { FormScrollView } from '@/components/styled/form-scroll-view';
import { classes } from '@/lib/classes.utils';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps content to a readable width on wide screens. */
export const PAGE_WIDTH = 'w-full max-w-page self-center';

interface Props extends PropsWithChildren {
  /** A TabTitle or a PageHeader. */
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls, and pads, itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  className?: string;
}

export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  className,
  children
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom =
    use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: header ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        {scroll ? (
          <FormScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              paddingBottom: footer ? 0 : bottom
            }}
          >
            <View className={classes(PAGE_WIDTH, 'grow gap-3 p-4', className)}>
              {children}
            </View>
          </FormScrollView>
        ) : (
          <View
            className={classes(PAGE_WIDTH, 'flex-1', className)}
            style={{ paddingBottom: footer ? 0 : bottom }}
          >
            {children}
          </View>
        )}
        {footer ? (
          <View
            className="border-t border-line bg-surface"
            style={{ paddingBottom: bottom }}
          >
            <View className={classes(PAGE_WIDTH, 'gap-2 px-4 py-3')}>
              {footer}
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
