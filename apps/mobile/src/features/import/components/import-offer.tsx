import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ImportOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card variant="rows">
      <ListRow
        icon={FileUp}
        iconTone="ember-ink"
        title={t('importing.offer.title')}
        detail={t('importing.offer.detail')}
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}
