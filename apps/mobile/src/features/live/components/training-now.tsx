import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { clientName } from '@/features/clients/client-format.utils';
import { LiveMark } from '@/features/live/components/live-badge';
import { useClientPulse } from '@/features/live/hooks/use-client-pulse';
import { useTraining, useWatch } from '@/features/live/hooks/use-training';
import { formatPlace } from '@/features/live/live-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type { Client } from '@ironcue/domain/coaching/client';
import type { Training } from '@ironcue/domain/live/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function TrainingRow({
  item,
  name
}: {
  item: Training;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const watch = useWatch();
  const bpm = useClientPulse(item.userId);
  const detail = joinDetails(
    formatPlace(item.place),
    bpm !== null && t('heartRate.bpm', { bpm })
  );

  return (
    <ListRow
      aria-label={joinDetails(t('live.watch', { name }), detail)}
      title={name}
      detail={detail}
      leading={<Avatar name={name} />}
      trailing={<LiveMark />}
      className="py-3.5"
      onPress={() => watch(item)}
    />
  );
}

/** Every client who is in a workout that may be watched, or nothing. */
export function TrainingNow({ clients }: { clients: Client[] }): ReactNode {
  const { t } = useTranslation();
  const training = new Map(useTraining()?.map(item => [item.userId, item]));
  const rows = clients.flatMap(client => {
    const item = training.get(client.id);

    return item ? { item, name: clientName(client) } : [];
  });

  return (
    rows.length > 0 && (
      <Section label={t('live.trainingNow')}>
        <Card variant="rows">
          <Ruled>
            {rows.map(({ item, name }) => (
              <TrainingRow key={item.userId} item={item} name={name} />
            ))}
          </Ruled>
        </Card>
      </Section>
    )
  );
}
