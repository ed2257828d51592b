import { UndoneChoices } from '@/features/assignments/components/undone-choices';
import { RevisionEditor } from '@/features/history/components/revision-editor';
import type { ScreenProps } from '@/lib/routes';
import { useToday } from '@/lib/use-clock';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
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
  const { assignmentId } = route.params;

  // History opens on today unless a day was chosen.
  function fillFrom({ id, dueDate }: Assignment): void {
    navigation.setParams({
      date: date === today ? dueDate : date,
      assignmentId: id
    });
  }

  return (
    <RevisionEditor
      key={`${route.params.date} ${assignmentId}`}
      title={t('history.editor.pastTitle')}
      subject={{ date, assignmentId }}
      whileBlank={<UndoneChoices {...{ date, today }} onChoose={fillFrom} />}
      onSaved={sessionId => navigation.replace('SessionDetail', { sessionId })}
    />
  );
}
