import { Section } from '@/components/ui/section';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { instructionsOf } from '@ironcue/domain/catalogue/instructions';
import { stepsOf } from '@ironcue/domain/library/steps';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ExerciseSteps({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const steps = stepsOf(instructionsOf(exercise));

  if (steps.length === 0) {
    return null;
  }

  return (
    <Section label={t('library.detail.instructions')}>
      <View role="list" className="gap-2.5">
        {steps.map((step, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            className="flex-row items-start gap-3"
          >
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full border border-line bg-surface">
              <Text
                variant="caption"
                weight="semibold"
                tabular
                maxFontSizeMultiplier={MAX_PINNED_SCALE}
              >
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1 pt-px">{step}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
