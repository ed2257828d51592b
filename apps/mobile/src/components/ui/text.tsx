/* eslint-disable wording/no-literal-label -- `title` and `label` are variants here */
import { classes } from '@/lib/classes.utils';
import { typeset } from '@/lib/typeset.utils';
import type { Tone } from '@/theme/theme';
import { TYPEFACES, type Weight } from '@/theme/typefaces';
import { cva } from 'class-variance-authority';
import type { ReactNode, Ref } from 'react';
import { PixelRatio, Text as PlainText, type TextProps } from 'react-native';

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

/** How far text follows the phone's font size. */
const MAX_TEXT_SCALE = 2;

/** For text that never scrolls away, and so must leave room for the page. */
export const MAX_PINNED_SCALE = 1.3;

/** For the text of buttons, fields, chips and badges, which share a line. */
export const MAX_CONTROL_SCALE = 1.5;

// As in both systems' own apps, large type grows less than small.
const MAX_SCALES: Partial<Record<keyof typeof WEIGHTS, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.4,
  subheading: 1.6
};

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
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  tone = variant === 'label' ? 'quiet' : 'ink',
  weight,
  tabular,
  numberOfLines,
  maxFontSizeMultiplier = MAX_SCALES[variant] ?? MAX_TEXT_SCALE,
  className,
  style,
  children,
  ...props
}: Props): ReactNode {
  // Larger text gets more lines, so that no more of it is cut.
  const scale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier);
  const lines = numberOfLines && Math.round(numberOfLines * Math.max(1, scale));

  return (
    <PlainText
      aria-level={props.role === 'heading' ? 2 : undefined}
      {...props}
      numberOfLines={lines}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={classes(styleOf({ variant, tone }), className)}
      style={[
        { fontFamily: TYPEFACES[weight ?? WEIGHTS[variant]] },
        tabular && { fontVariant: ['tabular-nums'] },
        style
      ]}
    >
      {typeof children === 'string' && !props.selectable
        ? typeset(children)
        : children}
    </PlainText>
  );
}
