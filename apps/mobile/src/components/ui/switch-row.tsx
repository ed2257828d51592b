import { ListRow } from '@/components/ui/list-row';
import { classes } from '@/lib/classes.utils';
import { haptic } from '@/lib/haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  title: string;
  detail?: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so it is easy to hit and has one name. */
export function SwitchRow({ title, detail, on, onChange }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      accessibilityHint={detail}
      aria-checked={on}
      title={title}
      detail={detail}
      onPress={() => {
        haptic('selection');
        onChange(!on);
      }}
      trailing={
        <View
          className={classes(
            'w-12 rounded-full p-1',
            on ? 'items-end bg-ember' : 'items-start bg-line'
          )}
        >
          <View
            className={classes(
              'h-5 w-5 rounded-full',
              on ? 'bg-on-ember' : 'bg-quiet'
            )}
          />
        </View>
      }
    />
  );
}
