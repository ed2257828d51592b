import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { ExportGuides } from '@/features/import/components/export-guides';
import { PastImportList } from '@/features/import/components/past-import-list';
import { StepScreen } from '@/features/import/components/step-screen';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import type { StepOf } from '@/features/import/import.types';
import { joinDetails } from '@/lib/number-format.utils';
import { useAnnouncement } from '@/lib/use-announcement';
import { useServices } from '@/providers/services-context';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ChooseStep({ failure }: StepOf<'choosing'>): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { open } = useImportFlow();

  useAnnouncement(joinDetails(failure?.title, failure?.cause));

  async function choose(): Promise<void> {
    const picked = await files.pick();

    if (picked) {
      await open(picked);
    }
  }

  return (
    <StepScreen
      footer={
        <Button
          icon={FileUp}
          label={t('importing.choose')}
          onPress={() => attempt(choose)}
        />
      }
    >
      {failure ? (
        <Card role="alert" variant="caution" className="flex-row">
          <Icon glyph={CircleAlert} tone="caution" />
          <View className="flex-1 gap-1">
            <Text weight="semibold">{failure.title}</Text>
            <Text variant="small">{failure.cause}</Text>
          </View>
        </Card>
      ) : (
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {t('importing.heading')}
          </Text>
          <Text tone="quiet">{t('importing.intro')}</Text>
        </View>
      )}
      <PastImportList />
      <ExportGuides />
    </StepScreen>
  );
}
