import { Icon } from '@/components/ui/icon';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { openCountdown } from '@/features/rest/components/countdown-sheet';
import {
  ShiftRestButton,
  SkipRestButton
} from '@/features/rest/components/rest-buttons';
import { useCountdown } from '@/features/rest/hooks/use-rest';
import { formatClock } from '@ironcue/domain/clock';
import { shareLeft } from '@ironcue/domain/lifecycle/rest';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Digits({ seconds }: { seconds: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon glyph={Timer} tone="rest" />
      <Text variant="subheading" weight="bold" tone="rest" tabular>
        {formatClock(seconds)}
      </Text>
    </View>
  );
}

/** The time left and nothing else, while resting. */
export function RestDigits(): ReactNode {
  const countdown = useCountdown();

  return countdown && <Digits seconds={countdown.seconds} />;
}

/** Shows only while resting. */
export function RestBar(): ReactNode {
  const { t } = useTranslation();
  const countdown = useCountdown();

  if (!countdown) {
    return null;
  }

  return (
    <View className="-mt-1.5 -mr-3 -mb-0.5 flex-row items-center">
      <Touchable
        aria-label={t('rest.left', { time: formatClock(countdown.seconds) })}
        className="min-h-11 flex-1 flex-row items-center gap-2.5"
        onPress={openCountdown}
      >
        <Digits seconds={countdown.seconds} />
        <Meter
          tone="rest"
          share={shareLeft(countdown.rest, countdown.seconds)}
          className="flex-1"
        />
      </Touchable>
      <ShiftRestButton compact variant="link" tone="rest" />
      <SkipRestButton compact variant="link" tone="rest" />
    </View>
  );
}
