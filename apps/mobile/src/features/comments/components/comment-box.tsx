import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import type { Thread } from '@/features/comments/comments.repository';
import { useCommentDraft } from '@/features/comments/hooks/use-comment-draft';
import type { Comment } from '@ironcue/domain/coaching/comment';
import { LIMITS } from '@ironcue/domain/limits';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const COUNT_FROM = LIMITS.note * 0.9;

interface Props {
  thread: Thread;
  onSent(comment: Comment): void;
}

export function CommentBox({ thread, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useCommentDraft(thread, onSent);
  const { length } = draft.text.trim();
  const size = { length, limit: LIMITS.note };
  // No maxLength: that would cut pasted text without a word.
  const tooLong = length > LIMITS.note;

  return (
    <View className="gap-2">
      <Field
        multiline
        hideLabel
        label={t('comments.field')}
        placeholder={t(
          thread.clientId ? 'comments.toClient' : 'comments.toTrainer'
        )}
        hint={length >= COUNT_FROM ? t('comments.length', size) : undefined}
        error={tooLong ? t('comments.tooLong', size) : draft.failure}
        value={draft.text}
        onChangeText={draft.setText}
      />
      <Button
        compact
        className="self-end"
        variant={length > 0 ? 'solid' : 'outline'}
        icon={Send}
        label={t('comments.send')}
        busy={draft.sending}
        disabled={length === 0 || tooLong}
        onPress={draft.send}
      />
    </View>
  );
}
