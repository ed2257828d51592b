import { NothingHere } from '@/components/ui/states';
import { attempt } from '@/components/ui/toast';
import {
  useFinishWorkout,
  useWorkout
} from '@/features/workout/hooks/use-workout';
import type { ScreenProps } from '@/lib/routes';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import { isInHistory } from '@ironcue/domain/training/workout';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type Navigation = ScreenProps<'Workout'>['navigation'];

export function NoWorkout(
  props: Partial<ComponentProps<typeof NothingHere>>
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();

  return (
    <NothingHere
      className="grow"
      icon={Dumbbell}
      message={t('workout.ended.none')}
      action={{
        label: t('workout.ended.home'),
        onPress: () => navigation.popTo('Home', { screen: 'Today' })
      }}
      {...props}
    />
  );
}

/** What became of the workout that was on screen. */
export function EndedElsewhere({
  sessionId
}: {
  sessionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const workout = useWorkout(sessionId);
  const finish = useFinishWorkout(sessionId);

  function showSummary(): void {
    navigation.replace('Summary', { sessionId });
  }

  if (workout && isInHistory(workout)) {
    return (
      <NoWorkout
        icon={CircleCheck}
        message={t('workout.ended.finished')}
        action={{ label: t('workout.ended.summary'), onPress: showSummary }}
      />
    );
  }

  if (workout?.session.state !== 'discarded') {
    return workout !== undefined && <NoWorkout />;
  }

  // The other device may not have known of the sets that were logged here.
  const count = tickedSets(workout);
  const action = {
    label: t('workout.ended.keep', { count }),
    onPress: () => attempt(() => finish().then(showSummary))
  };

  return (
    <NoWorkout
      message={t('workout.ended.discarded')}
      {...(count > 0 && { action })}
    />
  );
}
