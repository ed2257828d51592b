import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { useEditor } from '@/features/logging/editor-context';
import { formatWeight } from '@/lib/number-format.utils';
import {
  applyProgression,
  type Progression
} from '@ironcue/domain/logging/progression';
import { t } from 'i18next';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  progression: Progression;
  assisted: boolean;
}

export function ProgressionHint({ progression, assisted }: Props): ReactNode {
  const editor = useEditor();
  const weight = formatWeight(progression.weight, editor.units);
  const help = progression.weight > 0 ? 'lessHelp' : 'noHelp';

  return (
    <View className="flex-row items-center gap-2 rounded-input border border-line pl-3">
      <Icon glyph={TrendingUp} tone="done" size={16} />
      <Text variant="small" className="flex-1 py-1.5">
        {t(`logging.progression.${assisted ? help : 'more'}`, { weight })}
      </Text>
      <Button
        compact
        variant="link"
        label={t('logging.progression.apply')}
        aria-label={t('logging.progression.applyWeight', { weight })}
        onPress={() =>
          void attempt(() =>
            editor.change(workout => applyProgression(workout, progression))
          )
        }
      />
    </View>
  );
}
