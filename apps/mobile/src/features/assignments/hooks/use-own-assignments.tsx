import { previewAssignment } from '@/features/assignments/components/assignment-preview';
import type { RowActions } from '@/features/assignments/components/assignment-row';
import { OwnPlan } from '@/features/assignments/components/plan-lines';
import { useInProgressId } from '@/features/assignments/hooks/use-agenda';
import { useReschedule } from '@/features/assignments/hooks/use-reschedule';
import { useStartWorkout } from '@/features/workout/hooks/use-start-workout';
import { useUser } from '@/providers/account-context';
import {
  isOwnToChange,
  type Assignment
} from '@ironcue/domain/coaching/assignment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

export interface OwnActions extends RowActions {
  start(assignment: Assignment): Promise<void>;
  canLogPast(assignment: Assignment): boolean;
}

/** What users can do with the workouts on their own schedule. */
export function useOwnAssignments(today: string): OwnActions {
  const user = useUser();
  const navigation = useNavigation();
  const inProgressId = useInProgressId();
  const startWorkout = useStartWorkout();
  const change = useReschedule(user.id, today);

  function start(assignment: Assignment): Promise<void> {
    return startWorkout({ assignment });
  }

  function canChange(assignment: Assignment): boolean {
    return isOwnToChange(assignment, user);
  }

  function canLogPast({ id, status, dueDate }: Assignment): boolean {
    return status !== 'done' && dueDate <= today && id !== inProgressId;
  }

  function logPast({ id, dueDate }: Assignment): void {
    navigation.navigate('PastWorkout', { date: dueDate, assignmentId: id });
  }

  async function open(assignment: Assignment): Promise<void> {
    const { id, sessionId, workout } = assignment;

    if (sessionId) {
      return navigation.navigate('SessionDetail', { sessionId });
    }

    const choice = await previewAssignment({
      assignment,
      plan: <OwnPlan workout={workout} />,
      startLabel: t(
        `assignments.${id === inProgressId ? 'resume' : 'startNow'}`
      ),
      canChange: canChange(assignment),
      canLogPast: canLogPast(assignment)
    });

    if (choice) {
      await { start, change, logPast }[choice](assignment);
    }
  }

  return { today, inProgressId, start, open, change, canChange, canLogPast };
}
