import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes.utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  figures: { label: string; value: string }[];
}

/** Two or three totals side by side in one ruled card. */
export function Figures({ figures }: Props): ReactNode {
  return (
    <Card className="flex-row gap-0 px-0">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={classes(
            'flex-1 px-1',
            index > 0 && 'border-l border-line'
          )}
        >
          <Text variant="small" tone="quiet" className="text-center">
            {label}
          </Text>
          <Text weight="bold" tabular className="text-center">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
