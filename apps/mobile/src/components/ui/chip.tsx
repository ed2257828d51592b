import { Icon, type Glyph } from '@/components/ui/icon';
import type { ChoiceProps } from '@/components/ui/segments';
import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const TONES = {
  idle: 'quiet',
  chosen: 'on-ember',
  ticked: 'ember-ink'
} as const;

const styleOf = cva(
  'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4',
  {
    variants: {
      state: {
        idle: 'border-line bg-surface',
        chosen: 'border-ember bg-ember',
        // Quieter, since many can be on at once.
        ticked: 'border-ember bg-ember-tint'
      }
    }
  }
);

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  /** Drawn after the label. */
  icon?: Glyph;
}

/** Give it the role `checkbox` or `radio` where pressing it selects it. */
export function Chip({
  label,
  selected = false,
  icon,
  className,
  ...props
}: Props): ReactNode {
  const on = props.role === 'checkbox' ? 'ticked' : 'chosen';
  const state = selected ? on : 'idle';
  const tone = TONES[state];

  return (
    <Touchable
      aria-label={label}
      aria-checked={props.role && selected}
      {...props}
      className={styleOf({ state, className })}
    >
      <Text
        variant="small"
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {label}
      </Text>
      {icon && <Icon glyph={icon} tone={tone} size={14} />}
    </Touchable>
  );
}

/** A lighter choice than Segments, for use beneath them. */
export function ChipChoice<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  className
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes('flex-row flex-wrap gap-2', className)}
    >
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
