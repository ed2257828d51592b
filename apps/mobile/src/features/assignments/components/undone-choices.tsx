import { Section } from '@/components/ui/section';
import { AssignmentRow } from '@/features/assignments/components/assignment-row';
import { useOwnAssignments } from '@/features/assignments/hooks/use-own-assignments';
import { useOwnSchedule } from '@/features/assignments/hooks/use-schedule';
import { OVERDUE_DAYS } from '@ironcue/domain/coaching/agenda';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { shiftDate } from '@ironcue/domain/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MOST_OFFERED = 3;

interface Props {
  date: string;
  today: string;
  onChoose(assignment: Assignment): void;
}

/** The latest scheduled workouts that were due by `date` and are still to do. */
export function UndoneChoices({ date, today, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const own = useOwnAssignments(today);
  const span = { from: shiftDate(date, -OVERDUE_DAYS), to: date };
  const undone = (useOwnSchedule({ span }) ?? [])
    .filter(own.canLogPast)
    .slice(-MOST_OFFERED)
    .reverse();
  const actions = { ...own, open: onChoose, canChange: () => false };

  return (
    undone.length > 0 && (
      <Section label={t('history.editor.scheduled')}>
        {undone.map(assignment => (
          <AssignmentRow key={assignment.id} {...{ assignment, actions }} />
        ))}
      </Section>
    )
  );
}
