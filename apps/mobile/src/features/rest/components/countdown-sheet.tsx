import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { DrainingRing } from '@/features/rest/components/draining-ring';
import {
  ShiftRestButton,
  SkipRestButton
} from '@/features/rest/components/rest-buttons';
import { useCountdown } from '@/features/rest/hooks/use-rest';
import { useUpNext } from '@/features/rest/hooks/use-up-next';
import { formatClock } from '@ironcue/domain/clock';
import { shareLeft } from '@ironcue/domain/lifecycle/rest';
import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

function LargeCountdown({ onOver }: { onOver(): void }): ReactNode {
  const countdown = useCountdown();
  const upNext = useUpNext();
  const next = countdown && upNext(countdown.workout);
  const over = countdown === null;

  useEffect(() => {
    if (over) {
      onOver();
    }
  }, [over, onOver]);

  return (
    <>
      <DrainingRing
        share={countdown ? shareLeft(countdown.rest, countdown.seconds) : 0}
      >
        <Text
          role="timer"
          variant="display"
          tone="rest"
          tabular
          maxFontSizeMultiplier={1.2}
        >
          {formatClock(countdown?.seconds ?? 0)}
        </Text>
        {countdown && (
          <Text tone="quiet" tabular>
            {t('rest.of', {
              time: formatClock(
                (countdown.rest.endMs - countdown.rest.startMs) / 1000
              )
            })}
          </Text>
        )}
      </DrainingRing>
      {next ? (
        <Text weight="medium" className="text-center">
          {next}
        </Text>
      ) : null}
      <View className="flex-row gap-2">
        <ShiftRestButton
          seconds={-15}
          variant="outline"
          className="flex-1 px-2"
        />
        <ShiftRestButton variant="outline" className="flex-1 px-2" />
        <SkipRestButton className="flex-1 px-2" />
      </View>
    </>
  );
}

export function openCountdown(): Promise<void> {
  return openSheet({
    title: t('rest.title'),
    render: close => <LargeCountdown onOver={close} />
  });
}
