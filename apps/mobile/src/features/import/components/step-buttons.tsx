import { Button } from '@/components/ui/button';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The way on, beside the way back to choosing a file. */
export function StepButtons(onward: ComponentProps<typeof Button>): ReactNode {
  const { t } = useTranslation();
  const { show } = useImportFlow();

  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        className="px-4"
        label={t('common.cancel')}
        onPress={() => show({ name: 'choosing' })}
      />
      <Button className="flex-1 px-2" {...onward} />
    </View>
  );
}
