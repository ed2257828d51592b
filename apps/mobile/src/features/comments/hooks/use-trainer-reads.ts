import { useTrainer } from '@/features/trainer/hooks/use-trainer';
import { useWorkout } from '@/features/workout/hooks/use-workout';
import { useUser } from '@/providers/account-context';
import type { Comment } from '@ironcue/domain/coaching/comment';
import { trainerSees } from '@ironcue/domain/coaching/trainer-sees';

/** Whether the user's trainer would read a comment on this session. */
export function useTrainerReads(
  trainerId: string,
  sessionId: string,
  comments: Comment[]
): boolean {
  const { shareHistory } = useUser();
  const session = useWorkout(sessionId)?.session;
  const linkedAt = useTrainer(trainerId).data?.linkedAt;

  if (!session) {
    return false;
  }

  // Offline the link's date may be unknown, but a thread with this trainer tells.
  return (
    trainerSees(session, { shareHistory, linkedAt }) ||
    (!linkedAt && comments.some(comment => comment.trainerId === trainerId))
  );
}
