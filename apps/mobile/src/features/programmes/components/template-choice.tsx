import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Hairline, ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { openSheet } from '@/components/ui/sheet.store';
import { NothingHere } from '@/components/ui/states';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { joinDetails } from '@/lib/number-format.utils';
import type { Template } from '@ironcue/domain/records/template';
import { findByName, sortByName } from '@ironcue/domain/names';
import { t } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

type Choice = Template | 'new';

const NAMED_EXERCISES = 2;

function TemplateChoice({
  templates,
  onChoose
}: {
  templates: Template[];
  onChoose(choice: Choice): void;
}): ReactNode {
  const { exerciseOf } = useExerciseIndex();
  const [query, setQuery] = useState('');

  return (
    <View className="flex-1 gap-2 px-4 pb-4">
      <Field
        hideLabel
        label={t('today.search')}
        placeholder={t('today.search')}
        icon={Search}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <LongList
        data={findByName(templates, query)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Hairline}
        renderItem={({ item }) => (
          <ListRow
            aria-label={item.name}
            title={item.name}
            detail={joinDetails(
              t('counts.exercises', { count: item.items.length }),
              ...item.items
                .slice(0, NAMED_EXERCISES)
                .map(({ exerciseId }) => exerciseOf(exerciseId).name)
            )}
            trailing={null}
            onPress={() => onChoose(item)}
          />
        )}
        ListEmptyComponent={
          <NothingHere
            icon={Search}
            message={t('programmes.template.noMatch')}
          />
        }
      />
      <Button
        variant="outline"
        icon={Plus}
        label={t('templates.editor.newTitle')}
        onPress={() => onChoose('new')}
      />
    </View>
  );
}

/** With none to choose from, the answer is a new one. Undefined if dismissed. */
export async function chooseTemplate(
  title: string,
  templates: Template[]
): Promise<Choice | undefined> {
  return templates.length === 0
    ? 'new'
    : openSheet<Choice>({
        title,
        variant: 'tall',
        render: close => (
          <TemplateChoice templates={sortByName(templates)} onChoose={close} />
        )
      });
}
