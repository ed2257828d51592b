import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Hairline } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { NothingHere } from '@/components/ui/states';
import { ClientRow } from '@/features/clients/components/client-row';
import { TrainingNow } from '@/features/live/components/training-now';
import type { Client } from '@ironcue/domain/coaching/client';
import { searchClients } from '@ironcue/domain/coaching/roster';
import { groupBy } from '@ironcue/domain/collections';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type Group = 'attention' | 'onTrack';

interface Props {
  clients: Client[];
  selectedId: string | undefined;
  onOpen(clientId: string): void;
}

/** Each group's heading, then its clients. The server puts them in order. */
function linesOf(clients: Client[]): (Group | Client)[] {
  return [
    ...groupBy(clients, ({ attention }): Group =>
      attention.length > 0 ? 'attention' : 'onTrack'
    )
  ].flatMap(([group, members]) => [group, ...members]);
}

export function ClientList({ clients, selectedId, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Group | Client>>(null);
  const [query, setQuery] = useState('');
  const found = searchClients(clients, query);
  const lines = linesOf(found);
  const lastGroup = lines.includes('onTrack') ? 'onTrack' : 'attention';
  const assignToMany = {
    label: t('clients.list.assignToMany'),
    onPress: () => navigation.navigate('Assign')
  };
  const clear = {
    label: t('clients.list.clearSearch'),
    onPress: () => setQuery('')
  };

  return (
    <>
      <Field
        hideLabel
        icon={Search}
        label={t('clients.list.search')}
        placeholder={t('clients.list.search')}
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        trailing={
          query && found.length > 0 ? (
            <IconButton compact icon={X} tone="quiet" {...clear} />
          ) : undefined
        }
        className="px-4 pb-2"
        onChangeText={typed => {
          setQuery(typed);
          list.current?.scrollToOffset({ offset: 0, animated: false });
        }}
      />
      <LongList
        ref={list}
        data={lines}
        keyExtractor={line => (typeof line === 'string' ? line : line.id)}
        getItemType={line => typeof line}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 16 }}
        ListHeaderComponent={
          <View className="px-4">
            <TrainingNow clients={found} />
          </View>
        }
        ListEmptyComponent={
          <NothingHere
            icon={Search}
            message={t('clients.list.noMatch')}
            action={clear}
          />
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View className="px-4 pt-2 pb-1">
              <Section
                label={t(`clients.list.${item}`)}
                action={item === lastGroup ? assignToMany : undefined}
              />
            </View>
          ) : (
            <>
              <ClientRow
                client={item}
                selected={item.id === selectedId}
                onOpen={onOpen}
              />
              <View className="px-4">
                <Hairline />
              </View>
            </>
          )
        }
      />
    </>
  );
}
