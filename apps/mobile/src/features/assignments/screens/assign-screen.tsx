import { AwaitingServer } from '@/components/ui/awaiting-server';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { AssignForm } from '@/features/assignments/components/assign-form';
import { useAssignable } from '@/features/assignments/hooks/use-assignable';
import { useClients } from '@/features/clients/hooks/use-clients';
import type { ScreenProps } from '@/lib/routes';
import { useUser } from '@/providers/account-context';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function AssignToClients(
  props: Omit<ComponentProps<typeof AssignForm>, 'roster'>
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clients = useClients();

  if (clients.data?.length) {
    return <AssignForm {...props} roster={clients.data} />;
  }

  return (
    <Screen header={<PageHeader title={t('assignments.assign.title')} />}>
      {clients.data ? (
        <NothingHere
          className="grow"
          icon={Users}
          message={t('assignments.assign.noClients')}
          action={{
            label: t('assignments.assign.toClients'),
            onPress: () =>
              navigation.navigate('Home', { screen: 'Clients' }, { pop: true })
          }}
        />
      ) : (
        <AwaitingServer query={clients} />
      )}
    </Screen>
  );
}

export function AssignScreen({ route }: ScreenProps<'Assign'>): ReactNode {
  const { id, role } = useUser();
  const assignable = useAssignable();
  const preset = route.params ?? {};

  if (!assignable) {
    return <Screen header={<PageHeader title="" />} />;
  }

  return role === 'trainer' && preset.clientId !== id ? (
    <AssignToClients {...{ preset, assignable }} />
  ) : (
    <AssignForm {...{ preset, assignable }} roster={null} />
  );
}
