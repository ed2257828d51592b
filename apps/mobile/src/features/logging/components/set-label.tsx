import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatNumber } from '@/lib/number-format.utils';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { t } from 'i18next';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const KIND_TONES = {
  normal: 'ink',
  warmup: 'caution',
  drop: 'rest',
  failure: 'alert'
} as const;

interface Props extends Pick<SetEntry, 'kind' | 'rpe'> {
  /** The row's accessible name. */
  row: string;
  number: number;
  /** What was done in this place last time. */
  last: string | undefined;
  isBest: boolean;
  onPress(): void;
}

/** A row's number and hints. All of it opens the set's menu. */
export function SetLabel({
  row,
  kind,
  number,
  last,
  rpe,
  isBest,
  onPress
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
      <View pointerEvents="none">
        {last ? (
          <Text variant="small" tone="quiet">
            {t('logging.last', { set: last })}
          </Text>
        ) : null}
        {(isBest || rpe !== null) && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            {isBest && (
              <View
                accessible
                role="img"
                aria-label={t('logging.row.best', { row })}
                className="flex-row items-center gap-1"
              >
                <Icon glyph={Trophy} tone="done" size={12} />
                <Text variant="caption" weight="semibold" tone="done">
                  {t('logging.best')}
                </Text>
              </View>
            )}
            {rpe !== null && (
              <Text variant="caption" weight="semibold">
                {t('logging.rpe', { rpe: formatNumber(rpe) })}
              </Text>
            )}
          </View>
        )}
      </View>
    </View>
  );
}
