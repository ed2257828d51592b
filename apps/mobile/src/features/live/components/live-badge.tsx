import { Badge } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { clientName } from '@/features/clients/client-format.utils';
import { useLiveSessionId, useWatch } from '@/features/live/hooks/use-training';
import type { Client } from '@ironcue/domain/coaching/client';
import { t } from 'i18next';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

export function LiveMark(): ReactNode {
  return <Badge tone="ember-ink" icon={Radio} label={t('live.live')} />;
}

/** A "Live" button that opens the Live Monitor, or nothing. */
export function LiveBadge({ client }: { client: Client }): ReactNode {
  const sessionId = useLiveSessionId(client.id);
  const watch = useWatch();

  return sessionId ? (
    <Touchable
      aria-label={t('live.watch', { name: clientName(client) })}
      className="min-h-11 justify-center"
      onPress={() => watch({ userId: client.id, sessionId })}
    >
      <LiveMark />
    </Touchable>
  ) : null;
}
