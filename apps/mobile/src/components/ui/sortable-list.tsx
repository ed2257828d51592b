import { Icon } from '@/components/ui/icon';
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
  // A browser reports no layout for a row that only shifts, so rows mount again.
  const [layouts, setLayouts] = useState(0);
  const measuredRows = useRef<number>(null);
  const dropped = useRef<ReorderableListDragEndEvent>(null);

  // The index in the key already covers rows that come, go or move.
  function remeasure(): void {
    if (measuredRows.current === items.length) {
      setLayouts(count => count + 1);
    }

    measuredRows.current = items.length;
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

  return (
    <ReorderableList
      data={items}
      keyExtractor={(item, index) => `${keyOf(item)}/${index}/${layouts}`}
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
        initialNumToRender: items.length,
        onContentSizeChange: remeasure
      })}
    />
  );
}
