import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  days: number;
  onReplace(): void;
  onClear(): void;
}

export function MissingTemplate({
  days,
  onReplace,
  onClear
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Card variant="caution" role="alert">
      <Text>{t('programmes.missing.message', { count: days })}</Text>
      <View className="flex-row gap-2">
        <Button
          compact
          variant="outline"
          className="flex-1"
          label={t('programmes.missing.clear')}
          onPress={onClear}
        />
        <Button
          compact
          className="flex-1"
          label={t('programmes.missing.replace')}
          onPress={onReplace}
        />
      </View>
    </Card>
  );
}
