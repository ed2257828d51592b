import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface Props extends PropsWithChildren {
  label: string;
  action?: Pick<
    ComponentProps<typeof Button>,
    'label' | 'aria-label' | 'onPress'
  >;
}

export function Section({ label, action, children }: Props): ReactNode {
  return (
    <View>
      <View className="min-h-9 flex-row items-center justify-between">
        <Text variant="label" role="heading" className="shrink">
          {label}
        </Text>
        {action && (
          <Button variant="link" compact className="-my-1 -mr-3" {...action} />
        )}
      </View>
      {children}
    </View>
  );
}
