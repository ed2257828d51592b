import { Card } from '@/components/ui/card';
import { DateField } from '@/components/calendar/date-field';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { NothingHere } from '@/components/ui/states';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { peopleText } from '@/features/assignments/assignment-text.utils';
import {
  ClientsField,
  SourceField
} from '@/features/assignments/components/assign-fields';
import { DatesPreview } from '@/features/assignments/components/dates-preview';
import { PlanLines } from '@/features/assignments/components/plan-lines';
import {
  useAssignChoices,
  type Kind
} from '@/features/assignments/hooks/use-assign-choices';
import type { Assignable } from '@/features/assignments/hooks/use-assignable';
import { useAssigning } from '@/features/assignments/hooks/use-assigning';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import type { Routes } from '@/lib/routes';
import { useSyncState } from '@/providers/account-context';
import type { Client } from '@ironcue/domain/coaching/client';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const KINDS: Kind[] = ['template', 'programme'];

interface Props {
  preset: NonNullable<Routes['Assign']>;
  assignable: Assignable;
  /** The trainer's clients; null when users schedule for themselves. */
  roster: Client[] | null;
}

export function AssignForm({ preset, assignable, roster }: Props): ReactNode {
  const { t } = useTranslation();
  const { exerciseOf } = useExerciseIndex();
  const offline = useSyncState(({ phase }) => phase === 'offline');
  const choices = useAssignChoices(preset, assignable, roster);
  const form = useAssigning(choices);
  const { kind, sources, source, clients, date, pick } = choices;
  const title = t(
    roster ? 'assignments.assign.title' : `assignments.assign.${kind}.own`
  );

  return (
    <Screen
      className="gap-4"
      header={<PageHeader title={title} />}
      footer={
        sources.length > 0 && (
          <>
            {offline && !form.failure && (
              <Text variant="small" tone="quiet">
                {t('assignments.assign.offline')}
              </Text>
            )}
            <SubmitButton
              form={form}
              label={
                clients?.length
                  ? t('assignments.assign.submit', {
                      people: peopleText(clients)
                    })
                  : title
              }
            />
          </>
        )
      }
    >
      <Segments
        label={t('assignments.assign.kind')}
        options={KINDS}
        labelOf={option => t(`assignments.assign.${option}.name`)}
        value={kind}
        onChange={next => pick({ kind: next })}
      />
      {sources.length > 0 ? (
        <>
          <SourceField choices={choices} error={form.errors.source} />
          {roster && (
            <ClientsField
              {...{ choices, roster }}
              error={form.errors.clients}
            />
          )}
          <DateField
            label={t(`assignments.assign.${kind}.date`)}
            value={date}
            onChange={next => pick({ date: next })}
          />
        </>
      ) : (
        <NothingHere
          className="grow"
          icon={ClipboardList}
          message={t(`assignments.assign.${kind}.none`)}
          action={{
            label: t(`assignments.assign.${kind}.create`),
            onPress: choices.create
          }}
        />
      )}
      {source && 'days' in source && (
        <DatesPreview
          programme={source}
          templates={assignable.templates}
          startDate={date}
        />
      )}
      {source && 'items' in source && source.items.length > 0 && (
        <Section label={t('templates.editor.exercises')}>
          <Card>
            <PlanLines workout={source} exerciseOf={exerciseOf} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
