import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import {
  EndedElsewhere,
  NoWorkout
} from '@/features/workout/components/ended-elsewhere';
import { WorkoutInProgress } from '@/features/workout/components/workout-in-progress';
import { useWorkoutInProgress } from '@/features/workout/hooks/use-workout';
import { ShownWorkoutContext } from '@/features/workout/shown-workout-context';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function WorkoutScreen(): ReactNode {
  const { t } = useTranslation();
  const workout = useWorkoutInProgress();
  const [shownId, setShownId] = useState(workout?.session.id);

  if (workout && workout.session.id !== shownId) {
    setShownId(workout.session.id);
  }

  if (workout) {
    const { session } = workout;

    return (
      <ShownWorkoutContext value={workout}>
        <WorkoutInProgress key={session.id} session={session} />
      </ShownWorkoutContext>
    );
  }

  if (workout === undefined) {
    return <Screen />;
  }

  return (
    <Screen header={<PageHeader title={t('common.unnamedWorkout')} />}>
      {shownId ? <EndedElsewhere sessionId={shownId} /> : <NoWorkout />}
    </Screen>
  );
}
