import { attemptOnce } from '@/components/ui/attempt-once';
import { settleEntries } from '@/features/logging/unsaved-entries.store';
import {
  askHowToEnd,
  askToDiscard
} from '@/features/workout/components/finish-questions';
import { useDiscardUndo } from '@/features/workout/hooks/use-discard-undo';
import { useEditWorkout } from '@/features/workout/hooks/use-workout';
import {
  finishWorkout,
  workoutQuery
} from '@/features/workout/workout.repository';
import { haptic } from '@/lib/haptics';
import type { ScreenProps } from '@/lib/routes';
import { useStore, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { discarded } from '@ironcue/domain/lifecycle/finish';
import { useNavigation } from '@react-navigation/native';

/** Finish and Discard, each with its questions, for the Workout screen. */
export function useEndWorkout(
  sessionId: string
): Record<'finish' | 'discard', () => Promise<void>> {
  const store = useStore();
  const { shareByDefault } = useUser();
  const { clock } = useServices();
  const navigation = useNavigation<ScreenProps<'Workout'>['navigation']>();
  const edit = useEditWorkout(sessionId);
  const offerUndo = useDiscardUndo();
  const latest = workoutQuery(sessionId);

  async function throwAway(): Promise<void> {
    const workout = await edit(discarded);

    if (workout.session.state === 'discarded') {
      navigation.goBack();
      offerUndo(workout);
    }
  }

  async function finish(): Promise<void> {
    const workout =
      (await settleEntries(sessionId)) && (await latest.read(store));
    const ending = workout && (await askHowToEnd(workout, clock.now()));

    if (ending === 'discard') {
      await throwAway();
    } else if (ending) {
      await finishWorkout(
        store,
        sessionId,
        ending === 'now' ? clock.now() : undefined,
        shareByDefault
      );
      haptic('success');
      navigation.replace('Summary', { sessionId });
    }
  }

  async function discard(): Promise<void> {
    const workout = await latest.read(store);

    if (workout && (await askToDiscard(workout))) {
      await throwAway();
    }
  }

  return { finish: () => attemptOnce(finish), discard };
}
