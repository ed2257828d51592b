import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { haptic } from '@/lib/haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export function Segments<Value extends string>({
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
      className={classes('flex-row flex-wrap rounded-input bg-line', className)}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={labelOf(option)}
          aria-checked={option === value}
          className="min-h-11 max-w-full min-w-11 grow rounded-input p-[3px]"
          onPress={() => {
            haptic('selection');
            onChange(option);
          }}
        >
          <View
            className={classes(
              'grow items-center justify-center rounded-[9px] px-1.5',
              option === value ? 'bg-surface' : 'bg-line'
            )}
          >
            <Text
              variant="small"
              weight={option === value ? 'bold' : 'regular'}
              maxFontSizeMultiplier={MAX_CONTROL_SCALE}
              className="text-center"
            >
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
