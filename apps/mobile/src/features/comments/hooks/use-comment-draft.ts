import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import {
  postComment,
  type Thread
} from '@/features/comments/comments.repository';
import { failureText } from '@/lib/failure.utils';
import { useAccount } from '@/providers/account-context';
import {
  commentRequestSchema,
  type Comment,
  type CommentRequest
} from '@ironcue/domain/coaching/comment';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

interface CommentDraft {
  text: string;
  sending: boolean;
  failure: string | undefined;
  setText(text: string): void;
  send(): void;
}

export function useCommentDraft(
  thread: Thread,
  onSent: (comment: Comment) => void
): CommentDraft {
  const { api, sync } = useAccount();
  const [text, setText] = useState('');
  const unconfirmed = useRef<CommentRequest>(null);
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    async mutationFn(typed: string) {
      const fresh = commentRequestSchema.parse({
        text: typed,
        key: randomUUID()
      });
      // A try whose reply was lost may have arrived: its key makes the next harmless.
      const request =
        unconfirmed.current?.text === fresh.text ? unconfirmed.current : fresh;

      unconfirmed.current = request;

      // The workout itself may not have reached the server yet.
      if (sync.state().unsent > 0) {
        await sync.syncNow();
      }

      return postComment(api, thread, request);
    },
    onSuccess(comment, typed) {
      unconfirmed.current = null;
      // What was typed while it travelled stays.
      setText(now =>
        now.startsWith(typed) ? now.slice(typed.length).trimStart() : now
      );
      onSent(comment);
      void sync.syncNow();
    }
  });

  useLeaveGuard(text.trim() !== '');

  return {
    text,
    setText,
    sending: isPending,
    failure: error && text ? failureText(error) : undefined,
    send: () => mutate(text)
  };
}
