import { IconButton } from '@/components/ui/button';
import { attempt } from '@/components/ui/toast';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

interface Props {
  onCopy(): Promise<void>;
  onDelete(): Promise<void>;
  /** Ignore presses while `swiped`: a browser ends a drag with a click on whatever it began on. */
  children(swiped: boolean): ReactNode;
}

// Swipeable sets up its gestures on each render, so a changed row goes around it.
const RowContext = createContext<ReactNode>(null);

function Row(): ReactNode {
  return use(RowContext);
}

/** A swipe to the left uncovers Copy and Delete. Until then they are out of Tab's and a screen reader's way. */
export function SwipeActions({ onCopy, onDelete, children }: Props): ReactNode {
  const [swiped, setSwiped] = useState(false);
  const swipeable = (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableWillOpen={() => setSwiped(true)}
      onSwipeableWillClose={() => setSwiped(false)}
      renderRightActions={(_progress, _offset, row) => (
        <View className="w-26 flex-row items-center justify-end gap-1.5 pr-0.5">
          {swiped && (
            <>
              <IconButton
                compact
                variant="outline"
                icon={Copy}
                label={t('logging.set.copy')}
                className="rounded-input"
                onPress={() => {
                  row.close();
                  void attempt(onCopy);
                }}
              />
              <IconButton
                compact
                variant="danger"
                icon={Trash}
                label={t('logging.set.delete')}
                className="rounded-input"
                onPress={() => void attempt(onDelete)}
              />
            </>
          )}
        </View>
      )}
    >
      <Row />
    </Swipeable>
  );

  return <RowContext value={children(swiped)}>{swipeable}</RowContext>;
}
