import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/question';
import { attempt } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { useLinkState } from '@/features/heart-rate/hooks/use-monitor-link';
import { useSharing } from '@/features/live/hooks/use-sharing';
import type { Session } from '@ironcue/domain/records/session';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const LOOKS = {
  watched: { icon: Eye, tone: 'ember-ink' },
  offline: { icon: CloudOff, tone: 'quiet' },
  stopped: { icon: EyeOff, tone: 'quiet' }
} as const;

/** For the workout's header: says that the trainer is watching, or cannot. */
export function SharingSign({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const sharing = useSharing(session);
  const besidePulse = useLinkState(({ phase }) => phase !== 'idle');

  if (!sharing || sharing.state === 'unwatched') {
    return null;
  }

  const { state, share } = sharing;

  async function explain(): Promise<void> {
    const stopped = state === 'stopped';
    const confirmed = await askToConfirm({
      title: t(`live.sharing.${state}Name`),
      message: t(`live.sharing.${state}Detail`),
      confirm: t(stopped ? 'live.sharing.resume' : 'live.sharing.stop'),
      cancel: t('common.close')
    });

    if (confirmed) {
      await share(stopped);
    }
  }

  // Two badges would leave a small phone no room for the workout's name.
  if (besidePulse) {
    return (
      <IconButton
        compact
        {...LOOKS[state]}
        label={t(`live.sharing.${state}Name`)}
        onPress={() => attempt(explain)}
      />
    );
  }

  return (
    <Touchable
      aria-label={t(`live.sharing.${state}Name`)}
      className="min-h-11 justify-center"
      onPress={() => attempt(explain)}
    >
      <Badge {...LOOKS[state]} label={t(`live.sharing.${state}`)} />
    </Touchable>
  );
}
