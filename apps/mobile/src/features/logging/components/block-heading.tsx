import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEditor } from '@/features/logging/editor-context';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { formatRest } from '@/features/rest/components/choose-rest';
import { joinDetails } from '@/lib/number-format.utils';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Block } from '@ironcue/domain/records/session';
import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

interface Props {
  block: Block;
  exercise: Exercise;
  hasBest: boolean;
  onMenu(): void;
}

export function BlockHeading({
  block: { plan, note, restSeconds, supersetGroup },
  exercise,
  hasBest,
  onMenu
}: Props): ReactNode {
  const { units, mode } = useEditor();
  const rest = restSeconds
    ? t('logging.rest', { rest: formatRest(restSeconds) })
    : t('logging.noRest');
  const details = joinDetails(
    plan && formatTargets(plan, exercise, units),
    mode === 'live' && restSeconds !== null && rest
  );

  return (
    <View className="pl-2">
      {supersetGroup !== null && (
        <View className="-mb-1 flex-row items-center gap-1.5 pt-2">
          <Icon glyph={Link} tone="quiet" size={12} />
          <Text variant="label">
            {t('logging.superset', {
              letter: LETTERS.charAt(supersetGroup % LETTERS.length)
            })}
          </Text>
        </View>
      )}
      <View className="flex-row items-center gap-1">
        <Text role="heading" variant="subheading" className="flex-1 py-2">
          {exercise.name}
        </Text>
        {hasBest && (
          <Badge tone="done" icon={Trophy} label={t('logging.newBest')} />
        )}
        <IconButton
          compact
          icon={Ellipsis}
          tone="quiet"
          label={t('logging.exercise.options', { exercise: exercise.name })}
          onPress={onMenu}
        />
      </View>
      {details || note ? (
        <View pointerEvents="none" className="-mt-1.5 gap-1 pr-2 pb-2">
          {details ? (
            <Text variant="small" tone="quiet">
              {details}
            </Text>
          ) : null}
          {note ? <Text variant="small">{note}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}
