import { Icon } from '@/components/ui/icon';
import { classes } from '@/lib/classes.utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The mark of a row that can be chosen. The row carries the role and state. */
export function Tick({ checked }: { checked: boolean }): ReactNode {
  return (
    <View
      className={classes(
        'h-6 w-6 items-center justify-center rounded-full border',
        checked ? 'border-ember bg-ember' : 'border-quiet'
      )}
    >
      {checked && <Icon glyph={Check} tone="on-ember" size={16} />}
    </View>
  );
}
