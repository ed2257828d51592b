import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes.utils';
import { useCrampedLayout } from '@/lib/use-cramped-layout';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  figures: { label: string; value: string }[];
}

/** Two or three totals side by side, with a rule between each two. Large text stacks them. */
export function FigureRow({ figures }: Props): ReactNode {
  const stacked = useCrampedLayout();

  return (
    <View className={stacked ? 'gap-1 px-4' : 'flex-row'}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={
            stacked
              ? 'flex-row flex-wrap items-center justify-between gap-x-3'
              : classes('flex-1 px-1', index > 0 && 'border-l border-line')
          }
        >
          <Text variant="small" tone="quiet" className="text-center">
            {label}
          </Text>
          <Text weight="bold" tabular className="text-center">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Figures(props: Props): ReactNode {
  return (
    <Card className="px-0">
      <FigureRow {...props} />
    </Card>
  );
}
