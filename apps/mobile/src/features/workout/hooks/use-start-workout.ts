import { attemptOnce } from '@/components/ui/attempt-once';
import { ask } from '@/components/ui/question';
import { markAssignedRead } from '@/features/inbox/inbox.repository';
import { useDiscardUndo } from '@/features/workout/hooks/use-discard-undo';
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

const RESUME = { value: 'resume', variant: 'solid' } as const;
const FINISH = { value: 'finish', variant: 'outline' } as const;
const DISCARD = { value: 'discard', variant: 'danger' } as const;

async function askAboutActive(
  active: Workout,
  source: WorkoutSource | undefined
): Promise<'resume' | 'finish' | 'discard' | undefined> {
  if (
    source &&
    'assignment' in source &&
    source.assignment.id === active.session.assignmentId
  ) {
    return 'resume';
  }

  const count = tickedSets(active);
  const answers = count > 0 ? [RESUME, FINISH, DISCARD] : [DISCARD, RESUME];

  return ask({
    title: t('workout.inProgress.title'),
    message: t('workout.inProgress.message', {
      name: workoutName(active.session),
      count
    }),
    answers: answers.map(answer => ({
      ...answer,
      label: t(`workout.inProgress.${answer.value}`)
    }))
  });
}

/** Starts (empty with no source) and opens the workout. Asks first if another is active; shows its own failures. */
export function useStartWorkout(): (source?: WorkoutSource) => Promise<void> {
  const store = useStore();
  const { allowLive, units, shareByDefault } = useUser();
  const { clock } = useServices();
  const navigation = useNavigation();
  const offerUndo = useDiscardUndo();

  return source =>
    attemptOnce(async () => {
      const active = await activeWorkoutQuery.read(store);

      // A second tap that lands while the workout is sliding in.
      if (active && !navigation.isFocused()) {
        return;
      }

      const choice = active && (await askAboutActive(active, source));

      if (active && !choice) {
        return;
      }

      if (choice !== 'resume') {
        await beginWorkout(store, {
          session: startedSession(
            randomUUID(),
            clock.now(),
            allowLive,
            shareByDefault
          ),
          source,
          units,
          replaced:
            active && choice ? { id: active.session.id, by: choice } : undefined
        });

        if (source && 'assignment' in source) {
          markAssignedRead(store, source.assignment.id).catch(carryOn);
        }
      }

      // Straight above the tabs, so that minimising shows the workout's bar.
      navigation.navigate('Home', undefined, { pop: true });
      navigation.navigate('Workout');

      if (active && choice === 'discard') {
        offerUndo(active);
      }
    });
}
