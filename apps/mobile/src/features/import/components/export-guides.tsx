import { Card } from '@/components/ui/card';
import { Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { SourceName } from '@ironcue/domain/import/reading.types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SOURCES: SourceName[] = ['Strong', 'Hevy', 'FitNotes', 'Ironcue'];

export function ExportGuides(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section label={t('importing.guides.title')}>
      <Card variant="rows">
        <Ruled>
          {SOURCES.map(source => (
            <View key={source} accessible className="py-3">
              <Text weight="semibold">{source}</Text>
              <Text variant="small" tone="quiet">
                {t(`importing.guides.${source}`)}
              </Text>
            </View>
          ))}
        </Ruled>
      </Card>
    </Section>
  );
}
