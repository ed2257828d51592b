import { IconButton } from '@/components/ui/button';
import { attempt } from '@/components/ui/toast';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

interface Props extends PropsWithChildren {
  onCopy(): Promise<void>;
  onDelete(): Promise<void>;
}

/** A swipe to the left uncovers Copy and Delete. Until then they are out of Tab's and a screen reader's way. */
export function SwipeActions({ onCopy, onDelete, children }: Props): ReactNode {
  const [uncovered, setUncovered] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setUncovered(true)}
      onSwipeableWillOpen={() => setUncovered(true)}
      onSwipeableClose={() => setUncovered(false)}
      renderRightActions={(_progress, _offset, row) => (
        <View className="w-26 flex-row items-center justify-end gap-1.5 pr-0.5">
          {uncovered && (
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
      {children}
    </Swipeable>
  );
}
