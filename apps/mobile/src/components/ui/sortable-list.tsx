import { Icon } from '@/components/ui/icon';
import { REACH } from '@/components/ui/list-reach';
import { haptic } from '@/lib/haptics';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListDragEndEvent
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_MS = 160;
const UNSEEN_PX = 0.05;

interface Props<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderRow(item: Item, index: number, grip: ReactNode): ReactElement;
  onMove(from: number, to: number): void;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Leaves the swipe back to the navigator, and scrolling by touch to the browser. */
function verticalPan(): PanGesture {
  const pan = Gesture.Pan().activeOffsetY([-10, 10]);

  pan.config.touchAction = 'pan-y';

  return pan;
}

/** Hidden from screen readers, which use Move up and Move down. */
function DragGrip(): ReactNode {
  const drag = useReorderableDrag();

  return (
    <View
      aria-hidden
      testID="drag-grip"
      className="min-h-11 w-11 items-center justify-center self-stretch web:cursor-grab web:touch-none"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => {
        haptic('selection');
        drag();
      }}
    >
      <Icon glyph={GripVertical} tone="quiet" />
    </View>
  );
}

const GRIP = <DragGrip />;

/**
 * A scrolling list reordered by dragging. Put `grip` in the row, and offer
 * Move up and Move down as well. Rows pad themselves and keep no state.
 */
export function SortableList<Item>({
  items,
  keyOf,
  renderRow,
  onMove,
  header,
  footer
}: Props<Item>): ReactNode {
  const [pan] = useState(verticalPan);
  const [layouts, setLayouts] = useState(0);
  const [known, setKnown] = useState({ items, unmoved: items });
  const measuredHeight = useRef(0);
  const dropped = useRef<ReorderableListDragEndEvent>(null);

  if (known.items !== items) {
    const sameRows = known.items.length === items.length;

    setKnown({ items, unmoved: sameRows ? known.unmoved : items });
    setLayouts(layouts + 1);
  }

  // A row that moved mounts again, to shed its drag. One that others push along does not.
  function keyAt(item: Item, index: number): string {
    const key = keyOf(item);

    return `${key}/${index - known.unmoved.findIndex(each => keyOf(each) === key)}`;
  }

  function remeasure(_width: number, height: number): void {
    if (measuredHeight.current !== height) {
      measuredHeight.current = height;
      setLayouts(count => count + 1);
    }
  }

  function applyDrop(): void {
    const drop = dropped.current;

    dropped.current = null;

    if (drop && drop.from !== drop.to) {
      onMove(drop.from, drop.to);
    }
  }

  // The library skips onReorder when a row is let go exactly in its new place.
  function expectDrop(drop: ReorderableListDragEndEvent): void {
    dropped.current = drop;
    setTimeout(() => requestAnimationFrame(applyDrop), SLIDE_MS * 2);
  }

  const list = (
    <ReorderableList
      data={items}
      keyExtractor={keyAt}
      renderItem={({ item, index }) => renderRow(item, index, GRIP)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      animationDuration={SLIDE_MS}
      panGesture={pan}
      onReorder={applyDrop}
      onDragEnd={drop => {
        'worklet';
        scheduleOnRN(expectDrop, drop);
      }}
      {...(Platform.OS === 'web' && {
        contentContainerStyle: REACH?.content,
        initialNumToRender: items.length,
        onContentSizeChange: remeasure
      })}
    />
  );

  // A browser reports no layout for a row that only shifts, so its width is nudged too.
  return Platform.OS === 'web' ? (
    <View
      className="shrink grow"
      style={[REACH?.list, { paddingRight: (layouts % 4) * UNSEEN_PX }]}
    >
      {list}
    </View>
  ) : (
    list
  );
}
