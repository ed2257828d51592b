import { Button, IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import type { Stopwatches } from '@/features/logging/hooks/use-stopwatches';
import { useClock } from '@/lib/use-clock';
import { formatClock } from '@ironcue/domain/clock';
import { t } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  setId: string;
  stopwatches: Stopwatches;
  onStop(): void;
}

export function SetStopwatch({ setId, stopwatches, onStop }: Props): ReactNode {
  const seconds = useClock(now => stopwatches.read(setId, now) ?? 0);

  return (
    <View className="flex-row items-center gap-1 rounded-input bg-ember-tint p-1.5 pl-3">
      <Text
        tabular
        role="timer"
        variant="heading"
        tone="ember-ink"
        className="flex-1"
      >
        {formatClock(seconds)}
      </Text>
      <IconButton
        compact
        icon={X}
        tone="quiet"
        label={t('logging.stopwatch.cancel')}
        onPress={() => void attempt(() => stopwatches.clear(setId))}
      />
      <Button
        compact
        label={t('logging.stopwatch.stop')}
        className="rounded-input"
        onPress={onStop}
      />
    </View>
  );
}
