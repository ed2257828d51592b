import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useTheme, type Tone } from '@/theme/theme';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

const TONES = {
  solid: 'on-ember',
  outline: 'ink',
  selected: 'ember-ink',
  link: 'ember-ink',
  bare: 'ink',
  danger: 'alert'
} satisfies Record<string, Tone>;

const styleOf = cva(
  'flex-row items-center justify-center gap-2 rounded-card border border-transparent',
  {
    variants: {
      variant: {
        solid: 'bg-ember',
        outline: 'border-line bg-surface',
        selected: 'border-ember bg-ember-tint',
        link: '',
        bare: '',
        danger: 'bg-alert-tint'
      },
      size: {
        regular: 'min-h-12 px-5 py-2',
        compact: 'min-h-11 min-w-11 px-3 py-1',
        square: 'h-12 w-12',
        compactSquare: 'h-11 w-11'
      }
    }
  }
);

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  variant?: keyof typeof TONES;
  tone?: Tone;
  compact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'solid',
  tone,
  compact,
  busy,
  disabled,
  className,
  ...props
}: Props & { busy?: boolean }): ReactNode {
  const { palette } = useTheme();
  const ink = tone ?? TONES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      className={styleOf({
        variant,
        size: compact ? 'compact' : 'regular',
        className
      })}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon glyph={icon} tone={ink} size={18} />
      )}
      <Text weight="semibold" tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The label is not drawn; it names the button for screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'bare',
  tone,
  compact,
  className,
  ...props
}: Props & { icon: Glyph }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...props}
      className={styleOf({
        variant,
        size: compact ? 'compactSquare' : 'square',
        className
      })}
    >
      <Icon glyph={icon} tone={tone ?? TONES[variant]} />
    </Touchable>
  );
}
