import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Hairline, ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { NothingHere } from '@/components/ui/states';
import { Tick } from '@/components/ui/tick';
import { findByName } from '@ironcue/domain/names';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export interface Choices {
  options: { id: string; name: string; detail: string }[];
  chosen: string[];
  many?: boolean;
  searchLabel: string;
  /** Told of each tick, so that closing the sheet in any way keeps them. */
  onChange(ids: string[]): void;
}

export function ChoiceSheet({
  options,
  chosen: initial,
  many,
  searchLabel,
  onChange,
  onDone
}: Choices & { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(initial);
  const found = findByName(options, query);
  const foundIds = found.map(({ id }) => id);
  const allChosen = foundIds.every(id => chosen.includes(id));

  function mark(ids: string[], on: boolean): void {
    const others = chosen.filter(id => !ids.includes(id));
    const next = many ? [...others, ...(on ? ids : [])] : ids;

    setChosen(next);
    onChange(next);

    if (!many) {
      onDone();
    }
  }

  const markAll = {
    label: t(`assignments.assign.${allChosen ? 'selectNone' : 'selectAll'}`),
    onPress: () => mark(foundIds, !allChosen)
  };

  return (
    <>
      <View className="gap-2 px-4 pb-1">
        <Field
          hideLabel
          icon={Search}
          label={searchLabel}
          placeholder={searchLabel}
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
        {many && (
          <Section
            label={t('assignments.assign.chosen', {
              chosen: chosen.length,
              all: options.length
            })}
            action={found.length > 0 ? markAll : undefined}
          />
        )}
      </View>
      <LongList
        data={found.map(option => ({
          ...option,
          checked: chosen.includes(option.id)
        }))}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { id, name, detail, checked } }) => (
          <View className="px-4">
            <ListRow
              role={many ? 'checkbox' : 'radio'}
              aria-label={name}
              aria-checked={checked}
              accessibilityHint={detail}
              title={name}
              detail={detail}
              trailing={<Tick checked={checked} />}
              onPress={() => mark([id], !checked)}
            />
            <Hairline />
          </View>
        )}
        ListEmptyComponent={
          <NothingHere
            icon={Search}
            message={t('assignments.assign.noMatch')}
            action={{
              label: t('today.clearSearch'),
              onPress: () => setQuery('')
            }}
          />
        }
      />
      {many && (
        <View className="border-t border-line px-4 py-3">
          <Button label={t('common.done')} onPress={() => onDone()} />
        </View>
      )}
    </>
  );
}
