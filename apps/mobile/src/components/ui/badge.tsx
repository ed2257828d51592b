import { Icon, type Glyph } from '@/components/ui/icon';
import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
import type { Tone } from '@/theme/theme';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const styleOf = cva('flex-row items-center gap-1 rounded-sheet px-2.5 py-1', {
  variants: {
    tone: {
      quiet: 'bg-fill',
      'ember-ink': 'bg-ember-tint',
      done: 'bg-done-tint',
      caution: 'bg-caution-tint',
      alert: 'bg-alert-tint',
      rest: 'bg-rest-tint'
    }
  }
});

interface Props {
  label: string;
  icon?: Glyph;
  tone?: Exclude<Tone, 'ink' | 'on-ember'>;
}

export function Badge({ label, icon, tone = 'quiet' }: Props): ReactNode {
  return (
    <View className={styleOf({ tone })}>
      {icon && <Icon glyph={icon} tone={tone} size={14} />}
      <Text
        variant="small"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
