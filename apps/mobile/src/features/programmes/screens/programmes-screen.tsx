import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { PageHeader } from '@/components/ui/headers';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { LoadingRows, NothingHere } from '@/components/ui/states';
import { ProgrammeRow } from '@/features/programmes/components/programme-row';
import { useProgrammes } from '@/features/programmes/hooks/use-programmes';
import type { ScreenProps } from '@/lib/routes';
import { findByName } from '@ironcue/domain/names';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SEARCH_FROM = 8;

export function ProgrammesScreen({
  navigation
}: ScreenProps<'Programmes'>): ReactNode {
  const { t } = useTranslation();
  const programmes = useProgrammes();
  const [query, setQuery] = useState('');
  const searchable = query !== '' || (programmes?.length ?? 0) >= SEARCH_FROM;
  const nothing = searchable ? (
    <NothingHere
      icon={Search}
      message={t('programmes.noMatch')}
      action={{
        label: t('programmes.clearSearch'),
        onPress: () => setQuery('')
      }}
    />
  ) : (
    <NothingHere
      className="pt-32"
      icon={CalendarRange}
      message={t('programmes.empty')}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<PageHeader title={t('programmes.title')} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            className="grow px-3"
            icon={Sparkles}
            label={t('aiBuild.title')}
            onPress={() => navigation.navigate('AiBuild')}
          />
          <Button
            className="grow px-3"
            icon={Plus}
            label={t('programmes.new')}
            onPress={() => navigation.navigate('ProgrammeEditor')}
          />
        </View>
      }
    >
      {searchable && (
        <Field
          hideLabel
          icon={Search}
          label={t('programmes.search')}
          placeholder={t('programmes.search')}
          autoCorrect={false}
          className="px-4 pt-4 pb-1"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <LongList
        data={findByName(programmes ?? [], query)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ item }) => <ProgrammeRow programme={item} />}
        ListEmptyComponent={programmes ? nothing : <LoadingRows />}
      />
    </Screen>
  );
}
