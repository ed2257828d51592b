import { ClientPage } from '@/features/clients/components/client-page';
import { Roster } from '@/features/clients/components/roster';
import { useClients } from '@/features/clients/hooks/use-clients';
import { useWideLayout } from '@/lib/use-wide-layout';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

export function ClientsScreen(): ReactNode {
  const navigation = useNavigation();
  const wide = useWideLayout();
  const clients = useClients().data ?? [];
  const [leftId, setLeftId] = useState<string>();
  const firstId = clients.find(({ id }) => id !== leftId)?.id;
  const [chosenId, setChosenId] = useState<string>();
  const besideId = wide ? chosenId : undefined;

  // Held in state, so that the detail stays put when the list's order changes.
  if (wide && firstId && !chosenId) {
    setChosenId(firstId);
  }

  return (
    <View className="flex-1 flex-row">
      <View className={besideId ? 'w-[390px] border-r border-line' : 'flex-1'}>
        <Roster
          selectedId={besideId}
          onOpen={clientId =>
            wide
              ? setChosenId(clientId)
              : navigation.navigate('Client', { clientId })
          }
        />
      </View>
      {besideId && (
        <ClientPage
          key={besideId}
          beside
          clientId={besideId}
          onLeave={() => {
            setLeftId(besideId);
            setChosenId(undefined);
          }}
        />
      )}
    </View>
  );
}
