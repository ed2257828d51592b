import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import {
  adherenceText,
  ATTENTION_TONES,
  clientName,
  clientStatus
} from '@/features/clients/client-format.utils';
import { classes } from '@/lib/classes.utils';
import type { Client } from '@ironcue/domain/coaching/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  client: Client;
  /** Its detail is open beside the list. */
  selected: boolean;
  onOpen(clientId: string): void;
}

export function ClientRow({ client, selected, onOpen }: Props): ReactNode {
  const {
    id,
    adherencePct,
    attention: [attention]
  } = client;
  const { t } = useTranslation();
  const name = clientName(client);
  const status = clientStatus(client);

  return (
    <ListRow
      aria-label={[name, status, adherenceText(adherencePct)].join(', ')}
      aria-current={selected}
      leading={<Avatar name={name} />}
      title={name}
      detail={status}
      detailTone={attention && ATTENTION_TONES[attention.reason]}
      value={
        adherencePct === null
          ? t('clients.noPercent')
          : t('clients.percent', { value: adherencePct })
      }
      trailing={null}
      className={classes(
        'mx-2 rounded-input px-2',
        // The list rounds each row's place, so a fill could hide the hairline above.
        'my-px',
        selected ? 'bg-ember-tint' : 'bg-page'
      )}
      onPress={() => onOpen(id)}
    />
  );
}
