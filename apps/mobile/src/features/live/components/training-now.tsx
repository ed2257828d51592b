import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { clientName } from '@/features/clients/client-format.utils';
import { LiveMark } from '@/features/live/components/live-badge';
import { useTraining, useWatch } from '@/features/live/hooks/use-training';
import { formatPlace } from '@/features/live/live-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { Client } from '@ironcue/domain/coaching/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Every client who is in a workout that may be watched, or nothing. */
export function TrainingNow({ clients }: { clients: Client[] }): ReactNode {
  const { t } = useTranslation();
  const watch = useWatch();
  const training = new Map(useTraining()?.map(item => [item.userId, item]));
  const rows = clients.flatMap(client => {
    const item = training.get(client.id);

    return item
      ? { item, name: clientName(client), place: formatPlace(item.place) }
      : [];
  });

  return (
    rows.length > 0 && (
      <Section label={t('live.trainingNow')}>
        <Card variant="rows">
          <Ruled>
            {rows.map(({ item, name, place }) => (
              <ListRow
                key={item.userId}
                aria-label={joinDetails(t('live.watch', { name }), place)}
                title={name}
                detail={place}
                leading={<Avatar name={name} />}
                trailing={<LiveMark />}
                className="py-3.5"
                onPress={() => watch(item)}
              />
            ))}
          </Ruled>
        </Card>
      </Section>
    )
  );
}
