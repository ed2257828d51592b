import { AwaitingServer } from '@/components/ui/awaiting-server';
import { Button } from '@/components/ui/button';
import { Hairline } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { NothingHere } from '@/components/ui/states';
import { UnsharedHistoryNote } from '@/features/clients/components/notes';
import { useClientSessions } from '@/features/clients/hooks/use-client-training';
import { SessionRow } from '@/features/history/components/session-row';
import { capitalised, formatRecentDate } from '@/lib/date-format.utils';
import type { ClientDetail } from '@ironcue/domain/coaching/client';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ClientSessions({
  client
}: {
  client: ClientDetail;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useClientSessions(client);
  const {
    data,
    hasNextPage,
    isFetching,
    isPaused,
    isFetchNextPageError,
    fetchNextPage
  } = sessions;

  if (!data) {
    return <AwaitingServer query={sessions} className="px-4" />;
  }

  const readMore = (): void => void fetchNextPage({ cancelRefetch: false });
  const more =
    isFetching || isPaused || isFetchNextPageError ? (
      <AwaitingServer
        rows={1}
        query={{ isPaused, error: sessions.error, refetch: readMore }}
      />
    ) : (
      <Button
        variant="link"
        label={t('clients.sessions.more')}
        onPress={readMore}
      />
    );

  return (
    <>
      <UnsharedHistoryNote client={client} />
      <LongList
        data={data}
        keyExtractor={({ sessionId }) => sessionId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingTop: 0 }}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={
          <NothingHere icon={Dumbbell} message={t('clients.sessions.empty')} />
        }
        ListFooterComponent={hasNextPage ? more : null}
        renderItem={({ item }) => (
          <SessionRow
            summary={item}
            when={capitalised(formatRecentDate(item.localDate, client.today))}
            onPress={() =>
              navigation.navigate('ClientSession', {
                clientId: client.id,
                sessionId: item.sessionId
              })
            }
          />
        )}
        onEndReached={hasNextPage ? readMore : undefined}
      />
    </>
  );
}
