import { Ruled } from '@/components/ui/list-row';
import { ScreenScrollContext } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { Thread } from '@/features/comments/comments.repository';
import { CommentBox } from '@/features/comments/components/comment-box';
import { CommentRow } from '@/features/comments/components/comment-row';
import { useReadOnView } from '@/features/inbox/hooks/use-inbox';
import { useToday } from '@/lib/use-clock';
import type { Comment } from '@ironcue/domain/coaching/comment';
import { useRoute } from '@react-navigation/native';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Children stand in for comments that could not be read yet. */
interface Props extends PropsWithChildren {
  thread: Thread;
  comments: Comment[];
  canWrite: boolean;
}

export function CommentThread({
  thread,
  comments,
  canWrite,
  children
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const scroller = use(ScreenScrollContext);
  const openedForComments = 'comments' in (useRoute().params ?? {});
  // Shown from the server's reply, until a pull or a refetch brings them.
  const [sent, setSent] = useState<Comment[]>([]);
  const all = new Map([...comments, ...sent].map(one => [one.id, one]));

  useReadOnView(thread.sessionId, thread.clientId);

  function reveal(): void {
    scroller.current?.scrollToEnd({ animated: false });
  }

  return (
    (canWrite || all.size > 0) && (
      <View onLayout={openedForComments ? reveal : undefined}>
        <Section label={t('comments.title')}>
          {children}
          <Ruled>
            {[...all.values()].map(comment => (
              <CommentRow key={comment.id} comment={comment} today={today} />
            ))}
          </Ruled>
          {canWrite && (
            <CommentBox
              thread={thread}
              onSent={comment => setSent(before => [...before, comment])}
            />
          )}
        </Section>
      </View>
    )
  );
}
