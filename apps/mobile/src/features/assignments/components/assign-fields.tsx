import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/features/assignments/components/choice-field';
import { peopleText } from '@/features/assignments/assignment-text.utils';
import type {
  AssignChoices,
  Source
} from '@/features/assignments/hooks/use-assign-choices';
import {
  clientName,
  clientStatus
} from '@/features/clients/client-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { Client } from '@ironcue/domain/coaching/client';
import { sortByName } from '@ironcue/domain/names';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const NAMED_UP_TO = 8;

interface Props {
  choices: AssignChoices;
  error: string | undefined;
}

function sizeOf(source: Source): string {
  return 'days' in source
    ? joinDetails(
        t('programmes.weeks', { count: source.weeks }),
        t('counts.workouts', { count: source.days.length })
      )
    : t('counts.exercises', { count: source.items.length });
}

export function SourceField({
  choices: { kind, sources, source, pick, create },
  error
}: Props): ReactNode {
  const words = `assignments.assign.${kind}` as const;

  return (
    <View>
      <ChoiceField
        label={t(`${words}.name`)}
        value={source?.name ?? t(`${words}.choose`)}
        searchLabel={t(`${words}.search`)}
        error={error}
        options={sources.map(each => ({ ...each, detail: sizeOf(each) }))}
        chosen={source ? [source.id] : []}
        onChange={([id]) => pick({ [kind]: id, earlierIds: undefined })}
      />
      <Button
        compact
        variant="link"
        className="-mr-3 -mb-4 self-end"
        label={t(`${words}.create`)}
        onPress={create}
      />
    </View>
  );
}

export function ClientsField({
  choices,
  roster,
  error
}: Props & { roster: Client[] }): ReactNode {
  const clients = choices.clients ?? [];
  const named = clients.length > 1 && clients.length <= NAMED_UP_TO;

  return (
    <ChoiceField
      many
      label={t('assignments.assign.clients')}
      value={
        clients.length > 0
          ? peopleText(clients)
          : t('assignments.assign.chooseClients')
      }
      searchLabel={t('assignments.assign.searchClients')}
      hint={named ? joinDetails(...clients.map(clientName)) : undefined}
      error={error}
      options={sortByName(
        roster.map(client => ({
          id: client.id,
          name: clientName(client),
          detail: clientStatus(client)
        }))
      )}
      chosen={clients.map(({ id }) => id)}
      onChange={clientIds => choices.pick({ clientIds })}
    />
  );
}
