import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  /** What is being chosen, for screen readers. */
  label: string;
  value: string;
  quiet?: boolean;
  onPress(): void;
}

/** Shows the current choice and opens the others. */
export function DropButton({ label, value, quiet, onPress }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('progress.chart.choice', { label, value })}
      className={classes(
        'min-h-11 min-w-11 flex-row items-center gap-1.5 py-2',
        !quiet && 'shrink'
      )}
      onPress={onPress}
    >
      <Text
        variant={quiet ? 'small' : 'body'}
        weight={quiet ? 'regular' : 'semibold'}
        tone={quiet ? 'quiet' : 'ink'}
        numberOfLines={2}
        className="shrink"
      >
        {value}
      </Text>
      <Icon glyph={ChevronDown} size={16} />
    </Touchable>
  );
}
