import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { formatSentAt, senderName } from '@/features/inbox/notice-format.utils';
import { useUser } from '@/providers/account-context';
import { DELETED_USER_ID } from '@ironcue/domain/accounts/user';
import type { Comment } from '@ironcue/domain/coaching/comment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  comment: Comment;
  today: string;
}

export function CommentRow({ comment, today }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const name =
    comment.authorId === DELETED_USER_ID
      ? t('comments.deleted')
      : senderName(comment.authorName, user);

  return (
    <View className="flex-row gap-3 py-3">
      <Avatar name={name} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {comment.authorId === user.id ? t('comments.you') : name}
          </Text>
          <Text variant="caption" tone="quiet" className="shrink-0">
            {formatSentAt(comment.createdAt, today)}
          </Text>
        </View>
        <Text selectable>{comment.text}</Text>
      </View>
    </View>
  );
}
