import '@/components/styled/press-surface.css';

import { clsx } from 'clsx';
import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

// react-native-web answers Space only on buttons, not on checkboxes or radios.
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key === ' ' && event.target === event.currentTarget) {
    event.preventDefault();
    event.currentTarget.click();
  }
}

export function PressSurface({
  className,
  ...props
}: PressableProps): ReactNode {
  return (
    <Pressable
      {...props}
      {...(props.role !== 'button' && { onKeyDown: clickOnSpace })}
      className={clsx('press-surface', className)}
    />
  );
}
