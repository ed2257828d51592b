import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { useCrampedLayout } from '@/lib/use-cramped-layout';
import {
  BrowserResults,
  type ResultsProps
} from '@/features/library/components/browser-results';
import { FilterChips } from '@/features/library/components/filter-chips';
import { NothingFound } from '@/features/library/components/nothing-found';
import type { Browsing } from '@/features/library/hooks/use-browsing';
import { BodyMap } from '@/features/library/body/body-map';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props extends ResultsProps {
  browsing: Browsing;
  /** Beside the search field. */
  actions?: ReactNode;
}

/** The Library tab's and the picker's search, filters, body map and list. */
export function ExerciseBrowser({
  browsing,
  actions,
  among,
  selected,
  onPress
}: Props): ReactNode {
  const { t } = useTranslation();
  const { filters, filter } = browsing;
  const cramped = useCrampedLayout();
  const roomy = actions ? 'searchHintShort' : 'searchHint';

  return (
    <View className="flex-1 gap-2">
      <View className="flex-row gap-2 px-4">
        <Field
          hideLabel
          className="flex-1"
          icon={Search}
          label={t('library.browse.search')}
          placeholder={t(
            `library.browse.${cramped ? 'searchHintShortest' : roomy}`
          )}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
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
        {actions}
      </View>
      <FilterChips filters={filters} filter={filter} />
      <BrowserResults
        filters={filters}
        among={among}
        selected={selected}
        onPress={onPress}
        header={
          browsing.mapOpen ? (
            <BodyMap
              value={filters.muscle}
              onChange={muscle => filter({ muscle })}
            />
          ) : null
        }
        empty={<NothingFound {...browsing} canCreate={!among} />}
      />
    </View>
  );
}
