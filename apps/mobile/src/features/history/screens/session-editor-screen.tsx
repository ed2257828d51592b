import { RevisionEditor } from '@/features/history/components/revision-editor';
import type { ScreenProps } from '@/lib/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SessionEditorScreen({
  navigation,
  route
}: ScreenProps<'SessionEditor'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation();

  return (
    <RevisionEditor
      key={sessionId}
      title={t('history.editor.title')}
      subject={{ sessionId }}
      onSaved={() => navigation.popTo('SessionDetail', { sessionId })}
    />
  );
}
