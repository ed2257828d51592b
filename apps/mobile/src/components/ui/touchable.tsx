import {
  PressSurface,
  type PressSurfaceProps
} from '@/components/styled/press-surface';
import { classes } from '@/lib/classes.utils';
import type { ReactNode } from 'react';

export type TouchableProps = PressSurfaceProps;

/** The base of every control: a button unless given another role. */
export function Touchable({
  role = 'button',
  className,
  ...props
}: TouchableProps): ReactNode {
  return (
    <PressSurface
      {...props}
      role={role}
      className={classes(className, props.disabled && 'opacity-50')}
    />
  );
}
