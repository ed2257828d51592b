import { NothingHere } from '@/components/ui/states';
import { hasChipFilter, type Filters } from '@/features/library/browse.utils';
import type { Browsing } from '@/features/library/hooks/use-browsing';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props extends Pick<Browsing, 'clearChips' | 'create'> {
  filters: Filters;
  canCreate: boolean;
}

export function NothingFound({
  filters,
  canCreate,
  clearChips,
  create
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = filters.query.trim();
  const narrowed = Boolean(name || filters.muscle || filters.equipment);

  if (!hasChipFilter(filters)) {
    const action = {
      label: t('library.browse.create', { name }),
      icon: Plus,
      onPress: create
    };

    return (
      <NothingHere
        icon={SearchX}
        message={t('library.browse.noMatch')}
        action={canCreate ? action : undefined}
        className="py-4"
      />
    );
  }

  if (filters.only === 'own' && canCreate && !narrowed) {
    return (
      <NothingHere
        icon={Dumbbell}
        message={t('library.browse.noneOwn')}
        action={{
          label: t('library.browse.createOwn'),
          icon: Plus,
          onPress: create
        }}
      />
    );
  }

  const neverTrained = filters.only === 'recent' && !narrowed;

  return (
    <NothingHere
      icon={neverTrained ? Clock : SearchX}
      message={t(
        `library.browse.${neverTrained ? 'noneRecent' : 'noneFiltered'}`
      )}
      action={{ label: t('library.browse.clearFilters'), onPress: clearChips }}
    />
  );
}
