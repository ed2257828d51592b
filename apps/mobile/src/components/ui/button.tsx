import { Icon, type Glyph } from '@/components/ui/icon';
import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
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
  danger: 'alert',
  grey: 'ink'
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
        danger: 'bg-alert-tint',
        grey: 'bg-line'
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

/** Faded orange is muddy, and still looks like the thing to press. */
function lookOf(
  variant: keyof typeof TONES,
  disabled: Props['disabled']
): keyof typeof TONES {
  return disabled && variant === 'solid' ? 'grey' : variant;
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
  const look = lookOf(variant, disabled);
  const ink = tone ?? TONES[look];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      className={styleOf({
        variant: look,
        size: compact ? 'compact' : 'regular',
        className
      })}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon glyph={icon} tone={ink} size={18} />
      )}
      <Text
        weight="semibold"
        tone={ink}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
        className="min-w-0 shrink text-center"
      >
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
  const look = lookOf(variant, props.disabled);

  return (
    <Touchable
      aria-label={label}
      {...props}
      className={styleOf({
        variant: look,
        size: compact ? 'compactSquare' : 'square',
        className
      })}
    >
      <Icon glyph={icon} tone={tone ?? TONES[look]} />
    </Touchable>
  );
}
