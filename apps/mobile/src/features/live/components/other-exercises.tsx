import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { proposeExercise } from '@/features/live/components/propose-exercise';
import type { Monitor } from '@/features/live/live.types';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { formatSet, joinDetails } from '@/lib/number-format.utils';
import { blocksOf, type BlockWithSets } from '@ironcue/domain/training/workout';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  monitor: Monitor;
  /** The block that has its own card. */
  currentId: string | undefined;
}

/** The other blocks that have such sets, each with only those. */
function othersWith(
  { monitor, currentId }: Props,
  completed: boolean
): BlockWithSets[] {
  return blocksOf(monitor.workout)
    .map(block => ({
      ...block,
      sets: block.sets.filter(set => set.completed === completed)
    }))
    .filter(({ id, sets }) => id !== currentId && sets.length > 0);
}

export function UpNext(props: Props): ReactNode {
  const { exerciseOf, units, live, roomKey } = props.monitor;
  const blocks = othersWith(props, false);
  const add = {
    label: t('live.monitor.addExercise'),
    onPress: () => proposeExercise(roomKey)
  };

  return (
    <Section label={t('live.monitor.upNext')} action={live ? add : undefined}>
      {blocks.length === 0 && (
        <Text tone="quiet">{t('live.monitor.nothingNext')}</Text>
      )}
      <Ruled>
        {blocks.map(({ id, exerciseId, plan, sets }) => (
          <ListRow
            key={id}
            title={exerciseOf(exerciseId).name}
            detail={
              plan
                ? formatTargets(plan, exerciseOf(exerciseId), units)
                : t('counts.sets', { count: sets.length })
            }
          />
        ))}
      </Ruled>
    </Section>
  );
}

export function DoneSoFar(props: Props): ReactNode {
  const { exerciseOf, units } = props.monitor;
  const blocks = othersWith(props, true);

  return (
    blocks.length > 0 && (
      <Section label={t('live.monitor.done')}>
        <Ruled>
          {blocks.map(({ id, exerciseId, sets }) => (
            <View key={id} className="py-2.5">
              <Text weight="semibold">{exerciseOf(exerciseId).name}</Text>
              <Text variant="small" tone="quiet">
                {joinDetails(
                  ...sets.map(set =>
                    formatSet(set, exerciseOf(exerciseId), units)
                  )
                )}
              </Text>
            </View>
          ))}
        </Ruled>
      </Section>
    )
  );
}
