import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useServices } from '@/providers/services-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const topics = [
    'stored',
    'trainer',
    'friends',
    'health',
    'outside',
    crashes.enabled ? 'crashes' : 'noCrashes',
    'leaving'
  ] as const;

  return (
    <Screen
      textOnly
      header={<PageHeader title={t('settings.privacy.title')} />}
      className="gap-6"
    >
      <Text variant="subheading">{t('settings.privacy.intro')}</Text>
      {topics.map(topic => (
        <View key={topic} className="gap-2">
          <Text role="heading" weight="bold">
            {t(`settings.privacy.${topic}.title`)}
          </Text>
          {t(`settings.privacy.${topic}.text`, { returnObjects: true }).map(
            paragraph => (
              <Text key={paragraph} tone="quiet" selectable>
                {paragraph}
              </Text>
            )
          )}
        </View>
      ))}
    </Screen>
  );
}
