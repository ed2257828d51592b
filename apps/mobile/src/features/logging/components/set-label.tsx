import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SetKind } from '@ironcue/domain/records/set-entry';
import { t } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

const KIND_TONES = {
  normal: 'ink',
  warmup: 'caution',
  drop: 'rest',
  failure: 'alert'
} as const;

interface Props extends PropsWithChildren {
  /** The row's accessible name. */
  row: string;
  kind: SetKind;
  number: number;
  onPress?(): void;
}

/** A row's number, with what stands beside it. All of it opens the set's menu. */
export function SetLabel({
  row,
  kind,
  number,
  onPress,
  children
}: Props): ReactNode {
  return (
    <View className="min-h-11 flex-1 justify-center pl-7">
      <Touchable
        aria-label={t('logging.row.options', { row })}
        accessibilityHint={
          kind === 'normal' ? undefined : t(`logging.kinds.${kind}.name`)
        }
        className="absolute inset-0 justify-center rounded-input"
        onPress={onPress}
      >
        <Text
          tabular
          weight="bold"
          tone={KIND_TONES[kind]}
          maxFontSizeMultiplier={1.2}
          className="w-7 text-center"
        >
          {kind === 'normal' ? number : t(`logging.kinds.${kind}.letter`)}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}
