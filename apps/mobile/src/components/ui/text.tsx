/* eslint-disable wording/no-literal-label -- `title` and `label` are variants here */
import { classes } from '@/lib/classes.utils';
import type { Tone } from '@/theme/theme';
import { TYPEFACES, type Weight } from '@/theme/typefaces';
import { cva } from 'class-variance-authority';
import type { ReactNode, Ref } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';

const WEIGHTS = {
  display: 'bold',
  title: 'bold',
  heading: 'semibold',
  subheading: 'medium',
  body: 'regular',
  small: 'regular',
  caption: 'regular',
  label: 'medium'
} satisfies Record<string, Weight>;

const styleOf = cva('', {
  variants: {
    variant: {
      display: 'text-display',
      title: 'text-title',
      heading: 'text-heading',
      subheading: 'text-subheading',
      body: 'text-body',
      small: 'text-small',
      caption: 'text-caption',
      label: 'text-caption tracking-[0.6px] uppercase'
    },
    tone: {
      ink: 'text-ink',
      quiet: 'text-quiet',
      'ember-ink': 'text-ember-ink',
      'on-ember': 'text-on-ember',
      done: 'text-done',
      caution: 'text-caution',
      alert: 'text-alert',
      rest: 'text-rest'
    }
  }
});

interface Props extends TextProps {
  ref?: Ref<PlainText>;
  variant?: keyof typeof WEIGHTS;
  tone?: Tone;
  weight?: Weight;
  /** Digits of one width, for numbers that change or line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'label' ? 'quiet' : 'ink',
  weight,
  tabular,
  className,
  style,
  ...props
}: Props): ReactNode {
  return (
    <PlainText
      aria-level={props.role === 'heading' ? 2 : undefined}
      {...props}
      className={classes(styleOf({ variant, tone }), className)}
      style={[
        { fontFamily: TYPEFACES[weight ?? WEIGHTS[variant]] },
        tabular && { fontVariant: ['tabular-nums'] },
        style
      ]}
    />
  );
}
