import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { NothingHere } from '@/components/ui/states';
import {
  BrowserResults,
  type ResultsProps
} from '@/features/library/components/browser-results';
import { FilterChips } from '@/features/library/components/filter-chips';
import type { Browsing } from '@/features/library/hooks/use-browsing';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props extends ResultsProps {
  browsing: Browsing;
}

export function ExerciseBrowser({
  browsing: { filters, filter },
  ...results
}: Props): ReactNode {
  const { t } = useTranslation();
  const settled = useDeferredValue(filters);

  return (
    <View className="flex-1 gap-2">
      <Field
        hideLabel
        className="px-4"
        icon={Search}
        label={t('library.browse.search')}
        placeholder={t('library.browse.searchHint')}
        value={filters.query}
        onChangeText={query => filter({ query })}
        trailing={
          filters.query ? (
            <IconButton
              compact
              icon={X}
              tone="quiet"
              label={t('library.browse.clearSearch')}
              onPress={() => filter({ query: '' })}
            />
          ) : null
        }
      />
      <FilterChips filters={filters} filter={filter} />
      <BrowserResults
        {...results}
        filters={settled}
        header={null}
        empty={
          <NothingHere icon={Search} message={t('library.browse.noMatch')} />
        }
      />
    </View>
  );
}
