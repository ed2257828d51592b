import { Text } from '@/components/ui/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A person's initial. Their name stands beside it. */
export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full border border-line bg-fill"
    >
      <Text weight="semibold" maxFontSizeMultiplier={1.3}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
