import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { LoadingRows } from '@/components/ui/states';
import { NoTemplates } from '@/features/today/components/no-templates';
import { TemplateRow } from '@/features/today/components/template-row';
import { useEverTrained } from '@/features/today/hooks/use-ever-trained';
import { useListedTemplates } from '@/features/today/hooks/use-listed-templates';
import type { Template } from '@ironcue/domain/records/template';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

interface Props {
  today: string;
  /** Whether assignments are shown above; undefined until that is known. */
  scheduled: boolean | undefined;
  /** The rest of the page, which scrolls with the list. */
  above: ReactNode;
  below: ReactNode;
  onStart(template: Template): void;
}

export function TemplateList({
  today,
  scheduled,
  above,
  below,
  onStart
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows: listed, searchable, query, setQuery } = useListedTemplates();
  const trained = useEverTrained();
  // Rows drawn before the assignments would jump down under a thumb.
  const rows =
    scheduled === undefined || trained === undefined ? undefined : listed;
  const create = {
    label: t('today.new'),
    'aria-label': t('today.newTemplate'),
    onPress: () => navigation.navigate('TemplateEditor')
  };

  return (
    // LongList would bring FlashList into the first load.
    <FlatList
      data={rows}
      keyExtractor={({ template }) => template.id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16 }}
      ListHeaderComponent={
        <View className="gap-4 pt-3">
          {above}
          <Section
            label={t('today.templates')}
            action={searchable || rows?.length ? create : undefined}
          >
            {searchable && (
              <Field
                hideLabel
                icon={Search}
                label={t('today.search')}
                placeholder={t('today.search')}
                autoCorrect={false}
                enterKeyHint="search"
                className="py-1"
                value={query}
                onChangeText={setQuery}
              />
            )}
          </Section>
        </View>
      }
      renderItem={({ item }) => (
        <TemplateRow
          {...item}
          today={today}
          onOpen={() =>
            navigation.navigate('TemplateEditor', {
              templateId: item.template.id
            })
          }
          onStart={() => onStart(item.template)}
        />
      )}
      ListEmptyComponent={
        rows ? (
          <NoTemplates
            searching={searchable}
            hasWorkouts={Boolean(scheduled || trained)}
            onClearSearch={() => setQuery('')}
            onNew={create.onPress}
          />
        ) : (
          <LoadingRows />
        )
      }
      ListFooterComponent={rows && <View className="gap-4 py-4">{below}</View>}
    />
  );
}
