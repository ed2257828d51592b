import { TYPEFACES } from '@/theme/typefaces';
import { PALETTE, useScale, type Tone } from '@ironcue/watch/look';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  figure: { size: 23, height: 28, family: TYPEFACES.bold },
  title: { size: 17, height: 21, family: TYPEFACES.bold },
  name: { size: 14, height: 16, family: TYPEFACES.semibold },
  small: { size: 12, height: 15, family: TYPEFACES.medium }
};

interface Props extends Omit<TextProps, 'style'> {
  variant: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Line({ variant, tone = 'ink', ...props }: Props): ReactNode {
  const scale = useScale();
  const { size, height, family } = VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={1.15}
      {...props}
      style={{
        color: PALETTE[tone],
        fontFamily: family,
        fontSize: size * scale,
        fontVariant: ['tabular-nums'],
        lineHeight: height * scale,
        textAlign: 'center'
      }}
    />
  );
}
