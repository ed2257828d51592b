import { ClientPage } from '@/features/clients/components/client-page';
import type { ScreenProps } from '@/lib/routes';
import type { ReactNode } from 'react';

export function ClientScreen({
  navigation,
  route
}: ScreenProps<'Client'>): ReactNode {
  const { clientId } = route.params;

  return (
    <ClientPage
      key={clientId}
      clientId={clientId}
      onLeave={() => navigation.popTo('Home', { screen: 'Clients' })}
    />
  );
}
