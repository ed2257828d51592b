import { IconButton } from '@/components/ui/button';
import { showActions } from '@/components/ui/menu';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { SupersetLink } from '@/features/templates/components/superset-link';
import { editTargets } from '@/features/templates/components/targets-sheet';
import type { ItemEdits } from '@/features/templates/hooks/use-item-edits';
import { joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { formatClock } from '@ironcue/domain/clock';
import type { DraftItem } from '@ironcue/domain/templates/draft';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  item: DraftItem;
  /** Not its index, which would draw it again whenever a row above comes or goes. */
  isFirst: boolean;
  /** The exercise of the row below, if there is one. */
  nextId: string | undefined;
  linked: boolean;
  grip: ReactNode;
  edits: ItemEdits;
}

export function ItemRow({
  item,
  isFirst,
  nextId,
  linked,
  grip,
  edits
}: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { exerciseOf } = useExerciseIndex();
  const exercise = exerciseOf(item.exerciseId);
  const { name } = exercise;
  const rest = item.restSeconds
    ? t('templates.row.rest', { rest: formatClock(item.restSeconds) })
    : item.restSeconds === 0 && t('templates.row.noRest');

  function openTargets(): Promise<void> {
    return editTargets(edits.itemsFrom(item), exerciseOf, edits.put);
  }

  function openMenu(): Promise<void> {
    return showActions(name, [
      {
        label: t('templates.row.targets'),
        icon: SlidersHorizontal,
        run: openTargets
      },
      !isFirst && {
        label: t('templates.row.up'),
        icon: ArrowUp,
        run: () => edits.shift(item, -1)
      },
      nextId !== undefined && {
        label: t('templates.row.down'),
        icon: ArrowDown,
        run: () => edits.shift(item, 1)
      },
      {
        label: t('templates.row.swap'),
        icon: ArrowLeftRight,
        run: () => edits.swap(item)
      },
      {
        label: t('templates.row.remove'),
        icon: Trash2,
        danger: true,
        run: () => edits.remove(item)
      }
    ]);
  }

  return (
    <View className="bg-page">
      <View className="flex-row items-center px-1">
        {grip}
        <Touchable
          className="min-h-11 flex-1 justify-center"
          onPress={openTargets}
        >
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="quiet" tabular>
            {joinDetails(formatTargets(item, exercise, units), rest)}
          </Text>
          {item.note ? (
            <Text variant="small" tone="quiet" numberOfLines={1}>
              {item.note}
            </Text>
          ) : null}
        </Touchable>
        <IconButton
          icon={Ellipsis}
          tone="quiet"
          label={t('templates.row.actions', { name })}
          onPress={openMenu}
        />
      </View>
      {nextId !== undefined && (
        <SupersetLink
          label={t('templates.row.link', {
            name,
            next: exerciseOf(nextId).name
          })}
          linked={linked}
          onToggle={() => edits.toggleLink(item)}
        />
      )}
    </View>
  );
}
