import { classes } from '@/lib/classes.utils';
import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const styleOf = cva('gap-3 rounded-card border p-4', {
  variants: {
    variant: {
      plain: 'border-line bg-surface',
      action: 'border-ember bg-ember-tint',
      caution: 'border-line bg-caution-tint',
      /** For list rows, which bring their own spacing. */
      rows: 'gap-0 border-line bg-surface py-0'
    }
  },
  defaultVariants: { variant: 'plain' }
});

export function Card({
  variant,
  className,
  ...props
}: ViewProps & VariantProps<typeof styleOf>): ReactNode {
  return (
    <View {...props} className={classes(styleOf({ variant }), className)} />
  );
}
