import { Button, IconButton } from '@/components/ui/button';
import { PageHeader } from '@/components/ui/headers';
import { showActions } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { SessionComments } from '@/features/comments/components/session-comments';
import { HeartRateReview } from '@/features/heart-rate/components/heart-rate-review';
import { AbsentSession } from '@/features/history/components/absent-session';
import { DoneExercises } from '@/features/history/components/done-exercises';
import { KeptDrafts } from '@/features/history/components/kept-drafts';
import { SessionFacts } from '@/features/history/components/session-facts';
import { useDeleteWorkout } from '@/features/history/hooks/use-delete-workout';
import { WorkoutSharing } from '@/features/social/components/workout-sharing';
import { WorkoutResults } from '@/features/summary/components/workout-results';
import { saveAsTemplate } from '@/features/templates/components/save-as-template';
import { useStartWorkout } from '@/features/workout/hooks/use-start-workout';
import { useWorkout } from '@/features/workout/hooks/use-workout';
import type { ScreenProps } from '@/lib/routes';
import { workoutName } from '@/lib/workout-name.utils';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import { isInHistory } from '@ironcue/domain/training/workout';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SessionDetailScreen({
  navigation,
  route
}: ScreenProps<'SessionDetail'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const workout = useWorkout(sessionId);
  const startWorkout = useStartWorkout();
  const deleteWorkout = useDeleteWorkout();

  if (!workout || !isInHistory(workout)) {
    return <AbsentSession loading={workout === undefined} />;
  }

  const name = workoutName(workout.session);
  const hasSets = tickedSets(workout) > 0;
  const openMenu = (): Promise<void> =>
    showActions(name, [
      hasSets && {
        label: t('history.detail.saveAsTemplate'),
        icon: BookmarkPlus,
        run: () => saveAsTemplate(workout)
      },
      {
        label: t('history.detail.delete'),
        icon: Trash,
        danger: true,
        run: () => deleteWorkout(workout)
      }
    ]);

  return (
    <Screen
      header={
        <PageHeader title={name} titleLines={2}>
          <Button
            compact
            variant="link"
            label={t('common.edit')}
            onPress={() => navigation.navigate('SessionEditor', { sessionId })}
          />
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            onPress={openMenu}
          />
        </PageHeader>
      }
      footer={
        hasSets && (
          <Button
            icon={Repeat}
            label={t('history.detail.repeat')}
            onPress={() => startWorkout({ repeat: workout })}
          />
        )
      }
    >
      <KeptDrafts sessionId={sessionId} />
      <SessionFacts workout={workout} />
      <WorkoutResults workout={workout} />
      <DoneExercises
        workout={workout}
        onOpen={exerciseId => navigation.push('ExerciseDetail', { exerciseId })}
      />
      <HeartRateReview workout={workout} />
      <WorkoutSharing workout={workout} />
      <SessionComments sessionId={sessionId} />
    </Screen>
  );
}
