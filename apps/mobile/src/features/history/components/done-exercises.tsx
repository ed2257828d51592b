import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DoneSets } from '@/features/history/components/done-sets';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { classes } from '@/lib/classes.utils';
import { useUnits } from '@/providers/account-context';
import { doneOrPlanned } from '@ironcue/domain/history/review';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import type { BlockWithSets, Workout } from '@ironcue/domain/training/workout';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface BlockProps {
  block: BlockWithSets;
  exercise: Exercise;
  onOpen?(exerciseId: string): void;
}

const HEADING = 'min-h-11 flex-row items-center gap-2';

function DoneBlock({
  block: { sets, plan, note },
  exercise,
  onOpen
}: BlockProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const done = sets.filter(({ kind }) => kind !== 'warmup').length;
  const heading = (
    <>
      <Text variant="subheading" className="flex-1 py-1">
        {exercise.name}
      </Text>
      {onOpen && <Icon glyph={ChevronRight} tone="quiet" size={18} />}
    </>
  );

  return (
    <>
      {onOpen ? (
        <Touchable className={HEADING} onPress={() => onOpen(exercise.id)}>
          {heading}
        </Touchable>
      ) : (
        <View className={HEADING}>{heading}</View>
      )}
      <View className="gap-2">
        {plan && (
          <View className="flex-row items-center gap-2">
            <Text variant="small" tone="quiet" className="flex-1">
              {t('history.sets.planned', {
                targets: formatTargets(plan, exercise, units)
              })}
            </Text>
            {done < plan.targetSets && (
              <Badge
                tone="caution"
                label={
                  sets.length > 0
                    ? t('history.sets.ofPlanned', {
                        done,
                        planned: plan.targetSets
                      })
                    : t('history.sets.skipped')
                }
              />
            )}
          </View>
        )}
        {note ? <Text variant="small">{note}</Text> : null}
        {sets.length > 0 && <DoneSets sets={sets} exercise={exercise} />}
      </View>
    </>
  );
}

interface Props extends Pick<BlockProps, 'onOpen'> {
  workout: Workout;
  /** For someone else's workout, whose custom exercises are not on this device. */
  exerciseOf?(id: string): Exercise;
}

/** Every block of a finished workout, read-only, with what was planned for it. */
export function DoneExercises({
  workout,
  exerciseOf,
  onOpen
}: Props): ReactNode {
  const { t } = useTranslation();
  const own = useExerciseIndex();
  const blocks = doneOrPlanned(workout);

  return (
    <View className="gap-3">
      {blocks.map((block, index) => {
        const exercise = (exerciseOf ?? own.exerciseOf)(block.exerciseId);
        const linkedAbove = isLinkedToNext(blocks, index - 1);
        const linkedBelow = isLinkedToNext(blocks, index);

        return (
          <Card
            key={block.id}
            role="group"
            aria-label={exercise.name}
            className={classes(
              'gap-0 pt-1.5',
              linkedAbove && '-mt-3 rounded-t-none border-t-0',
              linkedBelow && 'rounded-b-none'
            )}
          >
            {linkedBelow && !linkedAbove && (
              <View className="flex-row items-center gap-1.5 pt-2">
                <Icon glyph={Link2} tone="quiet" size={14} />
                <Text variant="label">{t('history.sets.superset')}</Text>
              </View>
            )}
            <DoneBlock block={block} exercise={exercise} onOpen={onOpen} />
          </Card>
        );
      })}
    </View>
  );
}
