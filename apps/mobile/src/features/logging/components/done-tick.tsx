import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { RowStatus } from '@/features/logging/components/measure-field';
import { cva } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

const TONES = {
  done: 'on-ember',
  next: 'ember-ink',
  waiting: 'quiet'
} as const;

const styleOf = cva(
  [
    'h-11 w-11 items-center justify-center rounded-input border',
    // Shaded, since shrinking has a browser redo the layers of every row, twice.
    'web:active:scale-none! web:active:bg-[linear-gradient(#8885_0_0)]'
  ],
  {
    variants: {
      status: {
        done: 'border-done bg-done',
        next: 'border-ember bg-ember-tint',
        waiting: 'border-fill bg-fill'
      }
    }
  }
);

interface Props {
  label: string;
  status: RowStatus;
  onPress?(): void;
}

export function DoneTick({ label, status, onPress }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={status === 'done'}
      className={styleOf({ status })}
      onPress={onPress}
    >
      <Icon glyph={Check} tone={TONES[status]} />
    </Touchable>
  );
}
