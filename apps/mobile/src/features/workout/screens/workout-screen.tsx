import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useTicking } from '@/features/logging/ticking.store';
import {
  EndedElsewhere,
  NoWorkout
} from '@/features/workout/components/ended-elsewhere';
import { WorkoutInProgress } from '@/features/workout/components/workout-in-progress';
import { useWorkoutInProgress } from '@/features/workout/hooks/use-workout';
import { ShownWorkoutContext } from '@/features/workout/shown-workout-context';
import type { Workout } from '@ironcue/domain/training/workout';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function ShownWorkout({ workout }: { workout: Workout }): ReactNode {
  const [shown, setShown] = useState(workout);
  const ticking = useTicking(Boolean);

  if (!ticking && shown !== workout) {
    setShown(workout);
  }

  return (
    <ShownWorkoutContext value={shown}>
      <WorkoutInProgress session={shown.session} />
    </ShownWorkoutContext>
  );
}

export function WorkoutScreen(): ReactNode {
  const { t } = useTranslation();
  const workout = useWorkoutInProgress();
  const [shownId, setShownId] = useState(workout?.session.id);

  if (workout && workout.session.id !== shownId) {
    setShownId(workout.session.id);
  }

  if (workout) {
    return <ShownWorkout key={workout.session.id} workout={workout} />;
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
