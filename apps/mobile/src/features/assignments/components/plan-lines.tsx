import { Text } from '@/components/ui/text';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { useStandings } from '@/features/library/hooks/use-standings';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { formatClock } from '@ironcue/domain/clock';
import { plannedSlots } from '@ironcue/domain/lifecycle/start';
import { withOwnWeight } from '@ironcue/domain/logging/prefill';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Slot } from '@ironcue/domain/records/plan';
import type { TemplateData } from '@ironcue/domain/records/template';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const BRIEF_LINES = 4;

interface Props {
  workout: TemplateData;
  /** Only the first exercises, without their rest and notes. */
  brief?: boolean;
}

interface Lifter {
  exerciseOf(id: string): Exercise;
  oneRepMaxOf?(exerciseId: string): number | undefined;
}

function Remarks({ supersetGroup, restSeconds, note }: Slot): ReactNode {
  const remarks = joinDetails(
    supersetGroup !== null && t('assignments.superset'),
    restSeconds
      ? t('templates.row.rest', { rest: formatClock(restSeconds) })
      : null,
    note
  );

  return remarks ? (
    <Text variant="small" tone="quiet">
      {remarks}
    </Text>
  ) : null;
}

export function PlanLines({
  workout,
  brief,
  exerciseOf,
  oneRepMaxOf
}: Props & Lifter): ReactNode {
  const units = useUnits();
  const slots = plannedSlots(workout);
  const shown =
    brief && slots.length > BRIEF_LINES
      ? slots.slice(0, BRIEF_LINES - 1)
      : slots;

  return (
    <View className={brief ? 'gap-1.5' : 'gap-3'}>
      {shown.map(({ plan, ...slot }, index) => {
        const exercise = exerciseOf(slot.exerciseId);
        const targets = withOwnWeight(plan, oneRepMaxOf?.(exercise.id), units);

        return (
          <View key={index}>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text className="shrink">{exercise.name}</Text>
              <Text variant="small" tone="quiet" tabular className="shrink">
                {formatTargets(targets, exercise, units)}
              </Text>
            </View>
            {!brief && <Remarks {...slot} />}
          </View>
        );
      })}
      {shown !== slots && (
        <Text variant="small" tone="ember-ink">
          {t('assignments.more', { count: slots.length - shown.length })}
        </Text>
      )}
    </View>
  );
}

/** With each percentage as the weight that the user will be given. */
export function OwnPlan(props: Props): ReactNode {
  const { exerciseOf } = useExerciseIndex();
  const standings = useStandings();

  return (
    <PlanLines
      {...props}
      exerciseOf={exerciseOf}
      oneRepMaxOf={id => standings?.get(id)?.bests.est1RM?.value}
    />
  );
}
