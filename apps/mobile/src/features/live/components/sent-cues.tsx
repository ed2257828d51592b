import { Badge } from '@/components/ui/badge';
import { Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatProposal } from '@/features/live/live-format.utils';
import type { Monitor } from '@/features/live/live.types';
import { statusOf, type Cue } from '@ironcue/domain/live/cues';
import { wasOverridden } from '@ironcue/domain/live/room';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const TONES = {
  pending: 'caution',
  accepted: 'done',
  overridden: 'caution',
  declined: 'alert',
  expired: 'quiet',
  sent: 'quiet',
  read: 'done'
} as const;

interface Props {
  cue: Cue;
  monitor: Monitor;
}

function shownStatus(cue: Cue, { room, workout }: Monitor): keyof typeof TONES {
  if (cue.type === 'message') {
    return cue.accepted === null ? 'sent' : 'read';
  }

  return wasOverridden(room, cue)
    ? 'overridden'
    : statusOf(cue, workout, room.cues);
}

export function CueStatusBadge({ cue, monitor }: Props): ReactNode {
  const status = shownStatus(cue, monitor);

  return <Badge tone={TONES[status]} label={t(`live.status.${status}`)} />;
}

export function CueLine({
  cue,
  monitor,
  lines
}: Props & { lines?: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Text className="flex-1" numberOfLines={lines}>
        {cue.type === 'message'
          ? cue.payload.text
          : formatProposal(cue, monitor)}
      </Text>
      <CueStatusBadge cue={cue} monitor={monitor} />
    </View>
  );
}

/** Newest first. */
export function SentCues({ monitor }: { monitor: Monitor }): ReactNode {
  const { cues } = monitor.room;

  return (
    cues.length > 0 && (
      <View role="group" aria-label={t('live.monitor.sent')}>
        <Section label={t('live.monitor.sent')}>
          <Ruled>
            {[...cues].reverse().map(cue => (
              <View key={cue.id} className="py-2.5">
                <CueLine cue={cue} monitor={monitor} />
              </View>
            ))}
          </Ruled>
        </Section>
      </View>
    )
  );
}
