import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** While covered, takes its content away from touch, Tab and screen readers. */
export function Covered({
  covered,
  ...props
}: ViewProps & { covered: boolean }): ReactNode {
  return (
    <View
      {...props}
      {...{ inert: covered }}
      // Android crashes if this view is flattened and restored mid-navigation.
      collapsable={false}
      aria-hidden={covered}
      pointerEvents={covered ? 'none' : 'auto'}
    />
  );
}
