import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import type { ListedTemplate } from '@/features/today/hooks/use-listed-templates';
import { formatRecentDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props extends ListedTemplate {
  today: string;
  onOpen(): void;
  onStart(): void;
}

export function TemplateRow({
  template: { name, items },
  lastDone,
  today,
  onOpen,
  onStart
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 border-b border-line">
      <ListRow
        title={name}
        detail={joinDetails(
          t('counts.exercises', { count: items.length }),
          lastDone &&
            t('today.lastDone', { date: formatRecentDate(lastDone, today) })
        )}
        trailing={null}
        className="flex-1 py-3"
        onPress={onOpen}
      />
      <IconButton
        compact
        variant="outline"
        tone="ember-ink"
        icon={Play}
        label={t('today.start', { name })}
        onPress={onStart}
      />
    </View>
  );
}
