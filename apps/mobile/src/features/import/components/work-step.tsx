import { Button } from '@/components/ui/button';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { StepScreen } from '@/features/import/components/step-screen';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import type { StepOf } from '@/features/import/import.types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function WorkStep({
  work,
  fileName,
  share
}: StepOf<'working'>): ReactNode {
  const { t } = useTranslation();
  const { show } = useImportFlow();
  const title = t(`importing.work.${work}`);
  const percent = Math.round(share * 100);
  const reading = work === 'reading';

  return (
    <StepScreen
      fileName={fileName}
      className="max-w-form justify-center px-8"
      footer={
        reading && (
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={() => show({ name: 'choosing' })}
          />
        )
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="gap-3"
      >
        <View className="flex-row items-end justify-between gap-3">
          <Text variant="subheading" className="shrink">
            {title}
          </Text>
          <Text weight="semibold" tone="ember-ink" tabular>
            {t('importing.work.percent', { percent })}
          </Text>
        </View>
        <Meter share={share} />
      </View>
      <Text variant="small" tone="quiet">
        {t(`importing.work.${reading ? 'nothingSaved' : 'goesOn'}`)}
      </Text>
    </StepScreen>
  );
}
