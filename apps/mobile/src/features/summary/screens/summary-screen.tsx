import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SessionComments } from '@/features/comments/components/session-comments';
import { HeartRateReview } from '@/features/heart-rate/components/heart-rate-review';
import { DoneExercises } from '@/features/history/components/done-exercises';
import { NewAchievements } from '@/features/progress/components/new-achievements';
import { SyncNotice } from '@/features/settings/components/sync-notice';
import { WorkoutSharing } from '@/features/social/components/workout-sharing';
import { WorkoutResults } from '@/features/summary/components/workout-results';
import { TemplateOffer } from '@/features/templates/components/template-offer';
import { useWorkout } from '@/features/workout/hooks/use-workout';
import { formatDate } from '@/lib/date-format.utils';
import type { ScreenProps } from '@/lib/routes';
import { workoutName } from '@/lib/workout-name.utils';
import type { Workout } from '@ironcue/domain/training/workout';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Recap({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { session } = workout;

  return (
    <>
      <View className="items-center gap-1 pt-4 pb-2">
        <View className="mb-2 h-14 w-14 items-center justify-center rounded-full border border-done bg-done-tint">
          <Icon glyph={Check} tone="done" size={28} />
        </View>
        <PageTitle variant="title" className="text-center">
          {t('summary.title')}
        </PageTitle>
        <Text weight="semibold" className="max-w-full text-center">
          {workoutName(session)}
        </Text>
        <Text variant="small" tone="quiet">
          {formatDate(session.localDate, 'weekdayDayMonth')}
        </Text>
      </View>
      <WorkoutResults workout={workout} />
      <NewAchievements sessionId={session.id} />
      <HeartRateReview workout={workout} />
      <SessionComments sessionId={session.id} />
      <WorkoutSharing workout={workout} />
      <TemplateOffer workout={workout} />
      <DoneExercises workout={workout} />
      <SyncNotice />
    </>
  );
}

export function SummaryScreen({
  route,
  navigation
}: ScreenProps<'Summary'>): ReactNode {
  const { t } = useTranslation();
  const workout = useWorkout(route.params.sessionId);

  return (
    <Screen
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Home', { screen: 'Today' })}
        />
      }
    >
      {workout?.session.state === 'finished' ? (
        <Recap workout={workout} />
      ) : (
        workout !== undefined && (
          <NothingHere
            className="grow"
            icon={Dumbbell}
            message={t('summary.missing')}
          />
        )
      )}
    </Screen>
  );
}
