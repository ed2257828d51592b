import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/number-format.utils';
import { t } from 'i18next';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** The row's accessible name. */
  row: string;
  /** What was done in this place last time. */
  last: string | undefined;
  rpe: number | null;
  isBest: boolean;
}

export function SetHints({ row, last, rpe, isBest }: Props): ReactNode {
  return (
    <View
      pointerEvents="none"
      className="flex-row flex-wrap items-center gap-x-2"
    >
      {last ? (
        <Text variant="small" tone="quiet" className="shrink">
          {t('logging.last', { set: last })}
        </Text>
      ) : null}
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
  );
}
