import { Badge } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { useLiveBpm } from '@/features/heart-rate/hooks/use-live-bpm';
import { useLinkState } from '@/features/heart-rate/hooks/use-monitor-link';
import { describeLink } from '@/features/heart-rate/monitor-format.utils';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The only part of a workout that a reading renders again. */
export function PulseBadge(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bpm = useLiveBpm();
  const phase = useLinkState(state => state.phase);
  const status = useLinkState(describeLink);

  return (
    phase !== 'idle' && (
      <Touchable
        aria-label={t('heartRate.badge', {
          status: bpm ? t('heartRate.bpm', { bpm }) : status
        })}
        className="min-h-11 justify-center"
        onPress={() => navigation.navigate('Devices')}
      >
        <Badge
          tone={bpm ? 'alert' : 'quiet'}
          icon={phase === 'disconnected' ? HeartOff : Heart}
          label={String(bpm ?? '–')}
        />
      </Touchable>
    )
  );
}
