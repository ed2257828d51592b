import { AwaitingServer } from '@/components/ui/awaiting-server';
import type { Thread } from '@/features/comments/comments.repository';
import { CommentThread } from '@/features/comments/components/comment-thread';
import {
  useClientComments,
  useOwnComments
} from '@/features/comments/hooks/use-comments';
import { useTrainerReads } from '@/features/comments/hooks/use-trainer-reads';
import { useUser } from '@/providers/account-context';
import type { Comment } from '@ironcue/domain/coaching/comment';
import type { ReactNode } from 'react';

interface WithTrainerProps {
  trainerId: string;
  thread: Thread;
  comments: Comment[];
}

function WithTrainer({ trainerId, ...props }: WithTrainerProps): ReactNode {
  const reads = useTrainerReads(
    trainerId,
    props.thread.sessionId,
    props.comments
  );

  return <CommentThread {...props} canWrite={reads} />;
}

function OwnComments(thread: Thread): ReactNode {
  const { trainerId } = useUser();
  const comments = useOwnComments(thread.sessionId) ?? [];

  return trainerId ? (
    <WithTrainer trainerId={trainerId} thread={thread} comments={comments} />
  ) : (
    <CommentThread thread={thread} comments={comments} canWrite={false} />
  );
}

function ClientComments(thread: Required<Thread>): ReactNode {
  const query = useClientComments(thread);

  return (
    <CommentThread canWrite thread={thread} comments={query.data ?? []}>
      {!query.data && <AwaitingServer query={query} rows={1} />}
    </CommentThread>
  );
}

/** A session's comments and a way to add one, last in a scrolling Screen. `clientId` when a trainer is looking. */
export function SessionComments({ sessionId, clientId }: Thread): ReactNode {
  return clientId ? (
    <ClientComments
      key={`${clientId} ${sessionId}`}
      sessionId={sessionId}
      clientId={clientId}
    />
  ) : (
    <OwnComments key={sessionId} sessionId={sessionId} />
  );
}
