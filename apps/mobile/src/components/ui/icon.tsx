import { useTheme, type Tone } from '@/theme/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

/** Decoration: the control or text beside it carries the name. */
export function Icon({
  glyph: Shape,
  tone = 'ink',
  size = 20
}: Props): ReactNode {
  const { palette } = useTheme();

  return (
    <View aria-hidden>
      <Shape color={palette[tone]} size={size} />
    </View>
  );
}
