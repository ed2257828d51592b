import { attempt } from '@/components/ui/toast';
import { WorkoutNotice } from '@/features/workout/components/workout-notice';
import {
  useDiscardedElsewhere,
  type DiscardToAnswer
} from '@/features/workout/hooks/use-discarded-elsewhere';
import {
  useAutoClosed,
  useFinishWorkout
} from '@/features/workout/hooks/use-workout';
import { workoutName } from '@/lib/workout-name.utils';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function ClosedWorkout({ summary }: { summary: WorkoutSummary }): ReactNode {
  const { sessionId } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finish = useFinishWorkout(sessionId);

  return (
    <WorkoutNotice
      title={t('workout.autoClosed.title', { name: workoutName(summary) })}
      about={summary}
      message={t('workout.autoClosed.message')}
      other={{
        label: t('workout.autoClosed.open'),
        onPress: () => navigation.navigate('SessionDetail', { sessionId })
      }}
      main={{
        label: t('workout.autoClosed.confirm'),
        onPress: () => attempt(() => finish())
      }}
    />
  );
}

function DiscardedWorkout({
  workout,
  keep,
  discard
}: DiscardToAnswer): ReactNode {
  const { t } = useTranslation();
  const { session } = workout;
  const sets = tickedSets(workout);

  return (
    <WorkoutNotice
      title={t('workout.discardedElsewhere.title', {
        name: workoutName(session)
      })}
      about={{ ...session, sets }}
      message={t('workout.discardedElsewhere.message')}
      other={{ label: t('workout.discard.confirm'), onPress: discard }}
      main={{ label: t('workout.ended.keep', { count: sets }), onPress: keep }}
    />
  );
}

/** Tells of each workout that another device ended, by a later start or by a Discard. */
export function EndedNotices(): ReactNode {
  const closed = useAutoClosed();
  const discarded = useDiscardedElsewhere();

  return (
    <>
      {closed.map(summary => (
        <ClosedWorkout key={summary.sessionId} summary={summary} />
      ))}
      {discarded.map(discard => (
        <DiscardedWorkout key={discard.workout.session.id} {...discard} />
      ))}
    </>
  );
}
