import {
  FlashList,
  type FlashListProps,
  type FlashListRef
} from '@shopify/flash-list';
import {
  createContext,
  use,
  useRef,
  type ReactNode,
  type RefObject
} from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

const ListContext = createContext<
  RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>
>({ current: null });

// In a wide window the list reaches the screen's edges, so that the wheel works there too.
const REACH = Platform.select({
  web: {
    list: { marginHorizontal: 'calc(-1 * var(--page-margin, 0px))' },
    content: { marginHorizontal: 'var(--page-margin, 0px)' }
  }
}) as Record<'list' | 'content', ViewStyle> | undefined;

// FlashList throws if a row reports its size after the data has shrunk past it:
// https://github.com/Shopify/flash-list/issues/2291
function Cell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactNode {
  const list = use(ListContext);

  return (
    <View
      {...props}
      onLayout={event => {
        if (list.current?.getLayout(index)) {
          onLayout?.(event);
        }
      }}
    />
  );
}

/** A FlashList that may shrink. It changes itself while rendering, so give it no deferred data. */
export function LongList<Item>({
  ref,
  ...props
}: Omit<FlashListProps<Item>, 'style'> & {
  ref?: RefObject<FlashListRef<Item> | null>;
}): ReactNode {
  const own = useRef<FlashListRef<Item>>(null);
  const list = ref ?? own;

  return (
    <ListContext value={list}>
      <FlashList
        {...props}
        ref={list}
        style={REACH?.list}
        contentContainerStyle={[REACH?.content, props.contentContainerStyle]}
        CellRendererComponent={Cell}
      />
    </ListContext>
  );
}
