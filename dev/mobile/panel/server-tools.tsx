import { ErrorText } from '@/components/ui/field';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import type { LocalPush } from '@dev/mobile/local-push';
import {
  fetchDemoUsers,
  fetchMail,
  fetchModel,
  setModel,
  type DemoUser
} from '@dev/mobile/panel/dev-server';
import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const client = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchInterval: 1500, retry: false }
  }
});

function Entry({ title, text }: { title: string; text?: string }): ReactNode {
  return (
    <View className="gap-1 py-3">
      <Text weight="semibold">{title}</Text>
      {text ? (
        <Text selectable variant="small" tone="quiet">
          {text.trim()}
        </Text>
      ) : null}
    </View>
  );
}

export function ServerTools({
  push,
  onSignIn
}: {
  push: LocalPush;
  onSignIn(user: DemoUser): void;
}): ReactNode {
  const users = useQuery(
    { queryKey: ['users'], queryFn: fetchDemoUsers },
    client
  );
  const mail = useQuery({ queryKey: ['mail'], queryFn: fetchMail }, client);
  const model = useQuery({ queryKey: ['model'], queryFn: fetchModel }, client);
  const calls = useQuery({ queryKey: ['push'], queryFn: push.calls }, client);

  return (
    <>
      <ErrorText>
        {users.isError ? 'The dev server does not answer.' : undefined}
      </ErrorText>
      <Section label="Sign in as">
        <Ruled>
          {users.data?.map(user => (
            <ListRow
              key={user.email}
              title={user.label}
              detail={`${user.email} · ${user.password}`}
              onPress={() => onSignIn(user)}
            />
          ))}
        </Ruled>
      </Section>
      <SwitchRow
        title="AI model times out"
        on={model.data?.timesOut ?? false}
        onChange={timesOut =>
          attempt(async () =>
            client.setQueryData(['model'], await setModel({ timesOut }))
          )
        }
      />
      <Section label="Caught mail">
        {mail.data?.length === 0 && <Text tone="quiet">None yet.</Text>}
        <Ruled>
          {mail.data?.map(({ to, subject, text, at }) => (
            <Entry key={at + to} title={`${subject} · ${to}`} text={text} />
          ))}
        </Ruled>
      </Section>
      <Section label="Push calls">
        {calls.data?.length === 0 && <Text tone="quiet">None yet.</Text>}
        <Ruled>
          {calls.data?.map(({ number, call, detail }) => (
            <Entry key={number} title={call} text={detail} />
          ))}
        </Ruled>
      </Section>
    </>
  );
}
