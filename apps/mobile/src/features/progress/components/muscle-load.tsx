import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { Section } from '@/components/ui/section';
import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
import { MuscleFigure } from '@/features/library/components/muscle-figure';
import type { MuscleSets } from '@ironcue/domain/progress/muscle-sets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** `muscles` has every muscle, the most trained first. */
export function MuscleLoad({ muscles }: { muscles: MuscleSets[] }): ReactNode {
  const { t } = useTranslation();
  const trained = muscles.filter(({ sets }) => sets > 0);
  const most = trained[0]?.sets ?? 1;
  const untrained = muscles
    .slice(trained.length)
    .map(({ muscle }) => t(`library.muscles.${muscle}`))
    .join(', ');

  return (
    <Section label={t('progress.muscles.title')}>
      <Card>
        <MuscleFigure
          label={t('progress.muscles.figure')}
          shading={Object.fromEntries(
            trained.map(({ muscle, sets }) => [muscle, sets / most])
          )}
        />
        {trained.map(({ muscle, sets }) => (
          <View key={muscle} accessible className="flex-row items-center gap-3">
            <Text
              variant="small"
              maxFontSizeMultiplier={MAX_CONTROL_SCALE}
              className="min-w-20"
            >
              {t(`library.muscles.${muscle}`)}
            </Text>
            <Meter share={sets / most} className="flex-1" />
            <Text
              variant="small"
              weight="semibold"
              tabular
              maxFontSizeMultiplier={MAX_CONTROL_SCALE}
              className="min-w-15 text-right"
            >
              {t('counts.sets', { count: sets })}
            </Text>
          </View>
        ))}
        {trained.length === 0 ? (
          <Text tone="quiet" className="text-center">
            {t('progress.muscles.none')}
          </Text>
        ) : (
          <View className="gap-1">
            {untrained ? (
              <Text variant="small" tone="quiet">
                {t('progress.muscles.untrained', { muscles: untrained })}
              </Text>
            ) : null}
            <Text variant="small" tone="quiet">
              {t('progress.muscles.method')}
            </Text>
          </View>
        )}
      </Card>
    </Section>
  );
}
