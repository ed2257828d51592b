import { RevisionEditor } from '@/features/history/components/revision-editor';
import type { ScreenProps } from '@/lib/routes';
import { useToday } from '@/lib/use-clock';
import { dateSchema } from '@ironcue/domain/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PastWorkoutScreen({
  navigation,
  route
}: ScreenProps<'PastWorkout'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // A link can carry anything.
  const date = dateSchema.catch(today).parse(route.params.date);

  return (
    <RevisionEditor
      key={route.params.date}
      title={t('history.editor.pastTitle')}
      subject={{ date }}
      onSaved={sessionId => navigation.replace('SessionDetail', { sessionId })}
    />
  );
}
