import { NothingHere } from '@/components/ui/states';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  searching: boolean;
  onClearSearch(): void;
  onNew(): void;
}

export function NoTemplates({
  searching,
  onClearSearch,
  onNew
}: Props): ReactNode {
  const { t } = useTranslation();

  return searching ? (
    <NothingHere
      icon={Search}
      message={t('today.noMatch')}
      action={{ label: t('today.clearSearch'), onPress: onClearSearch }}
    />
  ) : (
    <NothingHere
      icon={ClipboardList}
      message={t('today.empty')}
      action={{ label: t('today.newTemplate'), onPress: onNew }}
    />
  );
}
