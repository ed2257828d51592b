import { classes } from '@/lib/classes.utils';
import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const styleOf = cva('h-full rounded-full', {
  variants: { tone: { ember: 'bg-ember', rest: 'bg-rest' } },
  defaultVariants: { tone: 'ember' }
});

interface Props extends VariantProps<typeof styleOf> {
  /** 0 to 1. */
  share: number;
  className?: string;
}

/** A thin bar. Say the value in text beside it. */
export function Meter({ share, tone, className }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={classes(
        'h-1.5 overflow-hidden rounded-full bg-line',
        className
      )}
    >
      <View
        className={styleOf({ tone })}
        style={{ width: `${Math.min(1, Math.max(0, share)) * 100}%` }}
      />
    </View>
  );
}
