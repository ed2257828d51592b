import { REACH } from '@/components/ui/list-reach';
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
import { View, type ViewProps } from 'react-native';

const ListContext = createContext<
  RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>
>({ current: null });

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
