import { attemptOnce } from '@/components/ui/attempt-once';
import { ask } from '@/components/ui/question';
import { markAssignedRead } from '@/features/inbox/inbox.repository';
import {
  activeWorkoutQuery,
  beginWorkout,
  type WorkoutSource
} from '@/features/workout/workout.repository';
import { carryOn } from '@/lib/carry-on';
import { workoutName } from '@/lib/workout-name.utils';
import { useStore, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import { startedSession } from '@ironcue/domain/lifecycle/start';
import type { Workout } from '@ironcue/domain/training/workout';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

async function askAboutActive(
  active: Workout,
  source: WorkoutSource | undefined
): Promise<'start' | 'resume' | undefined> {
  if (
    source &&
    'assignment' in source &&
    source.assignment.id === active.session.assignmentId
  ) {
    return 'resume';
  }

  return ask({
    title: t('workout.inProgress.title'),
    message: t('workout.inProgress.message', {
      name: workoutName(active.session),
      count: tickedSets(active)
    }),
    answers: [
      {
        label: t('workout.inProgress.discard'),
        value: 'start',
        variant: 'danger'
      },
      {
        label: t('workout.inProgress.resume'),
        value: 'resume',
        variant: 'solid'
      }
    ]
  });
}

/** Starts (empty with no source) and opens the workout. Asks to resume or discard if another is active; shows its own failures. */
export function useStartWorkout(): (source?: WorkoutSource) => Promise<void> {
  const store = useStore();
  const { allowLive, units, shareByDefault } = useUser();
  const { clock } = useServices();
  const navigation = useNavigation();

  return source =>
    attemptOnce(async () => {
      const active = await activeWorkoutQuery.read(store);

      // A second tap that lands while the workout is sliding in.
      if (active && !navigation.isFocused()) {
        return;
      }

      const choice = active ? await askAboutActive(active, source) : 'start';

      if (choice === 'start') {
        await beginWorkout(store, {
          session: startedSession(
            randomUUID(),
            clock.now(),
            allowLive,
            shareByDefault
          ),
          source,
          units,
          replacedId: active?.session.id
        });

        if (source && 'assignment' in source) {
          markAssignedRead(store, source.assignment.id).catch(carryOn);
        }
      }

      if (choice) {
        // Straight above the tabs, so that minimising shows the workout's bar.
        navigation.navigate('Home', undefined, { pop: true });
        navigation.navigate('Workout');
      }
    });
}
