import { AwaitingServer } from '@/components/ui/awaiting-server';
import { previewAssignment } from '@/features/assignments/components/assignment-preview';
import { PlanLines } from '@/features/assignments/components/plan-lines';
import { ScheduleList } from '@/features/assignments/components/schedule-list';
import { useReschedule } from '@/features/assignments/hooks/use-reschedule';
import {
  useClientSchedule,
  useScheduleRange
} from '@/features/assignments/hooks/use-schedule';
import { useClient } from '@/features/clients/hooks/use-clients';
import { useOwnedSheets } from '@/features/clients/hooks/use-owned-sheets';
import { withStandIns } from '@/features/library/hooks/use-exercise-index';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import type { Client } from '@ironcue/domain/coaching/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Percentages stay as they are: the client's 1RM may come from workouts that aren't shared. */
function ClientPlan({
  clientId,
  workout
}: Pick<Assignment, 'workout'> & { clientId: string }): ReactNode {
  const exercises = useClient(clientId).data?.exercises;
  const { exerciseOf } = withStandIns(indexExercises(exercises ?? []));

  return <PlanLines workout={workout} exerciseOf={exerciseOf} />;
}

/** Fills a `<Screen scroll={false}>`: it scrolls and pads itself. */
export function ClientSchedule({
  client: { id: clientId, today }
}: {
  client: Client;
}): ReactNode {
  const navigation = useNavigation();
  const range = useScheduleRange(today);
  const query = useClientSchedule(clientId, range);
  const reschedule = useReschedule(clientId, today);
  const owned = useOwnedSheets();

  async function open(assignment: Assignment): Promise<void> {
    const { sessionId, workout } = assignment;

    if (sessionId) {
      return navigation.navigate('ClientSession', { clientId, sessionId });
    }

    const plan = <ClientPlan {...{ clientId, workout }} />;

    if (await previewAssignment({ assignment, plan, canChange: true })) {
      await reschedule(assignment);
    }
  }

  return (
    <ScheduleList
      range={range}
      assignments={query.data}
      waiting={<AwaitingServer query={query} />}
      actions={{
        today,
        inProgressId: null,
        open: assignment => owned(open(assignment)),
        change: assignment => owned(reschedule(assignment)),
        canChange: () => true
      }}
    />
  );
}
