import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEditor } from '@/features/logging/editor-context';
import { formatNumber, formatSet } from '@/lib/number-format.utils';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { t } from 'i18next';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** The row's accessible name. */
  row: string;
  exercise: Exercise;
  /** What was done in this place last time. */
  last: SetEntry | undefined;
  rpe: number | null;
  isBest: boolean;
}

export function SetHints({
  row,
  exercise,
  last,
  rpe,
  isBest
}: Props): ReactNode {
  const { units } = useEditor();

  return (
    <View
      pointerEvents="none"
      className="flex-row flex-wrap items-center gap-x-2"
    >
      {last ? (
        <Text variant="small" tone="quiet" className="shrink">
          {t('logging.last', { set: formatSet(last, exercise, units) })}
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
