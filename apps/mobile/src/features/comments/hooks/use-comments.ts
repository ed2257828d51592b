import {
  clientCommentsQuery,
  ownCommentsQuery,
  type Thread
} from '@/features/comments/comments.repository';
import { useServerQuery } from '@/providers/server-query';
import { useStoreQuery } from '@/providers/store-query';
import type { Comment } from '@ironcue/domain/coaching/comment';
import type { UseQueryResult } from '@tanstack/react-query';

export function useOwnComments(sessionId: string): Comment[] | undefined {
  return useStoreQuery(ownCommentsQuery(sessionId));
}

export function useClientComments(
  thread: Required<Thread>
): UseQueryResult<Comment[]> {
  return useServerQuery(clientCommentsQuery(thread));
}
