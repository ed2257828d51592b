import { AwaitingServer } from '@/components/ui/awaiting-server';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { clientName } from '@/features/clients/client-format.utils';
import { isWithdrawn } from '@/features/clients/forget-unshared';
import { useReviewedWorkout } from '@/features/clients/hooks/use-client-training';
import { useClient } from '@/features/clients/hooks/use-clients';
import { SessionComments } from '@/features/comments/components/session-comments';
import { ClientHeartRateReview } from '@/features/heart-rate/components/heart-rate-review';
import { DoneExercises } from '@/features/history/components/done-exercises';
import { SessionFacts } from '@/features/history/components/session-facts';
import { withStandIns } from '@/features/library/hooks/use-exercise-index';
import { LiveBadge } from '@/features/live/components/live-badge';
import { RecordsSection } from '@/features/summary/components/new-bests';
import { WorkoutTotals } from '@/features/summary/components/workout-results';
import { recordsByExercise } from '@/features/summary/hooks/use-records-set';
import type { ScreenProps } from '@/lib/routes';
import { workoutName } from '@/lib/workout-name.utils';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import type { ClientDetail } from '@ironcue/domain/coaching/client';
import type { ReviewedWorkout } from '@ironcue/domain/coaching/client-training';
import { summarise } from '@ironcue/domain/training/summary';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function Review({
  client,
  workout
}: {
  client: ClientDetail;
  workout: ReviewedWorkout;
}): ReactNode {
  const { t } = useTranslation();
  const { exerciseOf, trackingOf } = withStandIns(
    indexExercises(client.exercises)
  );

  if (workout.session.state !== 'finished') {
    return (
      <NothingHere
        className="grow"
        icon={Timer}
        message={t('clients.sessions.unfinished')}
      />
    );
  }

  return (
    <>
      <SessionFacts workout={workout} />
      <WorkoutTotals summary={summarise(workout, trackingOf)} />
      <RecordsSection
        beaten={recordsByExercise(
          workout.bests.map(best => ({ ...best, change: null })),
          exerciseOf
        )}
      />
      <DoneExercises
        workout={workout}
        assigned={workout.assigned}
        exerciseOf={exerciseOf}
      />
      <ClientHeartRateReview
        clientId={client.id}
        workout={workout}
        exerciseOf={exerciseOf}
      />
      <SessionComments sessionId={workout.session.id} clientId={client.id} />
    </>
  );
}

export function ClientSessionScreen({
  navigation,
  route
}: ScreenProps<'ClientSession'>): ReactNode {
  const { clientId, sessionId } = route.params;
  const { t } = useTranslation();
  const client = useClient(clientId);
  const workout = useReviewedWorkout(clientId, sessionId);
  const gone = isWithdrawn(client.error) || isWithdrawn(workout.error);

  if (client.data && workout.data && !gone) {
    return (
      <Screen
        header={
          <PageHeader
            title={workoutName(workout.data.session)}
            titleLines={2}
            subtitle={clientName(client.data)}
          >
            {client.data.liveSessionId === sessionId && (
              <LiveBadge client={client.data} />
            )}
          </PageHeader>
        }
      >
        <Review key={sessionId} client={client.data} workout={workout.data} />
      </Screen>
    );
  }

  return (
    <Screen header={<PageHeader title={t('common.unnamedWorkout')} />}>
      {gone ? (
        <NothingHere
          className="grow"
          icon={EyeOff}
          message={t('clients.sessions.gone')}
          action={{
            label: t('clients.detail.toClients'),
            onPress: () => navigation.popTo('Home', { screen: 'Clients' })
          }}
        />
      ) : (
        <AwaitingServer query={workout.data ? client : workout} />
      )}
    </Screen>
  );
}
