import { FormScrollView } from '@/components/styled/form-scroll-view';
import { classes } from '@/lib/classes.utils';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  use,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject
} from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps content to a readable width on wide screens. */
export const PAGE_WIDTH = 'w-full max-w-page self-center';

/** Tells a LongList how much room there is on each side of the page. */
const PAGE_MARGIN = 'web:[--page-margin:max(0px,50cqw_-_360px)]';

export const ScreenScrollContext = createContext<RefObject<ScrollView | null>>({
  current: null
});

interface Props extends PropsWithChildren {
  /** A TabTitle or a PageHeader. */
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls, and pads, itself. */
  scroll?: boolean;
  /** With no control to tab to, the text itself takes focus, so that keys scroll it. */
  textOnly?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  className?: string;
}

export function Screen({
  header,
  footer,
  scroll = true,
  textOnly,
  scrollRef,
  className,
  children
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  const bottom =
    use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View
      className={classes('flex-1 bg-page', !scroll && 'web:@container')}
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
            ref={scroller}
            tabIndex={textOnly ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              paddingBottom: footer ? 0 : bottom
            }}
          >
            <View className={classes(PAGE_WIDTH, 'grow gap-3 p-4', className)}>
              <ScreenScrollContext value={scroller}>
                {children}
              </ScreenScrollContext>
            </View>
          </FormScrollView>
        ) : (
          <View
            className={classes(PAGE_WIDTH, PAGE_MARGIN, 'flex-1', className)}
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
