import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { TodayAgenda } from '@/features/assignments/agenda.repository';
import {
  AssignmentRow,
  type RowActions
} from '@/features/assignments/components/assignment-row';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  agenda: TodayAgenda;
  actions: RowActions;
}

export function AgendaSection({
  agenda: { rows, moreOverdue, hasSchedule },
  actions
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSchedule(): void {
    navigation.navigate('Schedule');
  }

  return (
    hasSchedule && (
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
        {rows.length === 0 && (
          <Text tone="quiet">{t('assignments.schedule.nothingAhead')}</Text>
        )}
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
