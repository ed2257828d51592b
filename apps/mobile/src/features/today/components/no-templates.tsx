import { ListRow } from '@/components/ui/list-row';
import { NothingHere } from '@/components/ui/states';
import { ImportOffer } from '@/features/import/components/import-offer';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  searching: boolean;
  /** Whether any are assigned or in History. */
  hasWorkouts: boolean;
  onClearSearch(): void;
  onNew(): void;
}

export function NoTemplates({
  searching,
  hasWorkouts,
  onClearSearch,
  onNew
}: Props): ReactNode {
  const { t } = useTranslation();

  if (hasWorkouts && !searching) {
    return (
      <ListRow
        aria-label={t('today.newTemplate')}
        title={t('today.newTemplate')}
        detail={t('today.noTemplates')}
        onPress={onNew}
      />
    );
  }

  return searching ? (
    <NothingHere
      icon={Search}
      message={t('today.noMatch')}
      action={{ label: t('today.clearSearch'), onPress: onClearSearch }}
    />
  ) : (
    <>
      <NothingHere
        icon={ClipboardList}
        message={t('today.empty')}
        action={{ label: t('today.newTemplate'), onPress: onNew }}
      />
      <ImportOffer />
    </>
  );
}
