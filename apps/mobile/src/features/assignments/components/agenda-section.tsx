import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import {
  AssignmentRow,
  type RowActions
} from '@/features/assignments/components/assignment-row';
import type { Agenda } from '@ironcue/domain/coaching/agenda';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  agenda: Agenda;
  actions: RowActions;
}

export function AgendaSection({
  agenda: { rows, moreOverdue },
  actions
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSchedule(): void {
    navigation.navigate('Schedule');
  }

  return (
    rows.length > 0 && (
      <Section
        label={t('assignments.schedule.title')}
        action={{
          label: t('assignments.schedule.seeAll'),
          'aria-label': t('assignments.schedule.seeAllName'),
          onPress: openSchedule
        }}
      >
        {rows.map(each => (
          <AssignmentRow key={each.id} assignment={each} actions={actions} />
        ))}
        {moreOverdue > 0 && (
          <Button
            compact
            variant="link"
            label={t('assignments.moreOverdue', { count: moreOverdue })}
            onPress={openSchedule}
          />
        )}
      </Section>
    )
  );
}
