import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DoneSets } from '@/features/history/components/done-sets';
import { PlannedLine } from '@/features/history/components/planned-line';
import { useAssignedWorkout } from '@/features/history/hooks/use-history';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { classes } from '@/lib/classes.utils';
import { againstPlan } from '@ironcue/domain/history/against-plan';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { TemplateData } from '@ironcue/domain/records/template';
import { isLinkedToNext } from '@ironcue/domain/training/supersets';
import type { BlockWithSets, Workout } from '@ironcue/domain/training/workout';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface BlockProps {
  block: BlockWithSets;
  exerciseOf(id: string): Exercise;
  onOpen?(exerciseId: string): void;
}

const HEADING = 'min-h-11 flex-row items-center gap-2';

function DoneBlock({ block, exerciseOf, onOpen }: BlockProps): ReactNode {
  const { exerciseId, sets, note } = block;
  const exercise = exerciseOf(exerciseId);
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
        <PlannedLine block={block} exerciseOf={exerciseOf} />
        {note ? <Text variant="small">{note}</Text> : null}
        {sets.length > 0 && <DoneSets sets={sets} exercise={exercise} />}
      </View>
    </>
  );
}

interface Props extends Pick<BlockProps, 'onOpen'> {
  workout: Workout;
  /** These two are for someone else's workout, whose assignment and custom exercises are not on this device. */
  assigned?: TemplateData | null;
  exerciseOf?(id: string): Exercise;
}

/** Every block of a finished workout, read-only, with what was planned for it. */
export function DoneExercises({
  workout,
  assigned,
  exerciseOf: theirs,
  onOpen
}: Props): ReactNode {
  const { t } = useTranslation();
  const own = useExerciseIndex();
  const exerciseOf = theirs ?? own.exerciseOf;
  const ownPlan = useAssignedWorkout(
    theirs ? null : workout.session.assignmentId
  );
  const blocks = againstPlan(workout, assigned ?? ownPlan);

  return (
    <View className="gap-3">
      {blocks.map((block, index) => {
        const exercise = exerciseOf(block.exerciseId);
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
            <DoneBlock {...{ block, exerciseOf, onOpen }} />
          </Card>
        );
      })}
    </View>
  );
}
